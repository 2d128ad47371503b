import { describe, expect, it } from 'vitest';
import { buildAgreedRate, buildTrip, createTestId, RATE_TABLES } from '../../test/builders';
import { priceTrip } from './price-trip';
import { BUNDLED_RATE } from './rates';

describe('the amount', () => {
  it.each([
    ['10.0 km', { distanceKm: 10 }, 44.8],
    ['10.04 km, which is rounded first', { distanceKm: 10.04 }, 44.8],
    ['12.3 km with two passengers', { distanceKm: 12.3, passengerCount: 2 }, 79.7],
    ['10.0 km, 4.0 with a trailer and 2.5 on forest road', { trailerKm: 4, forestRoadKm: 2.5 }, 51.3],
    ['a private trip', { type: 'private', passengerCount: 1 }, 0],
  ])('of %s', (_description, overrides, expectedNok) => {
    expect(priceTrip(buildTrip(overrides), RATE_TABLES).amountNok).toBe(expectedNok);
  });
});

describe('the rate', () => {
  const agreedRate = buildAgreedRate({ validFrom: '2027-01-01', perKmNok: 5.3 });
  const rateTables = { ...RATE_TABLES, agreedRates: [agreedRate] };

  it('is the agreed rate from midnight in Oslo', () => {
    const trip = buildTrip({ startedAt: '2026-12-31T23:30:00.000Z' });
    expect(priceTrip(trip, rateTables)).toMatchObject({ rateId: agreedRate.id, amountNok: 53 });
  });

  it('is the table rate before the agreed rate is valid', () => {
    expect(priceTrip(buildTrip({ startedAt: '2026-12-31T22:59:00.000Z' }), rateTables).amountNok).toBe(44.8);
  });

  it('is the latest valid row, in any row order', () => {
    const rates = [{ ...BUNDLED_RATE, id: createTestId(), validFrom: '2026-01-01', perKmNok: 5 }, BUNDLED_RATE];
    expect(priceTrip(buildTrip(), { rates, agreedRates: [] }).amountNok).toBe(50);
  });

  it('does not change for a claimed trip', () => {
    const trip = buildTrip({ startedAt: '2027-01-05T08:00:00.000Z', reportId: createTestId() });
    expect(priceTrip(trip, rateTables).amountNok).toBe(44.8);
  });
});
