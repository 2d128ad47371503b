import { FAVOURITE_RADIUS_M, type Place } from '../favourites';
import { isDeepEqual, type Trip } from '../records';
import { toSearchWords } from '../search';
import { getDistanceM } from '../track';
import { sortNewestFirst } from './logbook-list';
import { getEndPlace, getPlacePosition, getStartPlace } from './trip-places';

/** Compares positions where both places have one, else addresses. */
export function isSamePlace(a: Place, b: Place): boolean {
  const positionOfA = getPlacePosition(a);
  const positionOfB = getPlacePosition(b);
  if (positionOfA && positionOfB) return getDistanceM(positionOfA, positionOfB) <= FAVOURITE_RADIUS_M;
  const addressWords = toSearchWords(a.address);
  return addressWords.length > 0 && isDeepEqual(addressWords, toSearchWords(b.address));
}

/** A visit or a route note means a detour, and a signal warning means that distance may be missing. */
function isDirectRecording(trip: Trip): boolean {
  const isRecorded = trip.gpsDistanceKm !== null && trip.distanceKm > 0 && trip.signalWarnings.length === 0;
  return isRecorded && trip.visits.length === 0 && trip.routeNote === '';
}

/** Returns the latest direct recording from `start` to `end`, else in the other direction. A round trip has none. */
export function findLastDrivenTrip(history: Trip[], start: Place, end: Place): Trip | undefined {
  if (isSamePlace(start, end)) return undefined;
  const recordings = sortNewestFirst(history.filter(isDirectRecording));
  return (
    recordings.find((trip) => isSamePlace(getStartPlace(trip), start) && isSamePlace(getEndPlace(trip), end)) ??
    recordings.find((trip) => isSamePlace(getStartPlace(trip), end) && isSamePlace(getEndPlace(trip), start))
  );
}
