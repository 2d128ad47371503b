import { RECORD_KINDS, type RecordKey, type RecordKind, type TaggedRecord, tagRecords } from '@veilogg/domain/records';
import {
  formatRecordKey,
  getRecordKey,
  isTombstone,
  listUnresolvedPositions,
  type RecordVersion,
  selectRecords,
} from '@veilogg/domain/sync';
import { and, ne, sql } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './record.queries';
import { RECORD_TABLES, tracks } from './record.tables';
import { isInList, splitIntoBatches } from './sql-lists';
import { enqueueFiles } from './sync-queue.queries';
import { geocodingQueue, replacedReceipts, syncQueue } from './sync.tables';

function selectIds(keys: RecordKey[], kind: RecordKind): string[] {
  return keys.filter((key) => key.kind === kind).map((key) => key.id);
}

/** Returns those of the records that exist. */
export async function listVersions(database: Database, keys: RecordKey[]): Promise<TaggedRecord[]> {
  const versionsByKind: TaggedRecord[][] = [];
  for (const kind of new Set(keys.map((key) => key.kind))) {
    const records = await listRecords(database, kind, isInList(RECORD_TABLES[kind].id, selectIds(keys, kind)));
    versionsByKind.push(tagRecords(kind, records));
  }
  return versionsByKind.flat();
}

export function listReceiptUris(versions: RecordVersion[]): string[] {
  return selectRecords(versions, 'expense').flatMap((expense) => expense.receiptUri ?? []);
}

/** A replaced receipt that `versions` name again is queued, because it may have been replaced before its upload. */
async function trackReplacedReceipts(transaction: Database, versions: RecordVersion[]): Promise<void> {
  const expenseKeys = versions.map(getRecordKey).filter((key) => key.kind === 'expense');
  if (expenseKeys.length === 0) return;
  const namedUris = listReceiptUris(versions);
  const restoredRows = await transaction
    .delete(replacedReceipts)
    .where(isInList(replacedReceipts.receiptUri, namedUris))
    .returning();
  const restoredKeys = restoredRows.map(({ expenseId }): RecordKey => ({ kind: 'expense', id: expenseId }));
  await enqueueFiles(transaction, restoredKeys);

  const replacedRows = selectRecords(await listVersions(transaction, expenseKeys), 'expense').flatMap(
    ({ id, receiptUri }) =>
      receiptUri === null || namedUris.includes(receiptUri) ? [] : { receiptUri, expenseId: id },
  );
  for (const batch of splitIntoBatches(replacedRows)) {
    await transaction.insert(replacedReceipts).values(batch).onConflictDoNothing();
  }
}

async function enqueueGeocoding(transaction: Database, versions: RecordVersion[]): Promise<void> {
  const unresolvedTrips = selectRecords(versions, 'trip').filter((trip) => listUnresolvedPositions(trip).length > 0);
  for (const batch of splitIntoBatches(unresolvedTrips.map((trip) => ({ tripId: trip.id })))) {
    await transaction.insert(geocodingQueue).values(batch).onConflictDoNothing();
  }
}

async function upsertRecords(transaction: Database, versions: RecordVersion[]): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    for (const batch of splitIntoBatches(selectRecords(versions, kind))) {
      await transaction
        .insert(table)
        .values(batch.map((record) => ({ id: record.id, record })))
        .onConflictDoUpdate({ target: table.id, set: { record: sql`excluded.record` } });
    }
  }
}

/** Also deletes each record's track, and what is queued for it other than an edit. */
async function deleteRecords(transaction: Database, keys: RecordKey[]): Promise<void> {
  if (keys.length === 0) return;
  for (const kind of new Set(keys.map((key) => key.kind))) {
    await transaction.delete(RECORD_TABLES[kind]).where(isInList(RECORD_TABLES[kind].id, selectIds(keys, kind)));
  }
  await transaction.delete(tracks).where(isInList(tracks.tripId, selectIds(keys, 'trip')));
  await transaction
    .delete(syncQueue)
    .where(and(isInList(syncQueue.recordKey, keys.map(formatRecordKey)), ne(syncQueue.type, 'edit')));
}

/** Writes `versions` as they are. Features write through `commitChanges`. */
export async function storeVersions(transaction: Database, versions: RecordVersion[]): Promise<void> {
  await trackReplacedReceipts(transaction, versions);
  await enqueueGeocoding(transaction, versions);
  await upsertRecords(transaction, versions);
  await deleteRecords(transaction, versions.filter(isTombstone));
}
