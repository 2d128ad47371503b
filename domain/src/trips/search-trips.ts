import type { Favourite, Trip } from '../records';
import { matchesSearch } from '../search';

/** Returns the trips whose places, favourites, purpose or route note hold every word of `query`. */
export function searchTrips(trips: Trip[], query: string, favourites: Favourite[]): Trip[] {
  const namesById = new Map<string | null, string>(favourites.map((favourite) => [favourite.id, favourite.name]));
  return trips.filter((trip) => {
    const texts = [
      trip.startAddress,
      trip.endAddress,
      trip.purpose,
      trip.routeNote,
      namesById.get(trip.favouriteId),
      ...trip.visits.flatMap((visit) => [visit.address, namesById.get(visit.favouriteId)]),
    ];
    return matchesSearch(
      query,
      texts.filter((text) => text !== undefined),
    );
  });
}
