import { priceTrip, type RateTables } from '../allowance';
import type { Trip } from '../records';

/** True once a sent report holds the trip, also after later edits. Every change to it needs a confirmation. */
export function isTripClaimed(trip: Pick<Trip, 'reportId'>): boolean {
  return trip.reportId !== null;
}

/** A trip's state as the driver sees it. `changed` is a claimed trip that was edited after its report was sent. */
export type TripStatus = Trip['state'] | 'changed';

export function getTripStatus(trip: Trip): TripStatus {
  return trip.state === 'complete' && isTripClaimed(trip) ? 'changed' : trip.state;
}

/** Reprices an edited trip. A reported trip returns to complete, and a draft stays a draft. */
export function reviseTrip(trip: Trip, rateTables: RateTables): Trip {
  return priceTrip({ ...trip, state: trip.state === 'draft' ? 'draft' : 'complete' }, rateTables);
}

/** Reprices a trip that the driver saves. Only an unclaimed work trip without a purpose is a draft afterwards. */
export function completeTrip(trip: Trip, rateTables: RateTables): Trip {
  const isDraft = trip.type === 'work' && trip.purpose === '' && !isTripClaimed(trip);
  return priceTrip({ ...trip, state: isDraft ? 'draft' : 'complete' }, rateTables);
}
