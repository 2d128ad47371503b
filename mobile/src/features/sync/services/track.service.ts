import type { TrackPoint, Trip } from '@veilogg/domain/records';
import { decodeTrackPoints, type EncodedTrack } from '@veilogg/domain/sync';
import { ApiError } from '../../../api/api-error';
import type { Database } from '../../../database/database';
import { findRecord } from '../../../database/record.queries';
import { findStoredTrack, storeTrack } from '../../../database/track.queries';
import type { Account } from '../../../session/account.types';

export type TrackReference = Pick<Trip, 'id' | 'trackVersion'>;

async function findTrackVersion(database: Database, tripId: string): Promise<string | null> {
  return (await findRecord(database, 'trip', tripId))?.trackVersion ?? null;
}

async function downloadTrack(account: Account, { id, trackVersion }: TrackReference): Promise<EncodedTrack> {
  const track = await account.api.requestJson('get', '/trips/{id}/track', { path: { id } });
  if (track.trackVersion !== trackVersion) {
    // Another device has changed the trip since the last pull.
    account.sync.request();
    throw new ApiError('not_found', 404);
  }
  await account.database.write(async (transaction) => {
    // The trip may have been split or deleted during the download.
    if ((await findTrackVersion(transaction, id)) === trackVersion) await storeTrack(transaction, id, track);
  });
  return track;
}

/** Downloads the track if this phone lacks it. A trip without a track has no points. */
export async function loadTrack(account: Account, trip: TrackReference): Promise<TrackPoint[]> {
  const { id, trackVersion } = trip;
  if (trackVersion === null) return [];
  const storedTrack = await account.database.read((database) => findStoredTrack(database, id, trackVersion));
  return decodeTrackPoints((storedTrack ?? (await downloadTrack(account, trip))).points);
}

/** Does nothing if the trip now has the track of another device. */
export async function uploadTrack(account: Account, tripId: string): Promise<void> {
  const track = await account.database.read(async (database) => {
    const trackVersion = await findTrackVersion(database, tripId);
    return trackVersion === null ? null : findStoredTrack(database, tripId, trackVersion);
  });
  if (track) await account.api.requestNoContent('put', '/trips/{id}/track', { path: { id: tripId }, body: track });
}
