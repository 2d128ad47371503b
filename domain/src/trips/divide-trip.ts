import { findNearestFavourite } from '../favourites';
import { toInstant } from '../format';
import type { Favourite, Instant, TrackPoint, Trip } from '../records';
import { getDistanceM } from '../track';
import type { CutPoint } from './cut-points';
import { clearUnusedOverrideReason } from './trip-distance';
import { toEndFields, toStartFields } from './trip-places';

export interface TripPart {
  trip: Trip;
  points: TrackPoint[];
}

/** The second part starts at the cut point, or at the end of the standstill that begins there. */
function getSecondPoints(points: TrackPoint[], { point, pointIndex, visit }: CutPoint): TrackPoint[] {
  const nextPoint = points[pointIndex + 1];
  const isStandstill = visit !== null || (nextPoint !== undefined && getDistanceM(point, nextPoint) === 0);
  const startIndex = isStandstill ? pointIndex + 1 : pointIndex;
  return points
    .slice(startIndex)
    .map((secondPoint, index) => (index === 0 ? { ...secondPoint, isAfterGap: false } : secondPoint));
}

/** Where the driver has moved the trip's times off the track's, the duration is shared in proportion to distance. */
function getCutTimes(trip: Trip, cut: CutPoint, departureMs: number): { arrivedAt: Instant; departedAt: Instant } {
  const arrivedAt = cut.visit?.arrivedAt ?? toInstant(cut.point.timestampMs);
  const departedAt = toInstant(departureMs);
  if (trip.startedAt < arrivedAt && departedAt < trip.endedAt) return { arrivedAt, departedAt };
  const durationMs = Date.parse(trip.endedAt) - Date.parse(trip.startedAt);
  const cutAt = toInstant(Date.parse(trip.startedAt) + (durationMs * cut.first.distanceKm) / trip.distanceKm);
  return { arrivedAt: cutAt, departedAt: cutAt };
}

/** Returns the two sides of `cut`. Both still have the id, track version, state and amount of `trip`. */
export function divideTrip(
  { trip, points }: TripPart,
  cut: CutPoint,
  favourites: Favourite[],
): { first: TripPart; second: TripPart } {
  const secondPoints = getSecondPoints(points, cut);
  const { arrivedAt, departedAt } = getCutTimes(trip, cut, (secondPoints[0] ?? cut.point).timestampMs);
  const cutPlace = cut.visit ?? { address: '', lat: cut.point.lat, lng: cut.point.lng };
  const visits = trip.visits.filter((visit) => visit.arrivedAt !== cut.visit?.arrivedAt);

  const firstTrip: Trip = {
    ...trip,
    ...cut.first,
    ...toEndFields(cutPlace),
    endedAt: arrivedAt,
    favouriteId: cut.visit?.favouriteId ?? findNearestFavourite(cut.point, favourites)?.id ?? null,
    visits: visits.filter((visit) => Date.parse(visit.arrivedAt) < cut.point.timestampMs),
    signalWarnings: trip.signalWarnings.filter((warning) => warning !== 'missing_end'),
  };
  const secondTrip: Trip = {
    ...trip,
    ...cut.second,
    ...toStartFields(cutPlace),
    startedAt: departedAt,
    visits: visits.filter((visit) => Date.parse(visit.arrivedAt) >= cut.point.timestampMs),
    signalWarnings: trip.signalWarnings.filter((warning) => warning !== 'missing_start'),
  };
  return {
    first: { trip: clearUnusedOverrideReason(firstTrip), points: points.slice(0, cut.pointIndex + 1) },
    second: { trip: clearUnusedOverrideReason(secondTrip), points: secondPoints },
  };
}
