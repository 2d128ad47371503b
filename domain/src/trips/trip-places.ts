import type { Place } from '../favourites';
import type { Favourite, Position, Trip } from '../records';

export function getStartPlace(trip: Trip): Place {
  return { address: trip.startAddress, lat: trip.startLat, lng: trip.startLng };
}

export function getEndPlace(trip: Trip): Place {
  return { address: trip.endAddress, lat: trip.endLat, lng: trip.endLng };
}

export function toStartFields({ address, lat, lng }: Place): Pick<Trip, 'startAddress' | 'startLat' | 'startLng'> {
  return { startAddress: address, startLat: lat, startLng: lng };
}

export function toEndFields({ address, lat, lng }: Place): Pick<Trip, 'endAddress' | 'endLat' | 'endLng'> {
  return { endAddress: address, endLat: lat, endLng: lng };
}

export function getPlacePosition({ lat, lng }: Pick<Place, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function findFavourite(favourites: Favourite[], favouriteId: string | null): Favourite | undefined {
  return favourites.find((favourite) => favourite.id === favouriteId);
}
