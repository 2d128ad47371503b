import { toInstant } from '@veilogg/domain/format';
import type { Instant } from '@veilogg/domain/records';
import { applyMutations, type Mutation, type PushResponse, type PushResult, selectRecords } from '@veilogg/domain/sync';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/connection';
import { deleteReplacedTracks } from '../files/file.queries';
import { listRates } from '../rates/rate.queries';
import { matchIds } from '../records/record.queries';
import { withAccountLock, writeVersions } from '../records/write-records';
import { loadVersions } from './load-versions';
import { storedMutations } from './sync.tables';

async function findStoredMutationIds(executor: Executor, userId: string, mutations: Mutation[]): Promise<Set<string>> {
  const mutationIds = mutations.map((mutation) => mutation.mutationId);
  const rows = await executor
    .select({ mutationId: storedMutations.mutationId })
    .from(storedMutations)
    .where(and(eq(storedMutations.userId, userId), matchIds(storedMutations.mutationId, mutationIds)));
  return new Set(rows.map((row) => row.mutationId));
}

async function recordStoredMutations(
  executor: Executor,
  userId: string,
  results: PushResult[],
  now: Instant,
): Promise<void> {
  const mutationIds = results.filter((result) => result.status === 'stored').map((result) => result.mutationId);
  await executor
    .insert(storedMutations)
    .select(sql`select ${userId}::uuid, unnest(${sql.param(mutationIds)}::uuid[]), ${now}::timestamptz`)
    .onConflictDoNothing();
}

/** Applies `mutations` in one transaction, which is committed before the result is returned. */
export function pushMutations(database: Database, userId: string, mutations: Mutation[]): Promise<PushResponse> {
  return withAccountLock(database, userId, async (transaction) => {
    const versions = await loadVersions(transaction, userId, mutations);
    const account = {
      userId,
      versions,
      rates: await listRates(transaction),
      storedMutationIds: await findStoredMutationIds(transaction, userId, mutations),
    };
    const now = toInstant(Date.now());
    const { results, changes } = applyMutations(mutations, account, now);
    await writeVersions(transaction, userId, changes);
    const storedTripIds = selectRecords(versions, 'trip').map((trip) => trip.id);
    await deleteReplacedTracks(transaction, userId, storedTripIds);
    await recordStoredMutations(transaction, userId, results, now);
    return { results, serverTime: toInstant(Date.now()) };
  });
}
