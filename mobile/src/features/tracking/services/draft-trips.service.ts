import { attachFavourites } from '@veilogg/domain/favourites';
import { toInstant } from '@veilogg/domain/format';
import { type ChangeSet, type Suggestion, tagRecords, type TrackPoint, type Trip } from '@veilogg/domain/records';
import { findDefaultVehicle } from '@veilogg/domain/settings';
import { buildTracks, type RecordedTrack } from '@veilogg/domain/track';
import { createDraftTrip } from '@veilogg/domain/trips';
import { v4 as createUuid } from 'uuid';
import { commitChanges } from '../../../database/commit-changes';
import type { Database } from '../../../database/database';
import { getRateTables, listRecords } from '../../../database/record.queries';
import type { Account } from '../../../session/account.types';
import { suggestForRecordedTrip } from '../../suggestions/services/suggestions.service';
import type { Recording } from '../tracking.tables';
import { deleteRecording, listFixes } from './recording.queries';

interface Draft {
  trip: Trip;
  suggestions: Suggestion[];
  points: TrackPoint[];
}

async function buildDraft(transaction: Database, track: RecordedTrack): Promise<Draft> {
  const { points, visits, signalWarnings } = track;
  const input = {
    id: createUuid(),
    trackVersion: createUuid(),
    vehicleId: findDefaultVehicle(await listRecords(transaction, 'vehicle'))?.id ?? null,
    startedAt: toInstant(track.startedAtMs),
    endedAt: toInstant(track.endedAtMs),
    points,
    visits,
    signalWarnings,
  };
  const draftTrip = createDraftTrip(input, await getRateTables(transaction));
  const trip = attachFavourites(draftTrip, await listRecords(transaction, 'favourite'));
  return { ...(await suggestForRecordedTrip(transaction, trip, points)), points };
}

function toChangeSet(drafts: Draft[]): ChangeSet {
  return {
    upserts: drafts.flatMap(({ trip, suggestions }) => [
      ...tagRecords('trip', [trip]),
      ...tagRecords('suggestion', suggestions),
    ]),
    tracks: drafts.flatMap(({ trip: { id, trackVersion }, points }) =>
      trackVersion ? [{ tripId: id, trackVersion, points }] : [],
    ),
  };
}

/** Replaces the recording with its draft trips in one transaction. Returns their ids, oldest first. */
export async function commitDraftTrips(account: Account, { startedAtMs }: Recording): Promise<string[]> {
  const { autoPause } = await account.preferences.read();
  const options = { startedAtMs, stoppedAtMs: account.services.clock.getNowMs(), hasAutoPause: autoPause };
  const drafts: Draft[] = [];
  await commitChanges(account, async (transaction) => {
    for (const track of buildTracks(await listFixes(transaction), options)) {
      drafts.push(await buildDraft(transaction, track));
    }
    await deleteRecording(transaction);
    return toChangeSet(drafts);
  });
  return drafts.map(({ trip }) => trip.id);
}
