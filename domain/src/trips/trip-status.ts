import type { Trip } from '../records';
import { isTripClaimed } from './trip-state';

/** A trip's state as the driver sees it. `changed` is a claimed trip that was edited after its report was sent. */
export type TripStatus = Trip['state'] | 'changed';

export function getTripStatus(trip: Trip): TripStatus {
  return trip.state === 'complete' && isTripClaimed(trip) ? 'changed' : trip.state;
}
