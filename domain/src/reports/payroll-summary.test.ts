import { describe, expect, it } from 'vitest';
import { buildAgreedRate, buildTrip, RATE_TABLES } from '../../test/builders';
import { buildMayTrips, buildReportSource, previewMay } from '../../test/report-builders';
import type { AgreedRate, Trip } from '../records';
import { buildPayrollSummary } from './payroll-summary';

function summariseTrips(trips: Trip[], agreedRates: AgreedRate[] = []) {
  const preview = previewMay(buildReportSource({ trips, rateTables: { ...RATE_TABLES, agreedRates } }));
  const rows = buildPayrollSummary(preview).map(({ kind, treatment, amountNok }) => [kind, treatment, amountNok]);
  return { rows, totalNok: preview.totals.totalNok };
}

describe('buildPayrollSummary', () => {
  it('splits 100 km with one passenger into tax-free and taxable', () => {
    expect(summariseTrips([buildTrip({ distanceKm: 100, passengerCount: 1 })])).toEqual({
      rows: [
        ['distance', 'taxFree', 350],
        ['distance', 'taxable', 98],
        ['passenger', 'taxFree', 100],
      ],
      totalNok: 548,
    });
  });

  it('has no taxable row at an agreed rate of 3.00', () => {
    expect(summariseTrips([buildTrip({ distanceKm: 100 })], [buildAgreedRate({ perKmNok: 3 })]).rows).toEqual([
      ['distance', 'taxFree', 300],
    ]);
  });

  it('taxes the part of a passenger rate above 1.00', () => {
    const { rows } = summariseTrips([buildTrip({ passengerCount: 1 })], [buildAgreedRate({ passengerPerKmNok: 1.5 })]);

    expect(rows).toContainEqual(['passenger', 'taxable', 5]);
  });

  it('adds a rounding row for sixty trips of 12.3 km', () => {
    expect(summariseTrips(buildMayTrips(60, { distanceKm: 12.3 }))).toEqual({
      rows: [
        ['distance', 'taxFree', 2583],
        ['distance', 'taxable', 723.24],
        ['rounding', 'taxable', -0.24],
      ],
      totalNok: 3306,
    });
  });

  it('has a row for each rate when the rate changes within the period', () => {
    expect(summariseTrips(buildMayTrips(2), [buildAgreedRate({ validFrom: '2026-05-10' })]).rows).toEqual([
      ['distance', 'taxFree', 70],
      ['distance', 'taxable', 9.8],
      ['distance', 'taxable', 18],
    ]);
  });

  it('lists the trailer and forest road supplements as tax-free', () => {
    expect(summariseTrips([buildTrip({ trailerKm: 10, forestRoadKm: 2.5 })]).rows.slice(2)).toEqual([
      ['trailer', 'taxFree', 10],
      ['forestRoad', 'taxFree', 2.5],
    ]);
  });
});

it('has a tax-free rounding row when nothing is taxable', () => {
  const { rows } = summariseTrips(buildMayTrips(10, { distanceKm: 12.3 }), [buildAgreedRate({ perKmNok: 3.48 })]);
  expect(rows.at(-1)).toEqual(['rounding', 'taxFree', -0.04]);
});
