import * as fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { buildExpense, buildSuggestion, createTestId, RATE_TABLES } from '../../test/builders';
import { buildRecordedTrip, type Leg } from '../../test/recorded-trip';
import { priceTrip, roundKm, sumKm, sumNok } from '../allowance';
import { toInstant } from '../format';
import { type ChangeSet, type TrackPoint, type TripAggregate, UNSAVED } from '../records';
import { selectRecords } from '../sync';
import { isDistanceOverridden, validateTrip } from '../validation';
import { listCutPoints } from './cut-points';
import { findMergeBlocker } from './merge-blockers';
import { mergeTrips } from './merge-trips';
import { splitTrip } from './split-trip';
import { clearUnusedOverrideReason, setFerryKm, sumFerryKm } from './trip-distance';

type StoredTrip = TripAggregate & { points: TrackPoint[] };

const DISTANCE_FIELDS = ['distanceKm', 'gpsDistanceKm', 'estimatedKm', 'ferryKm', 'trailerKm', 'forestRoadKm'] as const;

const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const legKm = fc.integer({ min: 20, max: 500 }).map((decametres) => decametres / 100);
const stretch = fc.oneof(
  legKm.map((driveKm): Leg[] => [{ driveKm }]),
  legKm.map((gapKm): Leg[] => [{ gapKm }]),
  fc
    .tuple(fc.integer({ min: 5, max: 90 }), legKm)
    .map(([visitMinutes, driveKm]): Leg[] => [{ visitMinutes }, { driveKm }]),
);

function pickItem<Item>(items: Item[], position: number): Item {
  const item = items[Math.round(position * (items.length - 1))];
  assert(item !== undefined);
  return item;
}

/** A trip with gaps, visits, a ferry, an override, supplement km and expenses, each present or not. */
const storedTrip = fc
  .record({
    stretchesBeforeFerry: fc.array(stretch, { maxLength: 3 }),
    ferryKm: fc.oneof(fc.constant(0), legKm.map(roundKm)),
    stretchesAfterFerry: fc.array(stretch, { minLength: 1, maxLength: 3 }),
    overrideKm: fc.option(
      fc.integer({ min: 10, max: 20_000 }).map((hectometres) => hectometres / 10),
      { freq: 2 },
    ),
    trailerFraction: fraction,
    forestRoadFraction: fraction,
    expenses: fc.array(fc.record({ amountOre: fc.nat(100_000), position: fc.option(fraction) }), { maxLength: 5 }),
  })
  .map((input): StoredTrip => {
    const legsBeforeFerry = [{ driveKm: 1 }, ...input.stretchesBeforeFerry.flat()];
    const recorded = buildRecordedTrip([
      ...legsBeforeFerry,
      { driveKm: input.ferryKm },
      ...input.stretchesAfterFerry.flat(),
    ]);
    const deductedTrip = setFerryKm(recorded.trip, input.ferryKm);
    const distanceKm = input.overrideKm ?? deductedTrip.distanceKm;
    const trip = clearUnusedOverrideReason({
      ...deductedTrip,
      distanceKm,
      distanceOverrideReason: 'Tunnel',
      trailerKm: roundKm(distanceKm * input.trailerFraction),
      forestRoadKm: roundKm(distanceKm * input.forestRoadFraction),
    });
    const boardedAt = buildRecordedTrip(legsBeforeFerry).trip.endedAt;
    return {
      trip: priceTrip(trip, RATE_TABLES),
      points: recorded.points,
      suggestions: [
        buildSuggestion({
          tripId: trip.id,
          kind: 'ferry',
          status: 'dismissed',
          ferryKm: input.ferryKm,
          passedAt: boardedAt,
        }),
      ],
      expenses: input.expenses.map(({ amountOre, position }) => {
        const passedAt = position === null ? null : toInstant(pickItem(recorded.points, position).timestampMs);
        return buildExpense({ tripId: trip.id, amountNok: amountOre / 100, passedAt });
      }),
    };
  });

function upsertById<Item extends { id: string }>(items: Item[], upserts: Item[] = []): Item[] {
  return [...new Map([...items, ...upserts].map((item) => [item.id, item])).values()].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
}

/** Returns the trips that `changeSet` writes, as a store would read them back. */
function applyChangeSet(before: StoredTrip[], { upserts = [], tracks = [] }: ChangeSet): StoredTrip[] {
  const expenses = upsertById(
    before.flatMap((stored) => stored.expenses),
    selectRecords(upserts, 'expense'),
  );
  const suggestions = upsertById(
    before.flatMap((stored) => stored.suggestions),
    selectRecords(upserts, 'suggestion'),
  );
  return selectRecords(upserts, 'trip').map((trip) => ({
    trip,
    expenses: expenses.filter((expense) => expense.tripId === trip.id),
    suggestions: suggestions.filter((suggestion) => suggestion.tripId === trip.id),
    points: tracks.find((track) => track.trackVersion === trip.trackVersion)?.points ?? [],
  }));
}

function assertForEverySplit(check: (original: StoredTrip, first: StoredTrip, second: StoredTrip) => void) {
  const property = fc.property(storedTrip, fraction, (original, cutPosition) => {
    const { points } = original;
    const cut = pickItem(listCutPoints(original, points), cutPosition);
    const changeSet = splitTrip({
      aggregate: original,
      points,
      cut,
      favourites: [],
      rateTables: RATE_TABLES,
      createId: createTestId,
    });
    const [first, second] = applyChangeSet([original], changeSet);
    assert(first && second);
    check(original, first, second);
  });
  fc.assert(property, { seed: 448, numRuns: 200 });
}

describe('every split', () => {
  it.each(DISTANCE_FIELDS)('conserves %s', (field) => {
    assertForEverySplit((original, first, second) => {
      expect(sumKm([first.trip[field] ?? NaN, second.trip[field] ?? NaN])).toBe(original.trip[field]);
    });
  });

  it('conserves the allowance to within 1 øre of rounding', () => {
    assertForEverySplit((original, first, second) => {
      expect(
        Math.abs(sumNok([first.trip.amountNok, second.trip.amountNok, -original.trip.amountNok])),
      ).toBeLessThanOrEqual(0.01);
    });
  });

  it('gives each expense to exactly one part', () => {
    assertForEverySplit((original, first, second) => {
      const expenses = [...first.expenses, ...second.expenses].map((expense) => ({
        ...expense,
        tripId: original.trip.id,
      }));
      expect(expenses).toHaveLength(original.expenses.length);
      expect(expenses).toEqual(expect.arrayContaining(original.expenses));
    });
  });

  it('deducts from each part the ferry km of its own suggestions', () => {
    assertForEverySplit((_original, first, second) => {
      expect([first.trip.ferryKm, second.trip.ferryKm]).toEqual([
        sumFerryKm(first.suggestions),
        sumFerryKm(second.suggestions),
      ]);
    });
  });

  it('creates no override from a measured distance', () => {
    assertForEverySplit((original, first, second) => {
      expect([first.trip, second.trip].some(isDistanceOverridden)).toBe(isDistanceOverridden(original.trip));
    });
  });

  it('gives two valid trips', () => {
    assertForEverySplit((_original, first, second) => {
      expect([first.trip, second.trip].flatMap(validateTrip)).toEqual([]);
    });
  });

  it('is undone by a merge, with track, visits, suggestions and expenses', () => {
    assertForEverySplit((original, first, second) => {
      expect(findMergeBlocker(first.trip, second.trip)).toBeNull();
      const changeSet = mergeTrips({
        tripId: original.trip.id,
        first,
        second,
        rateTables: RATE_TABLES,
        createId: () => original.trip.trackVersion ?? '',
      });
      const trip = { ...original.trip, updatedAt: UNSAVED, mergedTripIds: [first.trip.id, second.trip.id] };
      expect(applyChangeSet([first, second], changeSet)).toEqual([
        { ...original, trip, expenses: upsertById(original.expenses) },
      ]);
    });
  });
});
