import { describe, expect, it } from 'vitest';
import { buildExpense, buildTrip, createTestId } from '../../test/builders';
import { buildReportSource } from '../../test/report-builders';
import { computeYearOverview } from './year-overview';

describe('computeYearOverview', () => {
  it('separates work from private distance, and claimed from unclaimed amounts', () => {
    const claimedTrip = buildTrip({ reportId: createTestId() });
    const trips = [claimedTrip, buildTrip(), buildTrip({ type: 'private', distanceKm: 7 })];

    const { months } = computeYearOverview(
      buildReportSource({ trips, expenses: [buildExpense({ tripId: claimedTrip.id })] }),
      2026,
    );

    expect(months[4]).toEqual({ month: '2026-05', workKm: 20, privateKm: 7, claimedNok: 89.8, unclaimedNok: 44.8 });
  });

  it('assigns a trip to its year in Oslo', () => {
    const source = buildReportSource({ trips: [buildTrip({ startedAt: '2025-12-31T23:30:00.000Z' })] });

    expect([2025, 2026].map((year) => computeYearOverview(source, year).workKm)).toEqual([0, 10]);
  });
});
