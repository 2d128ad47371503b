import { formatRecordKey, listReferences, type Mutation } from '@veilogg/domain/sync';
import type { QueueEntry } from '../../../database/sync.tables';

/** Lists the mutations to push: those that have not failed, and those rejected for a reference to one of them. */
export function listUnblockedMutations(entries: QueueEntry[]): Mutation[] {
  const editsByKey = new Map(entries.filter(({ type }) => type === 'edit').map((entry) => [entry.recordKey, entry]));

  function isUnblocked(entry: QueueEntry | undefined): boolean {
    if (entry?.errorCode !== 'unknown_reference' || !entry.mutation) return entry?.errorCode === null;
    const references = entry.mutation.operation === 'upsert' ? listReferences(entry.mutation) : [entry.mutation];
    return references.some((reference) => isUnblocked(editsByKey.get(formatRecordKey(reference))));
  }

  return entries.filter(isUnblocked).flatMap((entry) => entry.mutation ?? []);
}
