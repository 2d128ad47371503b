import type { Position, Trip } from '../records';
import type { GeocodedAddress } from './protocol';

/** Lists the trip's ends and visits that have coordinates. An address is empty where it is unknown. */
export function listTripAddresses(trip: Trip): GeocodedAddress[] {
  const start = { lat: trip.startLat, lng: trip.startLng, address: trip.startAddress };
  const end = { lat: trip.endLat, lng: trip.endLng, address: trip.endAddress };
  return [start, ...trip.visits, end].flatMap(({ lat, lng, address }) =>
    lat === null || lng === null ? [] : [{ lat, lng, address }],
  );
}

/** Lists the positions that still need reverse geocoding. */
export function listUnresolvedPositions(trip: Trip): Position[] {
  return listTripAddresses(trip)
    .filter(({ address }) => address === '')
    .map(({ lat, lng }) => ({ lat, lng }));
}

/** Fills each empty address whose coordinates equal an entry of `addresses`. `updatedAt` does not change. */
export function fillTripAddresses(trip: Trip, addresses: GeocodedAddress[]): Trip {
  function findAddress(lat: number | null, lng: number | null): string {
    return addresses.find((entry) => entry.lat === lat && entry.lng === lng && entry.address !== '')?.address ?? '';
  }

  return {
    ...trip,
    startAddress: trip.startAddress || findAddress(trip.startLat, trip.startLng),
    endAddress: trip.endAddress || findAddress(trip.endLat, trip.endLng),
    visits: trip.visits.map((visit) => ({ ...visit, address: visit.address || findAddress(visit.lat, visit.lng) })),
  };
}
