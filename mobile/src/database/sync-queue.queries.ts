import type { RecordKey } from '@veilogg/domain/records';
import { formatRecordKey, getRecordKey, type Mutation } from '@veilogg/domain/sync';
import { sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Database } from './database';
import { isInList, splitIntoBatches } from './sql-lists';
import { type QueueEntry, syncQueue } from './sync.tables';

type NewEntry = RecordKey & Pick<QueueEntry, 'entryId' | 'type' | 'mutation'>;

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

export function enqueueMutations(transaction: Database, mutations: Mutation[]): Promise<void> {
  return enqueueEntries(
    transaction,
    mutations.map((mutation) => ({
      ...getRecordKey(mutation),
      entryId: mutation.mutationId,
      type: mutation.operation === 'fillAddresses' ? 'addresses' : 'edit',
      mutation,
    })),
  );
}

/** Queues the upload of the track of each trip, and of the receipt of each expense, in `keys`. */
export function enqueueFiles(transaction: Database, keys: RecordKey[]): Promise<void> {
  return enqueueEntries(
    transaction,
    keys.map((key) => ({ ...key, entryId: createUuid(), type: 'file', mutation: null })),
  );
}

/** An entry that was replaced meanwhile has another id, and stays. */
export async function dequeueEntries(transaction: Database, entryIds: string[]): Promise<void> {
  await transaction.delete(syncQueue).where(isInList(syncQueue.entryId, entryIds));
}
