import type { Favourite, Trip } from '../records';
import { getDistanceM } from '../track';

export const FAVOURITE_RADIUS_M = 150;

type OptionalPosition = Pick<Favourite, 'lat' | 'lng'>;

function getOptionalDistanceM(a: OptionalPosition, b: OptionalPosition): number {
  if (a.lat === null || a.lng === null || b.lat === null || b.lng === null) return Infinity;
  return getDistanceM({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng });
}

/** Searches within `FAVOURITE_RADIUS_M`. Equal distances are ordered by id, so that every device selects the same one. */
export function findNearestFavourite(position: OptionalPosition, favourites: Favourite[]): Favourite | undefined {
  return favourites
    .map((favourite) => ({ favourite, distanceM: getOptionalDistanceM(position, favourite) }))
    .filter(({ distanceM }) => distanceM <= FAVOURITE_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM || (a.favourite.id < b.favourite.id ? -1 : 1))[0]?.favourite;
}

/**
 * Fills the empty `favouriteId` of the trip's end and of each visit. An empty purpose becomes the default purpose of
 * the end's favourite or, as on a round trip, of the first visited favourite that has one.
 */
export function attachFavourites(trip: Trip, favourites: Favourite[]): Trip {
  function findFavouriteId(position: OptionalPosition): string | null {
    return findNearestFavourite(position, favourites)?.id ?? null;
  }

  const favouriteId = trip.favouriteId ?? findFavouriteId({ lat: trip.endLat, lng: trip.endLng });
  const visits = trip.visits.map((visit) => ({ ...visit, favouriteId: visit.favouriteId ?? findFavouriteId(visit) }));
  const defaultPurposes = [favouriteId, ...visits.map((visit) => visit.favouriteId)].map(
    (id) => favourites.find((favourite) => favourite.id === id)?.defaultPurpose,
  );
  return { ...trip, favouriteId, visits, purpose: [trip.purpose, ...defaultPurposes].find(Boolean) ?? '' };
}
