import type { Trip } from '../records';

export type TripInterval = Pick<Trip, 'id' | 'startedAt' | 'endedAt'>;

/** Times are shown and typed in whole minutes, so seconds are ignored. */
function startsBeforeEnd(trip: TripInterval, other: TripInterval): boolean {
  const minuteLength = 'YYYY-MM-DDTHH:mm'.length;
  return trip.startedAt.slice(0, minuteLength) < other.endedAt.slice(0, minuteLength);
}

function isWithin(trip: TripInterval, other: TripInterval): boolean {
  return other.startedAt <= trip.startedAt && trip.endedAt <= other.endedAt;
}

function areOverlapping(trip: TripInterval, other: TripInterval): boolean {
  if (trip.id === other.id) return false;
  return (
    isWithin(trip, other) || isWithin(other, trip) || (startsBeforeEnd(trip, other) && startsBeforeEnd(other, trip))
  );
}

/** Returns the other members of `trips` that share time with `trip`. */
export function findOverlappingTrips<Other extends TripInterval>(trip: TripInterval, trips: Other[]): Other[] {
  return trips.filter((other) => areOverlapping(trip, other));
}
