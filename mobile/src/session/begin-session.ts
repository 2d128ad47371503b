import type { ResponseBody } from '../api/api.types';
import type { Preferences } from '../preferences/preferences';
import { findCurrentAccount } from './end-session';
import { openAccount } from './open-account';
import type { Session, SessionState } from './session.types';
import { findUserToken } from './user-api';

type SignInResponse = ResponseBody<'post', '/auth/login'>;

type SignedInUser = NonNullable<Preferences['signedInUser']>;

async function createUserState(session: Session, { isVerified, ...user }: SignedInUser): Promise<SessionState> {
  if (!isVerified) return { status: 'unverified', user };
  const account = await openAccount(session, user);
  return { status: account.sync.status.getState().lastSyncedAt === null ? 'restoring' : 'signedIn', account };
}

async function readStoredState(session: Session): Promise<SessionState> {
  const { signedInUser } = await session.preferences.read();
  // A token without a user is left over from an earlier installation, which the iOS keychain outlives.
  if (signedInUser === null) {
    await session.services.tokenStore.deleteToken();
    return { status: 'signedOut' };
  }

  // A locked keychain fails the read. The token is then assumed to be there, and each request reads it again.
  const isTokenMissing = await findUserToken(session, signedInUser).then(
    (token) => token === null,
    () => false,
  );
  if (isTokenMissing) return { status: 'signedOut', reason: 'expired', email: signedInUser.email };
  return createUserState(session, signedInUser);
}

function enterState(session: Session, state: SessionState): void {
  session.state.setState(state, true);
  findCurrentAccount(session)?.sync.start();
}

/** Continues the session of the app's previous run, without the network. Never rejects. */
export function restoreSession(session: Session): Promise<void> {
  return session.mutex.runExclusive(async () => {
    enterState(session, await readStoredState(session).catch((error: unknown) => ({ status: 'failed', error })));
  });
}

export function beginSession(session: Session, { token, account }: SignInResponse): Promise<void> {
  const signedInUser = { userId: account.id, email: account.email, isVerified: account.isEmailVerified };
  return session.mutex.runExclusive(async () => {
    await session.services.tokenStore.writeToken({ userId: account.id, token });
    await session.preferences.update({ signedInUser });
    enterState(session, await createUserState(session, signedInUser));
  });
}
