import type { Place } from '../favourites';
import type { Trip } from '../records';
import { getEndPlace, getStartPlace, isSamePlace } from '../trips';

/** How many of the latest trips on a route must agree. Older trips do not count, so a changed routine takes over. */
const PRECEDENT_COUNT = 3;

export function listStops(trip: Trip): Place[] {
  return [getStartPlace(trip), ...trip.visits, getEndPlace(trip)];
}

function hasStops(trip: Trip, stops: Place[]): boolean {
  const ownStops = listStops(trip);
  return (
    ownStops.length === stops.length &&
    stops.every((stop, index) => ownStops[index] !== undefined && isSamePlace(stop, ownStops[index]))
  );
}

/** True when both trips have the same start, visits and end, in either direction. */
export function isSameRoute(trip: Trip, otherTrip: Trip): boolean {
  return hasStops(trip, listStops(otherTrip)) || hasStops(trip, listStops(otherTrip).reverse());
}

export interface Precedents {
  trips: Trip[];
  isReversed: boolean;
}

/** Returns the latest trips with the stops of `trip`, else those in the other direction. `history` is newest first. */
export function findPrecedents(trip: Trip, history: Trip[]): Precedents {
  const stops = listStops(trip);
  const isReversed = !history.some((otherTrip) => hasStops(otherTrip, stops));
  if (isReversed) stops.reverse();
  return { isReversed, trips: history.filter((otherTrip) => hasStops(otherTrip, stops)).slice(0, PRECEDENT_COUNT) };
}
