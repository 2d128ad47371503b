import { openSerialDatabase } from '../database/database';
import { getSyncState } from '../database/sync-state.queries';
import { SyncEngine } from '../features/sync/services/sync-engine';
import { runSyncPass } from '../features/sync/services/sync-pass';
import type { UserIdentity } from '../preferences/preferences';
import { getDatabaseFileName } from './account-paths';
import type { Account } from './account.types';
import { renewTokenIfDue } from './renew-token';
import type { Session } from './session.types';
import { createUserApi } from './user-api';

function finishRestore(session: Session, account: Account): void {
  const state = session.state.getState();
  if (state.status === 'restoring' && state.account === account) {
    session.state.setState({ status: 'signedIn', account }, true);
  }
}

async function createAccount(session: Session, { userId, email }: UserIdentity): Promise<Account> {
  const { services, preferences, queryClient } = session;
  const database = await openSerialDatabase(services.sqlite, getDatabaseFileName({ userId, email }));
  const { lastSyncedAt } = await database.read(getSyncState);
  const api = createUserApi(session, { userId, email });
  const sync = new SyncEngine(() => runSyncPass(account, () => renewTokenIfDue(session, account)), lastSyncedAt);
  const account: Account = { userId, email, services, preferences, queryClient, database, api, sync };

  sync.status.subscribe((status) => {
    if (status.lastSyncedAt !== null) finishRestore(session, account);
  });
  return account;
}

/** Returns the same account, with the same database connection, to every caller. It needs no token. */
export function openAccount(session: Session, user: UserIdentity): Promise<Account> {
  const openedAccount = session.accountsByUserId.get(user.userId);
  if (openedAccount) return openedAccount;

  const account = createAccount(session, user);
  session.accountsByUserId.set(user.userId, account);
  // A failure is not cached, so that the next caller tries again.
  account.catch(() => session.accountsByUserId.delete(user.userId));
  return account;
}

/** Opens the account that started the running recording, whoever is signed in now. */
export async function openRecordingAccount(session: Session): Promise<Account | null> {
  const { recordingOwner } = await session.preferences.read();
  return recordingOwner && openAccount(session, recordingOwner);
}
