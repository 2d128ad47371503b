import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { fillTripAddresses, listUnresolvedPositions } from './trip-addresses';

const VISIT = {
  lat: 59.95,
  lng: 10.7,
  address: '',
  favouriteId: null,
  arrivedAt: '2026-05-04T06:05:00.000Z',
  durationMinutes: 6,
};
const END_ADDRESS = { lat: 60.003, lng: 10.748, address: 'Kirkeveien 2, Oslo' };

describe('listUnresolvedPositions', () => {
  it('lists the ends and visits that have coordinates and no address', () => {
    const trip = buildTrip({ startAddress: '', startLat: null, startLng: null, endAddress: '', visits: [VISIT] });
    expect(listUnresolvedPositions(trip)).toEqual([
      { lat: 59.95, lng: 10.7 },
      { lat: 60.003, lng: 10.748 },
    ]);
  });
});

describe('fillTripAddresses', () => {
  it('fills an end and a visit', () => {
    const addresses = [END_ADDRESS, { lat: 59.95, lng: 10.7, address: 'Skoleveien 3, Oslo' }];
    expect(fillTripAddresses(buildTrip({ endAddress: '', visits: [VISIT] }), addresses)).toMatchObject({
      endAddress: 'Kirkeveien 2, Oslo',
      visits: [{ address: 'Skoleveien 3, Oslo' }],
    });
  });

  it('keeps a typed address', () => {
    expect(fillTripAddresses(buildTrip({ endAddress: 'Lageret' }), [END_ADDRESS]).endAddress).toBe('Lageret');
  });

  it('ignores the address of an end that has moved', () => {
    expect(fillTripAddresses(buildTrip({ endAddress: '', endLat: 59.99 }), [END_ADDRESS]).endAddress).toBe('');
  });
});
