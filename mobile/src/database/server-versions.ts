import { formatRecordKey, getRecordKey, isTombstone, type RecordVersion } from '@veilogg/domain/sync';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from './database';
import { isInList } from './sql-lists';
import { rollbackVersions, syncQueue } from './sync.tables';
import { storeVersions } from './version.queries';

export function formatVersionKey(version: RecordVersion): string {
  return formatRecordKey(getRecordKey(version));
}

/**
 * Stores what the server answered, without queueing it. A tombstone always wins. A record with a queued edit keeps
 * that edit, because the server decides the conflict when the edit is pushed.
 */
export async function storeServerVersions(transaction: Database, versions: RecordVersion[]): Promise<void> {
  if (versions.length === 0) return;
  const keys = versions.map(formatVersionKey);
  const deletedKeys = versions.filter(isTombstone).map(formatVersionKey);
  await transaction.delete(syncQueue).where(isInList(syncQueue.recordKey, deletedKeys));
  await transaction.delete(rollbackVersions).where(isInList(rollbackVersions.recordKey, keys));

  const queuedEdits = await transaction
    .select({ recordKey: syncQueue.recordKey })
    .from(syncQueue)
    .where(and(isInList(syncQueue.recordKey, keys), eq(syncQueue.type, 'edit')));
  const editedKeys = new Set(queuedEdits.map((entry) => entry.recordKey));
  await storeVersions(
    transaction,
    versions.filter((version) => !editedKeys.has(formatVersionKey(version))),
  );
}

/** Call after the last page of a pull. Returns whether any record was rolled back. */
export async function rollBackUnconfirmedChanges(transaction: Database): Promise<boolean> {
  const pendingEditCount = await transaction.$count(
    syncQueue,
    and(eq(syncQueue.type, 'edit'), isNull(syncQueue.errorCode)),
  );
  if (pendingEditCount > 0) return false;

  const rows = await transaction.select().from(rollbackVersions);
  await storeServerVersions(
    transaction,
    rows.map((row) => row.version),
  );
  return rows.length > 0;
}
