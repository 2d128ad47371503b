import { type ChangeSet, tagRecords, type Trip } from '@veilogg/domain/records';
import { buildExpense } from '@veilogg/domain/test/builders';
import { buildRecordedTrip } from '@veilogg/domain/test/recorded-trip';
import { findAdjacentTrips, listCutPoints } from '@veilogg/domain/trips';
import { commitChanges } from '../../mobile/src/database/commit-changes';
import { listRecords } from '../../mobile/src/database/record.queries';
import { loadTrack } from '../../mobile/src/features/sync/services/track.service';
import { findStoredMergeBlocker } from '../../mobile/src/features/trips/services/claim.queries';
import { type CutMode, cutTrip } from '../../mobile/src/features/trips/services/cut-trip.service';
import { saveMergedTrips } from '../../mobile/src/features/trips/services/merge-trips.service';
import type { Account } from '../../mobile/src/session/account.types';

/** Returns a drive of 3 km in 3 minutes on 4 May 2026, which starts where the one before it ends. */
export function buildDrive(driveIndex: number): Required<Pick<ChangeSet, 'upserts' | 'tracks'>> {
  const { trip, points } = buildRecordedTrip([{ driveKm: 3 }], {
    startedAt: `2026-05-04T1${driveIndex}:00:00.000Z`,
    startLat: 59.913 + driveIndex * 0.027,
  });
  return {
    upserts: tagRecords('trip', [trip]),
    tracks: [{ tripId: trip.id, trackVersion: trip.trackVersion ?? '', points }],
  };
}

/** Returns the trips in time order, since their ids are random. */
export async function listTrips(account: Account): Promise<Trip[]> {
  const trips = await account.database.read((database) => listRecords(database, 'trip'));
  return trips.toSorted((a, b) => (a.startedAt + a.endedAt).localeCompare(b.startedAt + b.endedAt));
}

/** Cuts at `cutIndex`, modulo the number of cut points. Returns the time of the cut, or null if the trip is too short. */
export async function cutAtIndex(
  account: Account,
  trip: Trip,
  mode: CutMode,
  cutIndex: number,
): Promise<number | null> {
  const cuts = listCutPoints({ trip, expenses: [], suggestions: [] }, await loadTrack(account, trip));
  const cut = cuts[cutIndex % cuts.length];
  if (!cut) return null;
  await cutTrip(account, trip, mode, { cut, movedExpenseIds: [] });
  return cut.point.timestampMs;
}

export async function mergeWithNext(account: Account, trip: Trip): Promise<void> {
  const { next } = findAdjacentTrips(trip, await listTrips(account));
  if (!next || (await account.database.read((database) => findStoredMergeBlocker(database, trip, next)))) return;
  await saveMergedTrips(account, trip, next);
}

/** Returns the new expense's id. */
export async function addExpense(account: Account, trip: Trip): Promise<string> {
  const expense = buildExpense({ tripId: trip.id });
  await commitChanges(account, { upserts: tagRecords('expense', [expense]) });
  return expense.id;
}
