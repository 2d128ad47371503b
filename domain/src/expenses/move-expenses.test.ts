import { describe, expect, it } from 'vitest';
import { buildExpense, buildTrip } from '../../test/builders';
import { moveExpenseDates } from './move-expenses';

function buildTripBetween(start: string, end: string) {
  return buildTrip({ startedAt: `2026-${start}:00.000Z`, endedAt: `2026-${end}:00.000Z` });
}

const dayTrip = buildTripBetween('05-04T06:00', '05-04T07:00');
const overnightTrip = buildTripBetween('05-04T20:00', '05-05T02:00');

describe('moveExpenseDates', () => {
  it('moves an expense to the new date of its trip', () => {
    const editedTrip = buildTripBetween('04-28T18:00', '04-28T19:00');
    const expenses = moveExpenseDates([buildExpense({ date: '2026-05-04' })], dayTrip, editedTrip);
    expect(expenses).toMatchObject([{ date: '2026-04-28' }]);
  });

  it.each([
    ['by a week', '05-11T20:00', '05-12T02:00', '2026-05-12'],
    ['by a day', '05-05T20:00', '05-06T02:00', '2026-05-06'],
    ['into one day', '05-11T10:00', '05-11T16:00', '2026-05-11'],
  ])('keeps an expense on the last day of an overnight trip that moves %s', (_, start, end, expectedDate) => {
    const editedTrip = buildTripBetween(start, end);
    const expenses = moveExpenseDates([buildExpense({ date: '2026-05-05' })], overnightTrip, editedTrip);
    expect(expenses).toMatchObject([{ date: expectedDate }]);
  });

  it('keeps a date outside the stored trip', () => {
    const editedTrip = buildTripBetween('05-06T06:00', '05-06T07:00');
    expect(moveExpenseDates([buildExpense({ date: '2026-05-01' })], dayTrip, editedTrip)).toEqual([]);
  });

  it('keeps the date when only the start moves to the day before', () => {
    const editedTrip = buildTripBetween('05-03T21:00', '05-04T07:00');
    expect(moveExpenseDates([buildExpense({ date: '2026-05-04' })], dayTrip, editedTrip)).toEqual([]);
  });
});
