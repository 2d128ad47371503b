import { roundKm, sumKm } from '../allowance';
import type { Suggestion, Trip } from '../records';
import { getMeasuredKm, isDistanceOverridden } from '../validation';

/** A crossing counts whatever the status of its suggestion; "I did not take a ferry" sets its `ferryKm` to 0. */
export function sumFerryKm(suggestions: Suggestion[]): number {
  return sumKm(suggestions.map((suggestion) => suggestion.ferryKm));
}

export function clearUnusedOverrideReason(trip: Trip): Trip {
  return isDistanceOverridden(trip) ? trip : { ...trip, distanceOverrideReason: null };
}

/** Sets `ferryKm`. `distanceKm` follows unless it is typed or overridden. The caller reprices the result. */
export function setFerryKm(trip: Trip, ferryKm: number): Trip {
  const deductedTrip = { ...trip, ferryKm: Math.min(roundKm(ferryKm), trip.gpsDistanceKm ?? 0) };
  const distanceKm = isDistanceOverridden(trip) ? trip.distanceKm : (getMeasuredKm(deductedTrip) ?? trip.distanceKm);
  return clearUnusedOverrideReason({
    ...deductedTrip,
    distanceKm,
    trailerKm: Math.min(trip.trailerKm, distanceKm),
    forestRoadKm: Math.min(trip.forestRoadKm, distanceKm),
  });
}
