import { alignToTripDate } from '../format';
import type { Favourite, Instant, Trip } from '../records';
import { findNearestFavourite } from './attach-favourites';

export interface FavouriteVisit {
  trip: Trip;
  arrivedAt: Instant;
  /** Null where the trip ended at the favourite. */
  durationMinutes: number | null;
}

/** Returns the latest first. A stop without a favourite counts by its position, so a new favourite has a history too. */
export function listFavouriteVisits(favourite: Favourite, trips: Trip[]): FavouriteVisit[] {
  const visits = trips.flatMap((trip) => {
    const { favouriteId, endLat: lat, endLng: lng, endedAt: arrivedAt } = trip;
    return [...trip.visits, { favouriteId, lat, lng, arrivedAt, durationMinutes: null }]
      .filter((stop) => (stop.favouriteId ?? findNearestFavourite(stop, [favourite])?.id) === favourite.id)
      .map((stop) => ({
        trip,
        arrivedAt: alignToTripDate(stop.arrivedAt, trip),
        durationMinutes: stop.durationMinutes,
      }));
  });
  return visits.sort((a, b) => Date.parse(b.arrivedAt) - Date.parse(a.arrivedAt));
}
