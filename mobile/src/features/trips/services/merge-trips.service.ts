import type { Trip } from '@veilogg/domain/records';
import { mergeTrips } from '@veilogg/domain/trips';
import { v4 as createUuid } from 'uuid';
import { commitChanges } from '../../../database/commit-changes';
import { getRateTables } from '../../../database/record.queries';
import type { Account } from '../../../session/account.types';
import { loadTrack } from '../../sync/services/track.service';
import { findStoredMergeBlocker } from './claim.queries';
import { getTripWithSameTrack } from './trip.queries';

/** Returns the merged trip's id. Rejects with an `ApiError` if a track is neither on this phone nor downloadable. */
export async function saveMergedTrips(account: Account, firstTrip: Trip, secondTrip: Trip): Promise<string> {
  const tripId = createUuid();
  const [firstPoints, secondPoints] = await Promise.all([
    loadTrack(account, firstTrip),
    loadTrack(account, secondTrip),
  ]);
  await commitChanges(account, async (transaction) => {
    const first = { ...(await getTripWithSameTrack(transaction, firstTrip)), points: firstPoints };
    const second = { ...(await getTripWithSameTrack(transaction, secondTrip)), points: secondPoints };
    const blocker = await findStoredMergeBlocker(transaction, first.trip, second.trip);
    if (blocker) throw new Error(`Trips ${firstTrip.id} and ${secondTrip.id} cannot be merged: ${blocker}.`);
    return mergeTrips({ tripId, first, second, rateTables: await getRateTables(transaction), createId: createUuid });
  });
  return tripId;
}
