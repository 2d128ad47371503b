import { type RateTables, sumKm } from '../allowance';
import { MINUTE_MS } from '../format';
import {
  type ChangeSet,
  tagRecords,
  type TrackPoint,
  type Trip,
  type TripAggregate,
  UNSAVED,
  type Visit,
} from '../records';
import { getDistanceM } from '../track';
import { joinTexts } from './join-texts';
import { clearUnusedOverrideReason } from './trip-distance';
import { getEndPlace, getPlacePosition, getStartPlace, toEndFields } from './trip-places';
import { formatViaNote } from './trip-texts';
import { reviseTrip } from './trip-state';

export interface MergeRequest {
  /** A new UUID for the merged trip. */
  tripId: string;
  /** The earlier trip. `points` is empty for a trip without a track. */
  first: TripAggregate & { points: TrackPoint[] };
  second: TripAggregate & { points: TrackPoint[] };
  rateTables: RateTables;
  createId: () => string;
}

/** The stop between the trips becomes a visit, or a route note if it has no coordinates. Parts of a split have none. */
function describeStop(first: Trip, second: Trip): { visits: Visit[]; routeNote: string } {
  const durationMs = Date.parse(second.startedAt) - Date.parse(first.endedAt);
  if (durationMs === 0 && first.gpsDistanceKm !== null) return { visits: [], routeNote: '' };
  const position = getPlacePosition(getEndPlace(first)) ?? getPlacePosition(getStartPlace(second));
  if (!position) return { visits: [], routeNote: formatViaNote([first.endAddress]) };
  const visit: Visit = {
    ...position,
    address: first.endAddress,
    favouriteId: first.favouriteId,
    arrivedAt: first.endedAt,
    durationMinutes: Math.round(durationMs / MINUTE_MS),
  };
  return { visits: [visit], routeNote: '' };
}

/** Returns `first` extended by `second`, not yet repriced. Every distance is the sum of the two. */
export function combineTrips(first: Trip, second: Trip): Trip {
  const stop = describeStop(first, second);
  return clearUnusedOverrideReason({
    ...first,
    ...toEndFields(getEndPlace(second)),
    endedAt: second.endedAt,
    state: second.state === 'draft' ? 'draft' : first.state,
    gpsDistanceKm: first.gpsDistanceKm === null ? null : sumKm([first.gpsDistanceKm, second.gpsDistanceKm ?? 0]),
    estimatedKm: sumKm([first.estimatedKm, second.estimatedKm]),
    ferryKm: sumKm([first.ferryKm, second.ferryKm]),
    distanceKm: sumKm([first.distanceKm, second.distanceKm]),
    trailerKm: sumKm([first.trailerKm, second.trailerKm]),
    forestRoadKm: sumKm([first.forestRoadKm, second.forestRoadKm]),
    distanceOverrideReason: joinTexts([first.distanceOverrideReason, second.distanceOverrideReason]),
    signalWarnings: [...new Set([...first.signalWarnings, ...second.signalWarnings])],
    purpose: joinTexts([first.purpose, second.purpose]),
    routeNote: joinTexts([first.routeNote, stop.routeNote, second.routeNote]),
    favouriteId: second.favouriteId ?? (stop.visits.length > 0 ? null : first.favouriteId),
    visits: [...first.visits, ...stop.visits, ...second.visits],
  });
}

/** The unrecorded step between the tracks is a gap, and the point that the parts of a split share is kept once. */
function joinTracks(firstPoints: TrackPoint[], secondPoints: TrackPoint[]): TrackPoint[] {
  const lastPoint = firstPoints.at(-1);
  const [nextPoint, ...laterPoints] = secondPoints;
  if (!lastPoint || !nextPoint) return [...firstPoints, ...secondPoints];
  if (lastPoint.timestampMs === nextPoint.timestampMs) return [...firstPoints, ...laterPoints];
  return [...firstPoints, { ...nextPoint, isAfterGap: getDistanceM(lastPoint, nextPoint) > 0 }, ...laterPoints];
}

/**
 * The inverse of `splitTrip`, for trips without a `findMergeBlocker`. A new trip replaces both: if one of them held the
 * kilometres of the other, another device's edit or deletion of it would lose them.
 */
export function mergeTrips({ tripId, first, second, rateTables, createId }: MergeRequest): ChangeSet {
  const points = joinTracks(first.points, second.points);
  const trackVersion = points.length > 0 ? createId() : null;
  const trip: Trip = {
    ...combineTrips(first.trip, second.trip),
    id: tripId,
    updatedAt: UNSAVED,
    splitFromTripId: null,
    mergedTripIds: [first.trip.id, second.trip.id, ...first.trip.mergedTripIds, ...second.trip.mergedTripIds],
    trackVersion,
  };
  const suggestions = [...first.suggestions, ...second.suggestions].map((suggestion) => ({ ...suggestion, tripId }));
  const expenses = [...first.expenses, ...second.expenses].map((expense) => ({ ...expense, tripId }));
  return {
    upserts: [
      ...tagRecords('trip', [reviseTrip(trip, rateTables)]),
      ...tagRecords('suggestion', suggestions),
      ...tagRecords('expense', expenses),
    ],
    deletions: [first.trip, second.trip].map(({ id }) => ({ kind: 'trip', id })),
    tracks: trackVersion === null ? [] : [{ tripId, trackVersion, points }],
  };
}
