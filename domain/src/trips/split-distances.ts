import { roundKm, toHectometres } from '../allowance';
import type { Trip } from '../records';
import { LIMITS } from '../validation';

export interface TripDistances extends Pick<
  Trip,
  'estimatedKm' | 'ferryKm' | 'distanceKm' | 'trailerKm' | 'forestRoadKm'
> {
  gpsDistanceKm: number;
}

/** A length along a track, with its straight lines across gaps apart from the rest. */
export interface TrackLength {
  recordedM: number;
  gapM: number;
}

/** Returns `totalKm` times `part / whole`, rounded to 0.1 km. */
function scaleKm(totalKm: number, part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((toHectometres(totalKm) * part) / whole) / 10;
}

function isValidPart({ gpsDistanceKm, ferryKm, distanceKm }: TripDistances): boolean {
  return distanceKm >= LIMITS.minDistanceKm && ferryKm >= 0 && ferryKm < gpsDistanceKm;
}

/**
 * Divides the distances of `trip` at `cutLength` along its track. The second part gets the remainder of each figure, so
 * rounding neither loses nor adds distance. An override and the supplement km are shared in proportion.
 * Returns null if a part would have no distance to claim.
 */
export function splitDistances(
  trip: Trip,
  { cutLength, totalLength, firstFerryKm }: { cutLength: TrackLength; totalLength: TrackLength; firstFerryKm: number },
): { first: TripDistances; second: TripDistances } | null {
  if (trip.gpsDistanceKm === null) return null;
  const estimatedKm = scaleKm(trip.estimatedKm, cutLength.gapM, totalLength.gapM);
  const recordedKm = scaleKm(trip.gpsDistanceKm - trip.estimatedKm, cutLength.recordedM, totalLength.recordedM);
  const gpsDistanceKm = roundKm(recordedKm + estimatedKm);
  const ferryKm = Math.min(firstFerryKm, trip.ferryKm);
  const distanceKm = scaleKm(trip.distanceKm, gpsDistanceKm - ferryKm, trip.gpsDistanceKm - trip.ferryKm);
  const trailerKm = scaleKm(trip.trailerKm, distanceKm, trip.distanceKm);
  const forestRoadKm = scaleKm(trip.forestRoadKm, distanceKm, trip.distanceKm);

  const first = { gpsDistanceKm, estimatedKm, ferryKm, distanceKm, trailerKm, forestRoadKm };
  const second = {
    gpsDistanceKm: roundKm(trip.gpsDistanceKm - gpsDistanceKm),
    estimatedKm: roundKm(trip.estimatedKm - estimatedKm),
    ferryKm: roundKm(trip.ferryKm - ferryKm),
    distanceKm: roundKm(trip.distanceKm - distanceKm),
    trailerKm: roundKm(trip.trailerKm - trailerKm),
    forestRoadKm: roundKm(trip.forestRoadKm - forestRoadKm),
  };
  return isValidPart(first) && isValidPart(second) ? { first, second } : null;
}
