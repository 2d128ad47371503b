import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { findOverlappingTrips } from './trip-overlap';

describe('findOverlappingTrips', () => {
  const trip = buildTrip({ startedAt: '2026-05-04T06:00:00.000Z', endedAt: '2026-05-04T06:20:40.000Z' });

  it.each([
    ['05:40', 0],
    ['05:41', 1],
    ['06:19', 1],
    ['06:20', 0],
  ])('finds for a 20-minute trip from %s this many overlaps: %i', (startTime, expectedCount) => {
    expect(findOverlappingTrips(trip, [buildTrip({ startedAt: `2026-05-04T${startTime}:00.000Z` })])).toHaveLength(
      expectedCount,
    );
  });

  it('ignores the trip itself', () => {
    expect(findOverlappingTrips(trip, [trip])).toEqual([]);
  });
});
