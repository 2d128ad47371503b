import type { Instant, TaggedRecord } from '@veilogg/domain/records';
import {
  applyMutations,
  createMutations,
  createStamp,
  formatRecordKey,
  getRecordKey,
  isTombstone,
  type Mutation,
  type PushResult,
  type RecordVersion,
  selectRecords,
} from '@veilogg/domain/sync';
import { v4 as createUuid } from 'uuid';
import { loadAffectedVersions } from './affected-versions';
import type { Database } from './database';
import { getRateTables } from './record.queries';
import { formatVersionKey } from './server-versions';
import { splitIntoBatches } from './sql-lists';
import { enqueueFiles, enqueueMutations } from './sync-queue.queries';
import { rollbackVersions } from './sync.tables';
import { storeVersions } from './version.queries';

type VersionsByKey = Map<string, RecordVersion>;

function findReplacedRecord(version: RecordVersion, storedVersions: VersionsByKey): TaggedRecord | undefined {
  const replaced = storedVersions.get(formatVersionKey(version));
  return replaced && !isTombstone(replaced) ? replaced : undefined;
}

function stampMutation(mutation: Mutation, storedVersions: VersionsByKey, now: Instant): Mutation {
  if (mutation.operation !== 'upsert') return mutation;
  const updatedAt = createStamp(Date.parse(now), findReplacedRecord(mutation, storedVersions)?.record.updatedAt);
  return { ...mutation, record: { ...mutation.record, updatedAt } } as Mutation;
}

/** These are stored as entered, so that the driver can fix them once the server has rejected them too. */
function listRejectedRecords(mutations: Mutation[], results: PushResult[]): TaggedRecord[] {
  const rejectedIds = new Set(results.filter(({ status }) => status === 'rejected').map((result) => result.mutationId));
  return mutations
    .filter((mutation) => mutation.operation === 'upsert')
    .filter((upsert) => rejectedIds.has(upsert.mutationId));
}

async function enqueueNewReceipts(
  transaction: Database,
  changes: RecordVersion[],
  storedVersions: VersionsByKey,
): Promise<void> {
  const storedExpenses = selectRecords([...storedVersions.values()], 'expense');
  const storedUrisById = new Map(storedExpenses.map(({ id, receiptUri }) => [id, receiptUri]));
  const keys = selectRecords(changes, 'expense')
    .filter(({ id, receiptUri }) => receiptUri !== null && receiptUri !== storedUrisById.get(id))
    .map(({ id }) => ({ kind: 'expense' as const, id }));
  await enqueueFiles(transaction, keys);
}

/** Queues the deletions among `indirectChanges`, and saves what the others replace. */
async function trackIndirectChanges(
  transaction: Database,
  indirectChanges: RecordVersion[],
  storedVersions: VersionsByKey,
): Promise<void> {
  await enqueueMutations(transaction, createMutations({ deletions: indirectChanges.filter(isTombstone) }, createUuid));

  const rows = indirectChanges
    .filter((change) => !isTombstone(change))
    .flatMap((change) => findReplacedRecord(change, storedVersions) ?? [])
    .map((version) => ({ recordKey: formatVersionKey(version), version }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(rollbackVersions).values(batch).onConflictDoNothing();
  }
}

/**
 * Stamps and queues the mutations, and applies them with the server's own rules, so that amounts, flags on reports
 * and cascading deletions are right before the next sync. `now` is on the server's clock.
 */
export async function applyLocalMutations(
  transaction: Database,
  unstampedMutations: Mutation[],
  { userId, now }: { userId: string; now: Instant },
): Promise<void> {
  const storedVersions = await loadAffectedVersions(transaction, unstampedMutations);
  const mutations = unstampedMutations.map((mutation) => stampMutation(mutation, storedVersions, now));
  const { rates } = await getRateTables(transaction);
  const accountState = { userId, versions: [...storedVersions.values()], rates, storedMutationIds: new Set<string>() };
  const outcome = applyMutations(mutations, accountState, now);
  const changes = [...outcome.changes, ...listRejectedRecords(mutations, outcome.results)];

  await storeVersions(transaction, changes);
  const replacedVersions = changes.flatMap((change) => findReplacedRecord(change, storedVersions) ?? []);
  await enqueueMutations(transaction, mutations, replacedVersions);
  await enqueueNewReceipts(transaction, changes, storedVersions);

  const mutatedKeys = new Set(mutations.map((mutation) => formatRecordKey(getRecordKey(mutation))));
  const indirectChanges = changes.filter((change) => !mutatedKeys.has(formatVersionKey(change)));
  await trackIndirectChanges(transaction, indirectChanges, storedVersions);
}
