import { getOriginTripId, type Trip } from '../records';

export type TripInterval = Trip | Pick<Trip, 'id' | 'startedAt' | 'endedAt'>;

/** A start is typed in whole minutes, so its seconds are ignored, unless a split or a merge has set it. */
function startsBeforeEnd(trip: TripInterval, other: TripInterval): boolean {
  const ignoresSeconds = 'splitFromTripId' in trip && getOriginTripId(trip) === null;
  const comparedLength = ignoresSeconds ? 'YYYY-MM-DDTHH:mm'.length : undefined;
  return trip.startedAt.slice(0, comparedLength) < other.endedAt.slice(0, comparedLength);
}

/** Returns the other members of `trips` that share time with `trip`. */
export function findOverlappingTrips<Other extends TripInterval>(trip: TripInterval, trips: Other[]): Other[] {
  return trips.filter((other) => other.id !== trip.id && startsBeforeEnd(trip, other) && startsBeforeEnd(other, trip));
}
