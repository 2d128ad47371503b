import { assert, describe, expect, it } from 'vitest';
import { buildExpense, buildTrip, createTestId, RATE_TABLES } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import type { Trip } from '../records';
import { selectRecords } from '../sync';
import { listCutPoints } from './cut-points';
import { findAdjacentTrips, findMergeBlocker, type MergeBlocker } from './merge-blockers';
import { combineTrips, mergeTrips } from './merge-trips';
import { splitTrip } from './split-trip';

const outbound = buildTrip({ id: 'outbound', favouriteId: 'customer' });
const inbound = buildTrip({
  id: 'inbound',
  startedAt: '2026-05-04T07:00:00.000Z',
  startAddress: outbound.endAddress,
  startLat: outbound.endLat,
  endAddress: outbound.startAddress,
  endLat: outbound.startLat,
});

describe('combineTrips', () => {
  it('turns the stop between the trips into a visit', () => {
    expect(combineTrips(outbound, inbound).visits).toEqual([
      {
        lat: 60.003,
        lng: 10.748,
        address: 'Maridalsveien 600, Oslo',
        favouriteId: 'customer',
        arrivedAt: '2026-05-04T06:20:00.000Z',
        durationMinutes: 40,
      },
    ]);
  });

  it('names a stop without coordinates in the route note', () => {
    expect(combineTrips({ ...outbound, endLat: null }, { ...inbound, startLat: null }).routeNote).toBe(
      'Via Maridalsveien 600, Oslo',
    );
  });

  it('keeps both purposes', () => {
    expect(combineTrips(outbound, { ...inbound, purpose: 'Varelevering' }).purpose).toBe('Kundemøte; Varelevering');
  });

  it('is a draft if either trip is', () => {
    expect(combineTrips(outbound, { ...inbound, state: 'draft' }).state).toBe('draft');
  });
});

describe('mergeTrips', () => {
  it('replaces both trips with a new one that has their expenses', () => {
    const changeSet = mergeTrips({
      tripId: 'merged',
      first: { trip: outbound, expenses: [], suggestions: [], points: [] },
      second: { trip: inbound, expenses: [buildExpense({ tripId: 'inbound' })], suggestions: [], points: [] },
      rateTables: RATE_TABLES,
      createId: createTestId,
    });
    expect(changeSet).toMatchObject({
      upserts: [
        { record: { id: 'merged', mergedTripIds: ['outbound', 'inbound'], distanceKm: 20, amountNok: 89.6 } },
        { kind: 'expense', record: { tripId: 'merged' } },
      ],
      deletions: [
        { kind: 'trip', id: 'outbound' },
        { kind: 'trip', id: 'inbound' },
      ],
    });
  });

  it('is undone by a split at the stop, although Stop came after the last point and the tracks are 500 m apart', () => {
    const context = { rateTables: RATE_TABLES, createId: createTestId };
    const children = { expenses: [], suggestions: [] };
    const first = buildRecordedTrip([{ driveKm: 10 }], { endedAt: '2026-05-04T06:10:20.000Z' });
    const second = buildRecordedTrip([{ driveKm: 5 }], { startedAt: '2026-05-04T07:00:00.000Z', startLat: 60.0075 });
    const { upserts = [], tracks = [] } = mergeTrips({
      tripId: 'merged',
      first: { ...first, ...children },
      second: { ...second, ...children },
      ...context,
    });
    const [trip] = selectRecords(upserts, 'trip');
    assert(trip && tracks[0]);
    const aggregate = { trip, ...children };
    const { points } = tracks[0];
    const cut = listCutPoints(aggregate, points).find(({ visit }) => visit !== null);
    assert(cut);

    expect(splitTrip({ aggregate, points, cut, favourites: [], ...context }).upserts).toMatchObject([
      { record: { distanceKm: 10, endedAt: '2026-05-04T06:10:20.000Z' } },
      { record: { distanceKm: 5, startedAt: '2026-05-04T07:00:00.000Z' } },
    ]);
  });
});

describe('findAdjacentTrips', () => {
  it('skips no trip', () => {
    const trips = ['04', '08', '05', '07'].map((hour) =>
      buildTrip({ id: hour, startedAt: `2026-05-04T${hour}:00:00.000Z` }),
    );
    expect(findAdjacentTrips(outbound, [outbound, ...trips])).toMatchObject({
      previous: { id: '05' },
      next: { id: '07' },
    });
  });
});

describe('findMergeBlocker', () => {
  it('finds none for a trip and its return', () => {
    expect(findMergeBlocker(outbound, inbound)).toBeNull();
  });

  it.each<[MergeBlocker, Partial<Trip>]>([
    ['different_report', { reportId: 'report' }],
    ['overlapping', { startedAt: '2026-05-04T06:19:00.000Z' }],
    ['not_consecutive', { startedAt: '2026-05-05T06:21:00.000Z' }],
    ['not_connected', { startLat: 60.1 }],
    ['different_type', { type: 'private' }],
    ['different_source', { gpsDistanceKm: null }],
    ['different_vehicle', { vehicleId: 'vehicle' }],
    ['different_passengers', { passengerCount: 1 }],
    ['different_rate', { perKmNok: 5.3 }],
    ['exceeds_limits', { purpose: 'x'.repeat(200) }],
  ])('finds %s', (expectedBlocker, overrides) => {
    expect(findMergeBlocker(outbound, { ...inbound, ...overrides })).toBe(expectedBlocker);
  });
});
