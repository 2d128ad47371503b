import type { UserIdentity } from '../preferences/preferences';
import { getAccountDirectory, getDatabaseFileName } from './account-paths';
import type { Account } from './account.types';
import type { Session, SignOutReason } from './session.types';

export function findCurrentAccount(session: Session): Account | null {
  const state = session.state.getState();
  return 'account' in state ? state.account : null;
}

async function eraseLocalData(session: Session, user: UserIdentity): Promise<void> {
  const { services, preferences, accountsByUserId } = session;
  if ((await preferences.read()).recordingOwner?.userId === user.userId) {
    await preferences.update({ recordingOwner: null });
    await services.location.stopUpdates();
  }

  // An unverified user has no database.
  const account = await accountsByUserId.get(user.userId);
  if (!account) return;
  accountsByUserId.delete(user.userId);
  await account.database.close();
  await services.sqlite.deleteDatabase(getDatabaseFileName(user));
  services.files.deleteDirectory(getAccountDirectory(user));
}

/**
 * Returns to Sign in. Unless the account is deleted, its database, its files and a running recording stay as they are.
 * The caller holds `session.mutex`.
 */
export async function endSession(session: Session, user: UserIdentity, reason: SignOutReason): Promise<void> {
  findCurrentAccount(session)?.sync.stop();
  const email = reason === 'expired' || reason === 'wrongAddress' ? user.email : undefined;
  session.state.setState({ status: 'signedOut', reason, email }, true);

  // The token goes last: if the app is killed before that, its next request gets the same 401 and repeats this.
  if (reason === 'deleted') await eraseLocalData(session, user);
  await session.preferences.update({ signedInUser: null });
  await session.services.tokenStore.deleteToken();
  session.queryClient.removeQueries();
}
