import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import type { Trip } from '../records';
import { findLastDrivenTrip } from './last-driven-trip';
import { getEndPlace, getStartPlace } from './trip-places';

describe('findLastDrivenTrip', () => {
  const trip = buildTrip();
  const start = getStartPlace(trip);
  const end = getEndPlace(trip);

  it('returns the latest recording', () => {
    const laterTrip = buildTrip({ startedAt: '2026-05-06T06:00:00.000Z' });
    expect(findLastDrivenTrip([trip, laterTrip], start, end)).toBe(laterTrip);
  });

  it('falls back to the opposite direction', () => {
    expect(findLastDrivenTrip([trip], end, start)).toBe(trip);
  });

  it('matches a typed address by its words', () => {
    expect(findLastDrivenTrip([trip], { address: 'storgata 1 oslo', lat: null, lng: null }, end)).toBe(trip);
  });

  it.each<[string, Partial<Trip>]>([
    ['a manual trip', { gpsDistanceKm: null }],
    ['a signal warning', { signalWarnings: ['weak_signal'] }],
    ['a visit', { visits: buildRecordedTrip([{ visitMinutes: 5 }]).trip.visits }],
    ['a route note', { routeNote: 'Omkjøring' }],
    ['an end 220 m away', { endLat: 60.005 }],
  ])('ignores %s', (_description, overrides) => {
    expect(findLastDrivenTrip([{ ...trip, ...overrides }], start, end)).toBeUndefined();
  });
});
