import { formatDayAndMonth, toOsloDateTime, toOsloTime } from '../format';
import type { Favourite, Language, Position, Trip } from '../records';

/** One end of a trip. The coordinates are null for a typed address. */
export interface TripPlace {
  address: string;
  lat: number | null;
  lng: number | null;
}

const UNKNOWN_PLACE: Record<Language, string> = { en: 'Unknown place', nb: 'Ukjent sted' };

export function getStartPlace(trip: Trip): TripPlace {
  return { address: trip.startAddress, lat: trip.startLat, lng: trip.startLng };
}

export function getEndPlace(trip: Trip): TripPlace {
  return { address: trip.endAddress, lat: trip.endLat, lng: trip.endLng };
}

export function toStartFields({ address, lat, lng }: TripPlace): Pick<Trip, 'startAddress' | 'startLat' | 'startLng'> {
  return { startAddress: address, startLat: lat, startLng: lng };
}

export function toEndFields({ address, lat, lng }: TripPlace): Pick<Trip, 'endAddress' | 'endLat' | 'endLng'> {
  return { endAddress: address, endLat: lat, endLng: lng };
}

export function getPlacePosition({ lat, lng }: Pick<TripPlace, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns `address`, or "Unknown place" while it is empty. */
export function formatAddress(address: string, language: Language): string {
  return address === '' ? UNKNOWN_PLACE[language] : address;
}

/** Returns "Storgata 1, Oslo → Maridalsveien 600, Oslo". */
export function formatRoute(trip: Pick<Trip, 'startAddress' | 'endAddress'>, language: Language): string {
  return `${formatAddress(trip.startAddress, language)} → ${formatAddress(trip.endAddress, language)}`;
}

/** Returns "4 May 08:00–08:20". */
export function formatTripTimes(trip: Pick<Trip, 'startedAt' | 'endedAt'>, language: Language): string {
  const start = toOsloDateTime(trip.startedAt);
  return `${formatDayAndMonth(start.date, language)} ${start.time}–${toOsloTime(trip.endedAt)}`;
}

/** Returns a route note that names intermediate stops, or '' for none. "Via" is the word in both languages. */
export function formatViaNote(addresses: string[]): string {
  const knownAddresses = addresses.filter((address) => address !== '');
  return knownAddresses.length === 0 ? '' : `Via ${knownAddresses.join(' – ')}`;
}

export function findFavourite(favourites: Favourite[], favouriteId: string | null): Favourite | undefined {
  return favourites.find((favourite) => favourite.id === favouriteId);
}
