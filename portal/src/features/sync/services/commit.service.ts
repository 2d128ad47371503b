import type { ChangeSet, TaggedRecord, TripTrack } from '@veilogg/domain/records';
import { createMutations, createStamp, encodeTrackPoints } from '@veilogg/domain/sync';
import { ApiError } from '../../../api/api-error';
import { api, fileApi, readBody } from '../../../api/client';
import { queryClient } from '../../../api/query-client';
import { getNow, setServerTime } from '../../../api/server-clock';
import { createId } from '../../../platform/create-id';
import { findPushFailure } from './push-results';

function stampRecord<Upsert extends TaggedRecord>(upsert: Upsert): Upsert {
  const updatedAt = createStamp(Date.parse(getNow()), upsert.record.updatedAt);
  return { ...upsert, record: { ...upsert.record, updatedAt } };
}

async function uploadTrack({ tripId, trackVersion, points }: TripTrack): Promise<void> {
  await fileApi.PUT('/trips/{id}/track', {
    params: { path: { id: tripId } },
    body: { trackVersion, points: encodeTrackPoints(points) },
  });
}

/** Pushes the changes, uploads their tracks and reloads what is on screen. Throws unless everything was stored. */
export async function commitChanges({ upserts = [], deletions, tracks = [] }: ChangeSet): Promise<void> {
  const mutations = createMutations({ upserts: upserts.map(stampRecord), deletions }, createId);
  // The changes of a retry are empty when the lost first attempt was stored.
  if (mutations.length === 0) return queryClient.invalidateQueries();
  const { results, serverTime } = await readBody(api.POST('/sync/push', { body: { mutations } }));
  setServerTime(serverTime);

  try {
    const failure = findPushFailure(results);
    if (failure) throw new ApiError(failure);
    await Promise.all(tracks.map(uploadTrack));
  } finally {
    await queryClient.invalidateQueries();
  }
}
