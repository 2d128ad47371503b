import { describe, expect, it } from 'vitest';
import { buildRecordedTrip } from '../../test/recorded-trip';
import { createRepeatedTrip, createReturnTrip } from './copy-trip';

const { trip: source } = buildRecordedTrip(
  [
    { driveKm: 4 },
    { visitMinutes: 5, address: 'A' },
    { driveKm: 2 },
    { visitMinutes: 5, address: 'B' },
    { driveKm: 4 },
  ],
  { state: 'reported', reportId: 'report', ferryKm: 1.5, distanceKm: 8.5 },
);

describe('createRepeatedTrip', () => {
  const trip = createRepeatedTrip(source, { id: 'copy', now: '2026-12-01T15:00:00.000Z' });

  it('keeps the Oslo clock time and the duration on the current date', () => {
    expect(trip).toMatchObject({ startedAt: '2026-12-01T07:00:00.000Z', endedAt: '2026-12-01T07:20:00.000Z' });
  });

  it('is a manual trip of the claimed distance', () => {
    expect(trip).toMatchObject({ gpsDistanceKm: null, trackVersion: null, ferryKm: 0, distanceKm: 8.5 });
  });

  it('does not inherit the report', () => {
    expect(trip).toMatchObject({ reportId: null, state: 'draft' });
  });

  it('lists the visits in the route note', () => {
    expect(trip).toMatchObject({ visits: [], routeNote: 'Via A – B' });
  });
});

describe('createReturnTrip', () => {
  const trip = createReturnTrip(source, { id: 'copy' });

  it('reverses the route', () => {
    expect(trip).toMatchObject({
      startAddress: 'Maridalsveien 600, Oslo',
      endAddress: 'Storgata 1, Oslo',
      endLat: 59.913,
      routeNote: 'Via B – A',
    });
  });

  it('starts at the next whole hour after the source ends', () => {
    expect(trip.startedAt).toBe('2026-05-04T07:00:00.000Z');
  });
});
