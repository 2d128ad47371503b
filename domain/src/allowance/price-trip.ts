import { toOsloDate } from '../format';
import type { Rate, Trip } from '../records';
import { type RateTables, resolveRate } from './rates';
import { priceDistances, roundKm } from './units';

export interface AllowanceTerm {
  kind: 'distance' | 'passenger' | 'trailer' | 'forestRoad';
  /** For passengers, the distance times the passenger count. */
  distanceKm: number;
  perKmNok: number;
}

/** Returns the rate that is valid on the trip's date. A claimed trip keeps the figures it was claimed with. */
export function getTripRate(trip: Trip, rateTables: RateTables): Rate {
  const rate = resolveRate(rateTables, toOsloDate(trip.startedAt));
  if (trip.reportId === null) return rate;
  return { ...rate, id: trip.rateId, perKmNok: trip.perKmNok, passengerPerKmNok: trip.passengerPerKmNok };
}

/** Lists the non-zero terms of `amountNok`. A private trip has none. */
export function listAllowanceTerms(trip: Trip, rate: Rate): AllowanceTerm[] {
  if (trip.type === 'private') return [];
  const distanceKm = roundKm(trip.distanceKm);
  const terms: AllowanceTerm[] = [
    { kind: 'distance', distanceKm, perKmNok: rate.perKmNok },
    { kind: 'passenger', distanceKm: roundKm(distanceKm * trip.passengerCount), perKmNok: rate.passengerPerKmNok },
    { kind: 'trailer', distanceKm: trip.trailerKm, perKmNok: rate.trailerPerKmNok },
    { kind: 'forestRoad', distanceKm: trip.forestRoadKm, perKmNok: rate.forestRoadPerKmNok },
  ];
  return terms.filter((term) => term.distanceKm > 0);
}

/** Returns `trip` with its rate fields and `amountNok` recomputed. */
export function priceTrip(trip: Trip, rateTables: RateTables): Trip {
  const rate = getTripRate(trip, rateTables);
  return {
    ...trip,
    rateId: rate.id,
    perKmNok: rate.perKmNok,
    passengerPerKmNok: rate.passengerPerKmNok,
    amountNok: priceDistances(listAllowanceTerms(trip, rate)),
  };
}
