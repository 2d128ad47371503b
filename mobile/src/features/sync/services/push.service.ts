import { type Mutation, type PushResponse, sortMutations } from '@veilogg/domain/sync';
import { ApiError } from '../../../api/api-error';
import type { Database } from '../../../database/database';
import { refreshQueries } from '../../../database/refresh-queries';
import { storeServerVersions } from '../../../database/server-versions';
import { dequeueEntries } from '../../../database/sync-queue.queries';
import { updateSyncState } from '../../../database/sync-state.queries';
import { syncQueue } from '../../../database/sync.tables';
import type { Account } from '../../../session/account.types';
import { measureClockOffsetMs } from './clock-offset';
import { getRefusalCode, isContentRefusal, markEntryAsFailed } from './failed-entries.service';
import { listUnblockedMutations } from './unblocked-mutations';

/** In characters of JSON: small enough to upload on a weak signal within the request timeout. */
const MAX_BATCH_LENGTH = 200_000;

async function listPendingMutations(database: Database): Promise<Mutation[]> {
  const entries = await database.select().from(syncQueue).orderBy(syncQueue.sequence);
  return sortMutations(listUnblockedMutations(entries));
}

function splitByLength(mutations: Mutation[]): Mutation[][] {
  const batches: Mutation[][] = [];
  let remainingLength = 0;
  for (const mutation of mutations) {
    const { length } = JSON.stringify(mutation);
    if (length > remainingLength) {
      batches.push([]);
      remainingLength = MAX_BATCH_LENGTH;
    }
    batches.at(-1)?.push(mutation);
    remainingLength -= length;
  }
  return batches;
}

async function storeResults(account: Account, response: PushResponse): Promise<void> {
  const clockOffsetMs = measureClockOffsetMs(account, response);
  const acknowledgements = response.results.filter((result) => result.status !== 'rejected');
  await account.database.write(async (transaction) => {
    await updateSyncState(transaction, { clockOffsetMs });
    await dequeueEntries(
      transaction,
      acknowledgements.map((result) => result.mutationId),
    );
    await storeServerVersions(
      transaction,
      acknowledgements.map((result) => result.current),
    );
  });
  refreshQueries(account);

  for (const result of response.results) {
    if (result.status === 'rejected') await markEntryAsFailed(account, result.mutationId, result.code);
  }
}

/** Halves a batch that was refused as a whole, until the mutation that caused the refusal is alone. */
async function isolateRefusal(account: Account, mutations: Mutation[], error: ApiError): Promise<void> {
  const [first, ...others] = mutations;
  if (first && others.length === 0) return markEntryAsFailed(account, first.mutationId, getRefusalCode(error));

  const middleIndex = Math.ceil(mutations.length / 2);
  await pushBatch(account, mutations.slice(0, middleIndex));
  await pushBatch(account, mutations.slice(middleIndex));
}

async function pushBatch(account: Account, mutations: Mutation[]): Promise<void> {
  let response: PushResponse;
  try {
    response = await account.api.requestJson('post', '/sync/push', { body: { mutations } });
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    return isolateRefusal(account, mutations, error);
  }
  await storeResults(account, response);

  const answeredIds = new Set(response.results.map((result) => result.mutationId));
  if (mutations.some(({ mutationId }) => !answeredIds.has(mutationId))) throw new ApiError('unexpected_response', 200);
}

export async function pushQueue(account: Account): Promise<void> {
  const mutations = await account.database.read(listPendingMutations);
  for (const batch of splitByLength(mutations)) await pushBatch(account, batch);
}
