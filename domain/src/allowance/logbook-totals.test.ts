import { expect, it } from 'vitest';
import { buildExpense, buildTrip } from '../../test/builders';
import { computeLogbookTotals } from './logbook-totals';

it('sums the lines without floating-point error', () => {
  const trips = Array.from({ length: 60 }, () => buildTrip({ distanceKm: 12.3, amountNok: 55.1 }));
  expect(computeLogbookTotals(trips, [])).toMatchObject({ workKm: 738, allowanceNok: 3306 });
});

it('adds the expenses of work trips to the total', () => {
  const trip = buildTrip();
  expect(computeLogbookTotals([trip], [buildExpense({ tripId: trip.id, amountNok: 45.5 })]).totalNok).toBe(90.3);
});

it('omits the distance and expenses of private trips', () => {
  const trip = buildTrip({ type: 'private', amountNok: 0 });
  expect(computeLogbookTotals([trip], [buildExpense({ tripId: trip.id })])).toMatchObject({
    workKm: 0,
    privateKm: 10,
    totalNok: 0,
  });
});
