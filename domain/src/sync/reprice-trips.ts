import { priceTrip, type RateTables } from '../allowance';
import type { Trip } from '../records';

const PRICE_FIELDS = ['rateId', 'perKmNok', 'passengerPerKmNok', 'amountNok'] as const;

/** Returns the unclaimed trips whose price differs under `rateTables`, repriced. `updatedAt` does not change. */
export function listRepricedTrips(trips: Trip[], rateTables: RateTables): Trip[] {
  return trips
    .filter((trip) => trip.reportId === null)
    .flatMap((trip) => {
      const repricedTrip = priceTrip(trip, rateTables);
      return PRICE_FIELDS.some((field) => repricedTrip[field] !== trip[field]) ? [repricedTrip] : [];
    });
}
