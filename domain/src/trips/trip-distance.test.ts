import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { setFerryKm } from './trip-distance';

describe('setFerryKm', () => {
  it('deducts the crossing from a measured distance', () => {
    expect(setFerryKm(buildTrip(), 3.2)).toMatchObject({ gpsDistanceKm: 10, ferryKm: 3.2, distanceKm: 6.8 });
  });

  it('restores the distance for 0', () => {
    expect(setFerryKm(setFerryKm(buildTrip(), 3.2), 0).distanceKm).toBe(10);
  });

  it('keeps an override', () => {
    const trip = buildTrip({ gpsDistanceKm: 10, distanceKm: 12, distanceOverrideReason: 'Tunnel' });
    expect(setFerryKm(trip, 3)).toMatchObject({ distanceKm: 12, distanceOverrideReason: 'Tunnel' });
  });

  it('caps trailerKm and forestRoadKm at the new distance', () => {
    expect(setFerryKm(buildTrip({ trailerKm: 10, forestRoadKm: 8 }), 3)).toMatchObject({
      trailerKm: 7,
      forestRoadKm: 7,
    });
  });

  it('deducts nothing from a manual trip', () => {
    expect(setFerryKm(buildTrip({ gpsDistanceKm: null }), 3)).toMatchObject({ ferryKm: 0, distanceKm: 10 });
  });
});
