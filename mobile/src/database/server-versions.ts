import type { TaggedRecord, Trip } from '@veilogg/domain/records';
import { formatRecordKey, getRecordKey, isTombstone, type RecordVersion, selectRecords } from '@veilogg/domain/sync';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from './database';
import { findRecord } from './record.queries';
import { isInList, splitIntoBatches } from './sql-lists';
import { confirmedDeletions, rollbackVersions, syncQueue } from './sync.tables';
import { storeVersions } from './version.queries';

export function formatVersionKey(version: RecordVersion): string {
  return formatRecordKey(getRecordKey(version));
}

/** A trip whose edit is queued or failed must still learn that it is claimed, or a new report would claim it again. */
async function storeClaims(transaction: Database, serverTrips: Trip[]): Promise<void> {
  for (const { id, reportId } of serverTrips) {
    const trip = reportId === null ? null : await findRecord(transaction, 'trip', id);
    if (trip) await storeVersions(transaction, [{ kind: 'trip', record: { ...trip, reportId } }]);
  }
}

async function updateQueuedServerVersions(transaction: Database, serverVersions: TaggedRecord[]): Promise<void> {
  for (const serverVersion of serverVersions) {
    const recordKey = formatVersionKey(serverVersion);
    await transaction.update(syncQueue).set({ serverVersion }).where(eq(syncQueue.recordKey, recordKey));
  }
}

async function confirmDeletions(transaction: Database, versions: RecordVersion[]): Promise<void> {
  for (const keys of splitIntoBatches(versions.filter(isTombstone).map(getRecordKey))) {
    await transaction.delete(syncQueue).where(isInList(syncQueue.recordKey, keys.map(formatRecordKey)));
    await transaction.insert(confirmedDeletions).values(keys).onConflictDoNothing();
  }
}

/**
 * Stores what the server answered, without queueing it. A tombstone always wins. A record with a queued edit keeps
 * that edit, because the server decides the conflict when the edit is pushed.
 */
export async function storeServerVersions(transaction: Database, versions: RecordVersion[]): Promise<void> {
  if (versions.length === 0) return;
  const keys = versions.map(formatVersionKey);
  await confirmDeletions(transaction, versions);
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
  const skippedVersions = versions.filter((version): version is TaggedRecord =>
    editedKeys.has(formatVersionKey(version)),
  );
  await updateQueuedServerVersions(transaction, skippedVersions);
  await storeClaims(transaction, selectRecords(skippedVersions, 'trip'));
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
