import { and, eq, isNotNull } from 'drizzle-orm';
import { ApiError } from '../../../api/api-error';
import { refreshQueries } from '../../../database/refresh-queries';
import { storeServerVersions } from '../../../database/server-versions';
import { syncQueue } from '../../../database/sync.tables';
import type { Account } from '../../../session/account.types';

/** Any other 4xx is about the token, the route or the moment, and says nothing about the request's content. */
const CONTENT_REFUSAL_STATUSES = [400, 409, 413, 415, 422];

/** True if sending the same content again would give the same error. A proxy's 413 counts too. */
export function isContentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  if (error.code === 'unexpected_response') return error.status === 413;
  return CONTENT_REFUSAL_STATUSES.includes(error.status);
}

export function getRefusalCode(error: ApiError): string {
  return error.status === 413 ? 'body_too_large' : error.code;
}

/** Does nothing if a newer entry has replaced the rejected one. */
export async function markEntryAsFailed(account: Account, entryId: string, errorCode: string): Promise<void> {
  const markedRows = await account.database.write((transaction) =>
    transaction
      .update(syncQueue)
      .set({ errorCode })
      .where(eq(syncQueue.entryId, entryId))
      .returning({ entryId: syncQueue.entryId }),
  );
  account.sync.status.setState(({ rejectionCount }) => ({ rejectionCount: rejectionCount + markedRows.length }));
  refreshQueries(account, ['sync']);
}

export async function retryFailedEntries(account: Account): Promise<void> {
  await account.database.write((transaction) => transaction.update(syncQueue).set({ errorCode: null }));
  refreshQueries(account, ['sync']);
  account.sync.request();
}

/** Replaces a failed edit with the server's version of the record. Does nothing if the server has none. */
export async function revertFailedEdit(account: Account, recordKey: string): Promise<void> {
  const isRevertible = and(
    eq(syncQueue.type, 'edit'),
    isNotNull(syncQueue.errorCode),
    isNotNull(syncQueue.serverVersion),
  );
  await account.database.write(async (transaction) => {
    const [entry] = await transaction
      .delete(syncQueue)
      .where(and(eq(syncQueue.recordKey, recordKey), isRevertible))
      .returning();
    if (entry?.serverVersion) await storeServerVersions(transaction, [entry.serverVersion]);
  });
  refreshQueries(account);
  account.sync.request();
}
