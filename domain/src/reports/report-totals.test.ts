import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAgreedRate, buildExpense, RATE_TABLES } from '../../test/builders';
import {
  buildClaim,
  buildCorrection,
  buildMayTrips,
  buildReportSource,
  deliverReport,
  editTrip,
  previewMay,
} from '../../test/report-builders';
import { EXPENSE_KINDS, type Report } from '../records';
import { buildCsvRows } from './document/report-csv';
import { renderReportHtml } from './html/report-html';
import { buildPayrollSummary } from './payroll-summary';
import { previewCorrection } from './report-preview';

const PROPERTY_OPTIONS = { seed: 20260501, numRuns: 150 };

function createDecimalArbitrary(maxValue: number, scale: number) {
  return fc.integer({ min: 1, max: maxValue * scale }).map((value) => value / scale);
}

const tripArbitrary = fc.record({
  distanceKm: createDecimalArbitrary(2000, 10),
  passengerCount: fc.nat(8),
  expenses: fc.array(
    fc.record({ kind: fc.constantFrom(...EXPENSE_KINDS), amountNok: createDecimalArbitrary(5000, 100) }),
    { maxLength: 3 },
  ),
});

const rateArbitrary = fc.record({
  perKmNok: createDecimalArbitrary(9, 100),
  passengerPerKmNok: createDecimalArbitrary(2, 100),
});

const sourceArbitrary = fc
  .tuple(fc.array(tripArbitrary, { minLength: 2, maxLength: 30 }), rateArbitrary)
  .map(([samples, rate]) => {
    const trips = buildMayTrips(samples.length, { passengerNames: Array(8).fill('Passasjer') }).map((trip, index) => ({
      ...trip,
      ...samples[index],
    }));
    return buildReportSource({
      trips,
      expenses: trips.flatMap(({ id, expenses = [] }) =>
        expenses.map((expense) => buildExpense({ ...expense, tripId: id })),
      ),
      rateTables: { ...RATE_TABLES, agreedRates: [buildAgreedRate({ ...rate, validFrom: '2026-05-15' })] },
    });
  });

function parseOre(text = '') {
  return parseInt(text.replace(/[\s,]/g, ''), 10);
}

function sumIntegers(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** Reads every total that the files state, and sums every column of amounts that should give it. */
function readTotalsOre(report: Report) {
  const html = renderReportHtml(report, new Map());
  const [titles = [], ...rows] = buildCsvRows(report);
  const csvAmountsOre = rows.map((row) => parseOre(row[titles.indexOf('Beløp (kr)')]));
  const printedLineTotals = html
    .split('<div class="row ')
    .filter((row) => /^(line|reversed).*Fra: /.test(row))
    .map((row) => /"strong">(-?[\d\s]+,\d\d)</.exec(row)?.[1]);
  return [
    parseOre(/il (?:utbetaling|trekk)<\/p><p class="figure">kr([^<]+)/.exec(html)?.[1]),
    sumIntegers(printedLineTotals.map((text) => parseOre(text))),
    sumIntegers(buildPayrollSummary(report.snapshot).map((row) => Math.round(row.amountNok * 100))),
    csvAmountsOre.at(-1),
    sumIntegers(csvAmountsOre.slice(0, -1)),
  ];
}

describe('the totals of the preview, the printed document and the CSV', () => {
  it('agree to the øre in a claim', () => {
    const property = fc.property(sourceArbitrary, (source) => {
      const previewOre = Math.round(previewMay(source).totals.totalNok * 100);

      expect(readTotalsOre(buildClaim(source))).toEqual(Array(5).fill(previewOre));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('agree to the øre in a correction', () => {
    const property = fc.property(sourceArbitrary, createDecimalArbitrary(2000, 10), (source, distanceKm) => {
      const claim = buildClaim(source);
      const sentSource = deliverReport(source, claim);
      const editedSource = editTrip({ ...sentSource, trips: sentSource.trips.slice(1) }, 0, { distanceKm });
      const previewOre = Math.round(previewCorrection(editedSource, claim, claim.recipientId).totals.totalNok * 100);

      expect(readTotalsOre(buildCorrection(editedSource, claim))).toEqual(Array(5).fill(previewOre));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
}, 60_000);
