import type { Trip } from '../records';

type TripInterval = Pick<Trip, 'id' | 'startedAt' | 'endedAt'>;

/** Times are shown and typed in whole minutes, so seconds are ignored. */
function startsBeforeEnd(trip: TripInterval, other: TripInterval): boolean {
  const minuteLength = 'YYYY-MM-DDTHH:mm'.length;
  return trip.startedAt.slice(0, minuteLength) < other.endedAt.slice(0, minuteLength);
}

/** Returns the other members of `trips` that share time with `trip`. */
export function findOverlappingTrips<Other extends TripInterval>(trip: TripInterval, trips: Other[]): Other[] {
  return trips.filter((other) => other.id !== trip.id && startsBeforeEnd(trip, other) && startsBeforeEnd(other, trip));
}
