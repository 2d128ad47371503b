import type { Session } from '../../src/session/session.types';

/** Ends a session as killing the process does: a sync that is under way can no longer write. */
export async function killSession(session: Session): Promise<void> {
  for (const account of await Promise.all(session.accountsByUserId.values())) {
    account.sync.stop();
    await account.database.close();
  }
  session.queryClient.clear();
}
