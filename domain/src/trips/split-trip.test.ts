import { assert, describe, expect, it } from 'vitest';
import { buildExpense, buildFavourite, buildSuggestion, createTestId, RATE_TABLES } from '../../test/builders';
import { buildRecordedTrip, type Leg } from '../../test/recorded-trip';
import type { Expense, Favourite, Suggestion, Trip } from '../records';
import { selectRecords } from '../sync';
import { listCutPoints } from './cut-points';
import { type CutRequest, splitTrip, trimTrip } from './split-trip';

interface Scenario {
  legs?: Leg[];
  overrides?: Partial<Trip>;
  expenses?: Expense[];
  suggestions?: Suggestion[];
  favourites?: Favourite[];
}

/** Cuts a 10 km trip, from 06:00 to 06:10, after 4 km. */
function buildRequest({
  legs = [{ driveKm: 10 }],
  overrides,
  expenses = [],
  suggestions = [],
  favourites = [],
}: Scenario = {}): CutRequest {
  const { trip, points } = buildRecordedTrip(legs, { id: 'trip', ...overrides });
  const aggregate = { trip, expenses, suggestions };
  const cut = listCutPoints(aggregate, points).find(({ first }) => first.gpsDistanceKm === 4);
  assert(cut);
  return { aggregate, points, cut, favourites, rateTables: RATE_TABLES, createId: createTestId };
}

function listParts(scenario?: Scenario) {
  return selectRecords(splitTrip(buildRequest(scenario)).upserts ?? [], 'trip');
}

describe('splitTrip', () => {
  it('divides distance, amount and time at the cut', () => {
    expect(listParts()).toMatchObject([
      { id: 'trip', distanceKm: 4, amountNok: 17.92, endedAt: '2026-05-04T06:04:00.000Z', endAddress: '' },
      { distanceKm: 6, amountNok: 26.88, startedAt: '2026-05-04T06:04:00.000Z', startAddress: '' },
    ]);
  });

  it('turns the visit at the cut into the end and the start', () => {
    expect(listParts({ legs: [{ driveKm: 4 }, { visitMinutes: 30 }, { driveKm: 6 }] })).toMatchObject([
      { endAddress: 'Mellomveien 5, Oslo', endedAt: '2026-05-04T06:04:00.000Z', visits: [] },
      { startAddress: 'Mellomveien 5, Oslo', startedAt: '2026-05-04T06:34:00.000Z', visits: [] },
    ]);
  });

  it('keeps the reportId on both parts', () => {
    expect(listParts({ overrides: { state: 'reported', reportId: 'report' } })).toMatchObject([
      { state: 'complete', reportId: 'report' },
      { state: 'complete', reportId: 'report', splitFromTripId: 'trip' },
    ]);
  });

  it('shares an override in proportion', () => {
    expect(listParts({ overrides: { distanceKm: 15, distanceOverrideReason: 'Tunnel' } })).toMatchObject([
      { gpsDistanceKm: 4, distanceKm: 6, distanceOverrideReason: 'Tunnel' },
      { gpsDistanceKm: 6, distanceKm: 9, distanceOverrideReason: 'Tunnel' },
    ]);
  });

  it('deducts a ferry from the part that took it', () => {
    const suggestions = [buildSuggestion({ kind: 'ferry', ferryKm: 3, passedAt: '2026-05-04T06:05:00.000Z' })];
    expect(listParts({ overrides: { ferryKm: 3, distanceKm: 7 }, suggestions })).toMatchObject([
      { ferryKm: 0, distanceKm: 4 },
      { ferryKm: 3, distanceKm: 3 },
    ]);
  });

  it('shares the duration when the times were moved off the track', () => {
    const overrides = { startedAt: '2026-05-04T06:00:00.000Z', endedAt: '2026-05-04T06:02:30.000Z' };
    expect(listParts({ overrides })).toMatchObject([
      { endedAt: '2026-05-04T06:01:00.000Z' },
      { startedAt: '2026-05-04T06:01:00.000Z' },
    ]);
  });

  it('gives each signal warning to the part that it concerns', () => {
    const parts = listParts({ overrides: { signalWarnings: ['missing_start', 'missing_end'] } });
    expect(parts.map((part) => part.signalWarnings)).toEqual([['missing_start'], ['missing_end']]);
  });

  it('moves only the expenses that were passed after the cut', () => {
    const expenses = [
      buildExpense({ id: 'untimed' }),
      buildExpense({ id: 'before', passedAt: '2026-05-04T06:03:00.000Z' }),
      buildExpense({ id: 'after', passedAt: '2026-05-04T06:05:00.000Z' }),
    ];
    expect(selectRecords(splitTrip(buildRequest({ expenses })).upserts ?? [], 'expense')).toMatchObject([
      { id: 'after' },
    ]);
  });

  it('moves an expense without a time when the driver assigns it', () => {
    const request = { ...buildRequest({ expenses: [buildExpense({ id: 'parking' })] }), movedExpenseIds: ['parking'] };
    expect(selectRecords(splitTrip(request).upserts ?? [], 'expense')).toMatchObject([{ id: 'parking' }]);
  });
});

describe('trimTrip', () => {
  function getTrimmedTrip(scenario?: Scenario) {
    return selectRecords(trimTrip(buildRequest(scenario)).upserts ?? [], 'trip')[0];
  }

  it('ends the trip at the cut', () => {
    expect(getTrimmedTrip()).toMatchObject({
      id: 'trip',
      gpsDistanceKm: 4,
      distanceKm: 4,
      amountNok: 17.92,
      endedAt: '2026-05-04T06:04:00.000Z',
    });
  });

  it('removes the later points from the track', () => {
    expect(trimTrip(buildRequest()).tracks?.[0]?.points).toHaveLength(41);
  });

  it('deletes the tolls after the cut and keeps an expense without a time', () => {
    const expenses = [
      buildExpense({ id: 'parking' }),
      buildExpense({ id: 'toll', passedAt: '2026-05-04T06:05:00.000Z' }),
    ];
    expect(trimTrip(buildRequest({ expenses, suggestions: [buildSuggestion({ id: 'passage' })] })).deletions).toEqual([
      { kind: 'suggestion', id: 'passage' },
      { kind: 'expense', id: 'toll' },
    ]);
  });

  it('replaces the favourite at the removed end by the one at the cut', () => {
    const favourites = [buildFavourite({ id: 'home' }), buildFavourite({ id: 'customer', lat: 59.949 })];
    expect(getTrimmedTrip({ overrides: { favouriteId: 'home' }, favourites })?.favouriteId).toBe('customer');
  });

  it('keeps a favourite that is not at the removed end', () => {
    const favourites = [buildFavourite({ id: 'customer', lat: 61 })];
    expect(getTrimmedTrip({ overrides: { favouriteId: 'customer' }, favourites })?.favouriteId).toBe('customer');
  });
});
