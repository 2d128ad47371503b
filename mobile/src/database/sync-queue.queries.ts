import type { RecordKey, TaggedRecord } from '@veilogg/domain/records';
import { formatRecordKey, getRecordKey, type Mutation } from '@veilogg/domain/sync';
import { eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Database } from './database';
import { isInList, splitIntoBatches } from './sql-lists';
import { type QueueEntry, syncQueue } from './sync.tables';

type NewEntry = RecordKey & Pick<QueueEntry, 'entryId' | 'type' | 'mutation' | 'serverVersion'>;

async function enqueueEntries(transaction: Database, entries: NewEntry[]): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await transaction
      .insert(syncQueue)
      .values(batch.map((entry) => ({ ...entry, recordId: entry.id, recordKey: formatRecordKey(entry) })))
      .onConflictDoUpdate({
        target: [syncQueue.recordKey, syncQueue.type],
        set: { entryId: sql`excluded.entry_id`, mutation: sql`excluded.mutation`, errorCode: null },
      });
  }
}

/** A record without a queued edit is as the server has it, so its entry in `replacedVersions` is kept for a revert. */
export function enqueueMutations(
  transaction: Database,
  mutations: Mutation[],
  replacedVersions: TaggedRecord[] = [],
): Promise<void> {
  const versionsByKey = new Map(replacedVersions.map((version) => [formatRecordKey(getRecordKey(version)), version]));
  return enqueueEntries(
    transaction,
    mutations.map((mutation) => ({
      ...getRecordKey(mutation),
      entryId: mutation.mutationId,
      type: mutation.operation === 'fillAddresses' ? 'addresses' : 'edit',
      mutation,
      serverVersion: versionsByKey.get(formatRecordKey(getRecordKey(mutation))) ?? null,
    })),
  );
}

/** Queues the upload of the track of each trip, and of the receipt of each expense, in `keys`. */
export function enqueueFiles(transaction: Database, keys: RecordKey[]): Promise<void> {
  return enqueueEntries(
    transaction,
    keys.map((key) => ({ ...key, entryId: createUuid(), type: 'file', mutation: null, serverVersion: null })),
  );
}

/** An entry that was replaced meanwhile has another id, and stays. */
export async function dequeueEntries(transaction: Database, entryIds: string[]): Promise<void> {
  await transaction.delete(syncQueue).where(isInList(syncQueue.entryId, entryIds));
}

export async function moveEntryToEnd(transaction: Database, entryId: string): Promise<void> {
  const sequence = sql`(select max(sequence) + 1 from ${syncQueue})`;
  await transaction.update(syncQueue).set({ sequence }).where(eq(syncQueue.entryId, entryId));
}
