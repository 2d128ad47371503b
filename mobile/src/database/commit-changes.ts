import { toInstant } from '@veilogg/domain/format';
import type { ChangeSet } from '@veilogg/domain/records';
import { createMutations, encodeTrackPoints, type Mutation } from '@veilogg/domain/sync';
import { v4 as createUuid } from 'uuid';
import type { Account } from '../session/account.types';
import type { Database } from './database';
import { applyLocalMutations } from './local-mutations';
import { refreshQueries } from './refresh-queries';
import { enqueueFiles } from './sync-queue.queries';
import { getSyncState } from './sync-state.queries';
import { storeTrack } from './track.queries';

/** A function runs in the commit's transaction, where it can read current records and write a feature's own tables. */
export type ChangeSource = ChangeSet | ((transaction: Database) => Promise<ChangeSet>);

/** Applies and queues mutations in one transaction, then refreshes the screens and requests a sync. */
export async function commitMutations(
  account: Account,
  buildMutations: (transaction: Database) => Promise<Mutation[]>,
): Promise<void> {
  const mutationCount = await account.database.write(async (transaction) => {
    const mutations = await buildMutations(transaction);
    const { clockOffsetMs } = await getSyncState(transaction);
    const now = toInstant(account.services.clock.getNowMs() + clockOffsetMs);
    await applyLocalMutations(transaction, mutations, { userId: account.userId, now });
    return mutations.length;
  });
  refreshQueries(account);
  if (mutationCount > 0) account.sync.request();
}

/** Saves the writes of one user action. */
export function commitChanges(account: Account, source: ChangeSource): Promise<void> {
  return commitMutations(account, async (transaction) => {
    const changeSet = typeof source === 'function' ? await source(transaction) : source;
    for (const { tripId, trackVersion, points } of changeSet.tracks ?? []) {
      await storeTrack(transaction, tripId, { trackVersion, points: encodeTrackPoints(points) });
      await enqueueFiles(transaction, [{ kind: 'trip', id: tripId }]);
    }
    return createMutations(changeSet, createUuid);
  });
}
