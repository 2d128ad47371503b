import { type ChangeSet, isDeepEqual, tagRecords, type TollPoint } from '@veilogg/domain/records';
import { suggestFromTrack } from '@veilogg/domain/suggestions';
import { decodeTrackPoints } from '@veilogg/domain/sync';
import { v4 as createUuid } from 'uuid';
import { commitChanges } from '../../../database/commit-changes';
import type { Database } from '../../../database/database';
import { findTripAggregate, getRateTables } from '../../../database/record.queries';
import { refreshQueries } from '../../../database/refresh-queries';
import { findStoredTrack } from '../../../database/track.queries';
import type { Account } from '../../../session/account.types';
import {
  getCacheState,
  listBackfillTripIds,
  listTollPoints,
  markCacheBackfilled,
  storeTollPointCache,
} from './suggestions.queries';

/** A trip that has a toll or ferry suggestion was matched before, here or on another phone, and is left as it is. */
async function matchStoredTrip(transaction: Database, tripId: string, tollPoints: TollPoint[]): Promise<ChangeSet> {
  const aggregate = await findTripAggregate(transaction, tripId);
  if (!aggregate?.trip.trackVersion || aggregate.suggestions.some(({ kind }) => kind !== 'passenger')) return {};
  const track = await findStoredTrack(transaction, tripId, aggregate.trip.trackVersion);
  if (!track) return {};

  const context = { tollPoints, rateTables: await getRateTables(transaction), createId: createUuid };
  const { trip, suggestions } = suggestFromTrack(aggregate.trip, decodeTrackPoints(track.points), context);
  // An unchanged trip is not saved, because a new `updatedAt` would compete with the driver's edits elsewhere.
  const changedTrips = isDeepEqual(trip, aggregate.trip) ? [] : [trip];
  return { upserts: [...tagRecords('trip', changedTrips), ...tagRecords('suggestion', suggestions)] };
}

/** Gives suggestions to the trips that were recorded before this phone had any toll point. */
async function backfillSuggestions(account: Account): Promise<void> {
  const tollPoints = await account.database.read(listTollPoints);
  if (tollPoints.length === 0) return;
  for (const tripId of await account.database.read(listBackfillTripIds)) {
    await commitChanges(account, (transaction) => matchStoredTrip(transaction, tripId, tollPoints));
  }
  await account.database.write(markCacheBackfilled);
}

/** A sync step. It runs after the pull, so that it sees the suggestions from other devices. */
export async function syncTollPoints(account: Account): Promise<void> {
  const { eTag, isBackfilled } = await account.database.read(getCacheState);
  const headers = eTag === null ? undefined : { 'If-None-Match': eTag };
  const response = await account.api.requestResponse('get', '/tollpoints', { headers });
  if (response.status === 200) {
    const cache = { eTag: response.headers.etag ?? null, isBackfilled, tollPoints: response.data };
    await account.database.write((transaction) => storeTollPointCache(transaction, cache));
    refreshQueries(account);
  }
  if (!isBackfilled) await backfillSuggestions(account);
}
