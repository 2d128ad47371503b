import { describe, expect, it } from 'vitest';
import { buildExpense, buildSuggestion, buildTrip, createTestId } from '../../test/builders';
import { buildQuay, buildStation } from '../../test/route-builder';
import { fromOsloDateTime } from '../format';
import type { Expense, Suggestion } from '../records';
import { listPriceHints } from './price-hints';

const PRICES = { priceNok: 38, rushPriceNok: 47, rushHours: [{ from: '06:30', to: '08:59' }], hourRuleMinutes: 60 };
const TOLL_POINTS = [
  buildStation({ northM: 0 }, { ...PRICES, id: 't1', hourRuleGroup: 'ring' }),
  buildStation({ northM: 1000 }, { ...PRICES, id: 't2', hourRuleGroup: 'ring' }),
  buildStation({ northM: 2000 }, { ...PRICES, id: 't3', hourRuleGroup: 'border' }),
  buildQuay('quay', { northM: 3000 }),
];
const TRIP = buildTrip();
const EARLIER_TRIP = buildTrip();
const OTHER_VEHICLE_TRIP = buildTrip({ vehicleId: createTestId() });
const LIST_PRICE = { kind: 'list_price', amountNok: 38 };
const HOUR_RULE = { kind: 'hour_rule', amountNok: 0 };

function buildPassage(time: string, date = '2026-05-06') {
  return { tripId: EARLIER_TRIP.id, tollPointId: 't1', passedAt: fromOsloDateTime({ date, time }) };
}

function listHints(
  time: string,
  expenses: Partial<Expense>[],
  { suggestions = [] as Suggestion[], tollPointId = 't1' } = {},
) {
  const history = {
    trips: [TRIP, EARLIER_TRIP, OTHER_VEHICLE_TRIP],
    expenses: expenses.map(buildExpense),
    suggestions,
  };
  return listPriceHints({ ...buildPassage(time), tripId: TRIP.id, tollPointId }, history, TOLL_POINTS);
}

describe('the price', () => {
  it('is the list price without an earlier payment', () => {
    expect(listHints('12:00', [])).toEqual([LIST_PRICE]);
  });

  it("is the suggestion's estimate for a station that no longer exists", () => {
    const suggestions = [buildSuggestion({ ...buildPassage('12:00'), tollPointId: 'removed', estimatedNok: 25 })];
    expect(listHints('12:00', [], { suggestions, tollPointId: 'removed' })).toEqual([
      { kind: 'list_price', amountNok: 25 },
    ]);
  });

  it('is the latest payment in the same price band', () => {
    const expenses = [
      { ...buildPassage('12:00', '2026-05-04'), amountNok: 30.4 },
      { ...buildPassage('12:00', '2026-04-28'), amountNok: 28 },
      { ...buildPassage('08:00', '2026-05-05'), amountNok: 37.6 },
    ];
    expect(listHints('12:00', expenses)).toEqual([{ kind: 'last_paid', amountNok: 30.4 }]);
  });

  it.each([null, 0])('ignores an earlier amount of %s at a station with an hour rule', (amountNok) => {
    expect(listHints('12:00', [{ ...buildPassage('12:00', '2026-05-04'), amountNok }])).toEqual([LIST_PRICE]);
  });

  it('is 0 for a ferry that was free last time', () => {
    const expenses = [{ ...buildPassage('09:00'), tollPointId: 'quay', amountNok: 0 }];
    expect(listHints('12:00', expenses, { tollPointId: 'quay' })).toEqual([{ kind: 'last_paid', amountNok: 0 }]);
  });

  it('is absent for an expense without a toll point', () => {
    expect(listPriceHints(buildExpense(), { trips: [], expenses: [], suggestions: [] }, TOLL_POINTS)).toEqual([]);
  });
});

describe('the hour rule', () => {
  it('offers 0 after a passage of the same group on another trip', () => {
    expect(listHints('12:59', [{ ...buildPassage('12:00'), tollPointId: 't2' }])).toEqual([HOUR_RULE, LIST_PRICE]);
  });

  it('ends after hourRuleMinutes', () => {
    expect(listHints('13:00', [buildPassage('12:00')])).not.toContainEqual(HOUR_RULE);
  });

  it('is not extended by a free passage', () => {
    expect(listHints('13:20', [buildPassage('12:00'), buildPassage('12:40')])).not.toContainEqual(HOUR_RULE);
  });

  it('ignores another group', () => {
    expect(listHints('12:30', [{ ...buildPassage('12:00'), tollPointId: 't3' }])).toEqual([LIST_PRICE]);
  });

  it('ignores another vehicle', () => {
    expect(listHints('12:30', [{ ...buildPassage('12:00'), tripId: OTHER_VEHICLE_TRIP.id }])).toEqual([LIST_PRICE]);
  });

  it('counts an unanswered suggestion as a passage', () => {
    expect(listHints('12:30', [], { suggestions: [buildSuggestion(buildPassage('12:00'))] })).toContainEqual(HOUR_RULE);
  });

  it('does not count a dismissed suggestion', () => {
    const suggestions = [buildSuggestion({ ...buildPassage('12:00'), status: 'dismissed' })];
    expect(listHints('12:30', [], { suggestions })).toEqual([LIST_PRICE]);
  });
});

it('does not apply the hour rule for a later passage', () => {
  expect(listHints('12:00', [{ ...buildPassage('12:30'), tollPointId: 't2' }])).toEqual([LIST_PRICE]);
});

it("does not apply the hour rule for another vehicle's open suggestion", () => {
  const suggestions = [buildSuggestion({ ...buildPassage('11:30'), tripId: OTHER_VEHICLE_TRIP.id })];
  expect(listHints('12:00', [], { suggestions })).toEqual([LIST_PRICE]);
});
