import { describe, expect, it } from 'vitest';
import { buildSuggestion, buildTrip, RATE_TABLES } from '../../test/builders';
import type { Expense, Suggestion } from '../records';
import {
  acceptSuggestions,
  denyFerryCrossing,
  dismissSuggestion,
  listCertainSuggestions,
  listFareFreeCrossings,
  listOpenSuggestions,
} from './answer-suggestion';

const TOLL = buildSuggestion();
const FERRY = buildSuggestion({ kind: 'ferry', ferryKm: 8 });
const PASSENGERS = buildSuggestion({
  kind: 'passenger',
  passedAt: null,
  passengerNames: ['Passasjer En', 'Passasjer To'],
});

function acceptAndFind(kind: string, suggestion: Suggestion, trip = buildTrip()) {
  const { upserts } = acceptSuggestions({ trip, suggestions: [suggestion] }, [suggestion], RATE_TABLES);
  return upserts?.find((upsert) => upsert.kind === kind)?.record;
}

describe('acceptSuggestions', () => {
  it('creates a ferry expense for a ferry', () => {
    expect(acceptAndFind('expense', FERRY)).toMatchObject({ kind: 'ferry' });
  });

  it('creates no expense for passengers', () => {
    expect(acceptAndFind('expense', PASSENGERS)).toBeUndefined();
  });

  it('creates a toll expense with a blank amount', () => {
    expect(acceptAndFind('expense', TOLL)).toMatchObject({
      kind: 'toll',
      amountNok: null,
      fromSuggestion: true,
      note: 'Ring 1 Nord',
      tollPointId: 't1',
      passedAt: '2026-05-04T06:05:00.000Z',
    });
  });

  it('marks the suggestion as accepted', () => {
    expect(acceptAndFind('suggestion', TOLL)).toEqual({ ...TOLL, status: 'accepted' });
  });

  it('dates the expense on the day to which its trip was moved', () => {
    const expense = acceptAndFind('expense', { ...TOLL, passedAt: '2026-05-01T06:05:00.000Z' });
    expect(expense).toMatchObject({ date: '2026-05-04' });
  });

  it('dates the expense by the passage in Oslo time', () => {
    const trip = buildTrip({ startedAt: '2026-05-04T21:50:00.000Z', endedAt: '2026-05-04T22:30:00.000Z' });
    expect(acceptAndFind('expense', { ...TOLL, passedAt: '2026-05-04T22:10:00.000Z' }, trip)).toMatchObject({
      date: '2026-05-05',
    });
  });

  it("derives the expense's id from the suggestion's", () => {
    const suggestion = { ...TOLL, id: 'f0000001-0000-4000-8000-000000000007' };
    expect(acceptAndFind('expense', suggestion)?.id).toBe('0ffffffe-0000-4000-8000-000000000007');
  });

  it('stores a confirmed amount', () => {
    const { upserts } = acceptSuggestions(
      { trip: buildTrip(), suggestions: [TOLL] },
      [{ id: TOLL.id, amountNok: 0 }],
      RATE_TABLES,
    );
    expect(upserts?.at(-1)).toMatchObject({ kind: 'expense', record: { amountNok: 0 } });
  });

  it('skips a suggestion that is already answered', () => {
    expect(acceptAndFind('expense', { ...TOLL, status: 'accepted' })).toBeUndefined();
  });

  it('adds passengers and reprices the trip', () => {
    expect(acceptAndFind('trip', PASSENGERS)).toMatchObject({ passengerCount: 2, amountNok: 64.8 });
  });

  it('does not add a passenger twice', () => {
    const trip = buildTrip({ passengerCount: 1, passengerNames: ['Passasjer To'] });
    expect(acceptAndFind('trip', PASSENGERS, trip)).toMatchObject({ passengerNames: ['Passasjer To', 'Passasjer En'] });
  });
});

describe('a ferry suggestion', () => {
  it('stays deducted when it is dismissed as free', () => {
    expect(dismissSuggestion(FERRY).upserts).toMatchObject([{ record: { status: 'dismissed', ferryKm: 8 } }]);
  });

  it('is claimed again when the crossing is denied', () => {
    const trip = buildTrip({ gpsDistanceKm: 20, ferryKm: 10, distanceKm: 10 });
    const suggestions = [FERRY, buildSuggestion({ kind: 'ferry', ferryKm: 2 })];
    expect(denyFerryCrossing({ trip, suggestions }, FERRY, RATE_TABLES).upserts).toMatchObject([
      { record: { ferryKm: 2, distanceKm: 18, amountNok: 80.64 } },
      { record: { status: 'dismissed', ferryKm: 0 } },
    ]);
  });

  it('is listed as fare-free once dismissed', () => {
    expect(listFareFreeCrossings({ suggestions: [{ ...FERRY, status: 'dismissed' }], expenses: [] })).toHaveLength(1);
  });

  it('is not listed as fare-free while its expense exists', () => {
    const expenses = [acceptAndFind('expense', FERRY) as Expense];
    expect(listFareFreeCrossings({ suggestions: [{ ...FERRY, status: 'accepted' }], expenses })).toEqual([]);
  });
});

it('lists open suggestions in track order, with passengers last', () => {
  const laterToll = buildSuggestion({ passedAt: '2026-05-04T06:15:00.000Z' });
  const suggestions = [PASSENGERS, laterToll, buildSuggestion({ status: 'dismissed' }), TOLL];
  expect(listOpenSuggestions(suggestions)).toEqual([TOLL, laterToll, PASSENGERS]);
});

it('leaves an uncertain suggestion out of "Accept all"', () => {
  expect(listCertainSuggestions([TOLL, buildSuggestion({ isUncertain: true })])).toEqual([TOLL]);
});
