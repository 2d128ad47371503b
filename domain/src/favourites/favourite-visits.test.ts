import { describe, expect, it } from 'vitest';
import { buildFavourite, buildTrip } from '../../test/builders';
import { listFavouriteVisits } from './favourite-visits';

describe('listFavouriteVisits', () => {
  const favourite = buildFavourite();
  const visit = {
    lat: 60.003,
    lng: 10.748,
    address: '',
    favouriteId: null,
    arrivedAt: '2026-05-04T06:05:00.000Z',
    durationMinutes: 8,
  };

  it('includes a trip without coordinates that refers to the favourite', () => {
    const trip = buildTrip({ favouriteId: favourite.id, endLat: null, endLng: null });
    expect(listFavouriteVisits(favourite, [trip])).toEqual([
      { trip, arrivedAt: '2026-05-04T06:20:00.000Z', durationMinutes: null },
    ]);
  });

  it('includes a nearby end that has no favourite', () => {
    expect(listFavouriteVisits(favourite, [buildTrip()])).toHaveLength(1);
  });

  it('excludes a nearby end that has another favourite', () => {
    expect(listFavouriteVisits(favourite, [buildTrip({ favouriteId: 'other' })])).toEqual([]);
  });

  it('includes an intermediate visit with its duration', () => {
    const trip = buildTrip({ endLat: 59.913, visits: [visit] });
    expect(listFavouriteVisits(favourite, [trip])).toEqual([{ trip, arrivedAt: visit.arrivedAt, durationMinutes: 8 }]);
  });

  it('dates a visit by the date to which its trip was moved', () => {
    const trip = buildTrip({ endLat: 59.913, visits: [{ ...visit, arrivedAt: '2026-05-01T06:05:00.000Z' }] });
    expect(listFavouriteVisits(favourite, [trip])).toMatchObject([{ arrivedAt: '2026-05-04T06:05:00.000Z' }]);
  });

  it('returns the latest first', () => {
    const trips = [buildTrip({ id: 'may' }), buildTrip({ id: 'june', startedAt: '2026-06-04T06:00:00.000Z' })];
    expect(listFavouriteVisits(favourite, trips).map(({ trip }) => trip.id)).toEqual(['june', 'may']);
  });
});
