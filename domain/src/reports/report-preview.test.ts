import { describe, expect, it } from 'vitest';
import { buildExpense, buildProfile, buildSuggestion, buildTrip } from '../../test/builders';
import { buildClaim, buildMayTrips, buildReportSource, deliverReport, previewMay } from '../../test/report-builders';
import { buildVisits } from '../../test/sample-reports';
import type { Expense, Trip } from '../records';
import { describeReportIssue } from './report-messages';
import { canGenerateReport } from './report-preview';

function previewTrip(overrides: Partial<Trip>, expenses: Partial<Expense>[] = []) {
  const trip = buildTrip(overrides);
  return previewMay(
    buildReportSource({
      trips: [trip],
      expenses: expenses.map((expense) => buildExpense({ ...expense, tripId: trip.id })),
    }),
  );
}

describe('previewClaim', () => {
  it('adds expenses to the allowance', () => {
    expect(previewTrip({}, [{ amountNok: 45.5 }]).totals).toEqual({
      tripCount: 1,
      totalKm: 10,
      allowanceNok: 44.8,
      expensesNok: 45.5,
      totalNok: 90.3,
    });
  });

  it('prices the trip itself, whatever amountNok holds', () => {
    expect(previewTrip({ amountNok: 9999, perKmNok: 99 }).totals.totalNok).toBe(44.8);
  });

  it.each([
    ['2026-04-30T21:59:00.000Z', 0],
    ['2026-04-30T22:00:00.000Z', 1],
    ['2026-05-31T21:59:00.000Z', 1],
    ['2026-05-31T22:00:00.000Z', 0],
  ])('selects by the start in Oslo time: %s gives %i lines', (startedAt, expectedCount) => {
    expect(previewTrip({ startedAt }).lines).toHaveLength(expectedCount);
  });

  it('leaves out a private trip and its expenses', () => {
    expect(previewTrip({ type: 'private' }, [{}])).toMatchObject({
      lines: [],
      privateLines: [],
      totals: { totalNok: 0 },
    });
  });

  it('holds only the date and distance of an included private trip', () => {
    const trip = buildTrip({ type: 'private' });

    const preview = previewMay(buildReportSource({ trips: [trip] }), { includePrivate: true });

    expect(preview.privateLines).toEqual([{ tripId: trip.id, date: '2026-05-04', distanceKm: 10 }]);
  });

  it('keeps an excluded trip selectable, without its amount or its blockers', () => {
    const excludedTrip = buildTrip({ endAddress: '' });

    const preview = previewMay(buildReportSource({ trips: [buildTrip(), excludedTrip] }), {
      excludedTripIds: [excludedTrip.id],
    });

    expect(preview).toMatchObject({ claimableLines: [{}, {}], totals: { totalNok: 44.8 }, blockers: [] });
  });

  it('needs a complete work trip', () => {
    expect(canGenerateReport(previewTrip({ state: 'draft' }))).toBe(false);
  });
});

describe('claiming once', () => {
  const source = buildReportSource({ trips: buildMayTrips(2) });
  const claim = buildClaim(source);

  it('skips the trips of a sent report', () => {
    expect(previewMay(deliverReport(source, claim))).toMatchObject({ lines: [], claimedTripCount: 2 });
  });

  it('offers the trips of a report that was generated and never sent', () => {
    expect(previewMay({ ...source, reports: [claim] }).lines).toHaveLength(2);
  });

  it('skips the trips of a queued delivery', () => {
    expect(previewMay({ ...source, reports: [claim], queuedReportIds: [claim.id] }).lines).toEqual([]);
  });

  it('skips a part that was split from a trip of a queued delivery', () => {
    const part = buildTrip({ startedAt: '2026-05-01T06:10:00.000Z', splitFromTripId: claim.tripIds[0] });

    expect(previewMay({ ...source, trips: [part], reports: [claim], queuedReportIds: [claim.id] }).lines).toEqual([]);
  });

  it('skips the trips of a mail that may have gone out', () => {
    expect(previewMay({ ...source, reports: [{ ...claim, isDeliveryUncertain: true }] }).lines).toEqual([]);
  });

  it('offers the trips of an uncertain mail once it is discarded', () => {
    expect(
      previewMay({ ...source, reports: [{ ...claim, isDeliveryUncertain: true, isDiscarded: true }] }).lines,
    ).toHaveLength(2);
  });
});

describe('blockers', () => {
  it.each<[Partial<Trip>, string]>([
    [{ startAddress: '' }, 'A trip on 4 May has an unknown place'],
    [{ visits: buildVisits(1).map((visit) => ({ ...visit, address: '' })) }, 'A trip on 4 May has an unknown place'],
    [{ passengerCount: 2, passengerNames: ['Passasjer En', ' '] }, 'A passenger on 4 May has no name'],
  ])('blocks a trip with %j', (overrides, expectedMessage) => {
    expect(previewTrip(overrides).blockers.map((issue) => describeReportIssue(issue, 'en'))).toEqual([expectedMessage]);
  });

  it('blocks a blank amount, but not 0', () => {
    const { blockers } = previewTrip({}, [{ kind: 'toll', amountNok: null }, { amountNok: 0 }]);

    expect(blockers.map((issue) => describeReportIssue(issue, 'nb'))).toEqual(['Bompenger 4. mai mangler beløp']);
  });

  it('blocks a missing name, address and recipient', () => {
    const source = buildReportSource({ profile: buildProfile({ displayName: '', postalAddress: '' }), recipients: [] });

    expect(previewMay(source).blockers).toEqual([
      { code: 'missing_name' },
      { code: 'missing_address' },
      { code: 'missing_recipient' },
    ]);
  });
});

describe('warnings', () => {
  it.each([
    ['toll', 0],
    ['parking', 0],
    ['ferry', 1],
    ['other', 1],
  ] as const)('gives a %s expense without a receipt %i warnings', (kind, expectedCount) => {
    expect(previewTrip({}, [{ kind }]).warnings).toHaveLength(expectedCount);
  });

  it('counts drafts and older unclaimed trips', () => {
    const source = buildReportSource({
      trips: [buildTrip({ state: 'draft' })],
      olderTrips: { count: 3, earliestDate: '2026-03-09' },
    });

    expect(previewMay(source).warnings.map((issue) => describeReportIssue(issue, 'en'))).toEqual([
      '1 incomplete trip is left out',
      '3 older trips are not reported, the first in March 2026',
    ]);
  });

  it('names a trip with open suggestions once', () => {
    const trip = buildTrip();
    const suggestions = [buildSuggestion({ tripId: trip.id }), buildSuggestion({ tripId: trip.id })];

    expect(previewMay(buildReportSource({ trips: [trip], suggestions })).warnings).toMatchObject([
      { code: 'open_suggestions', tripId: trip.id },
    ]);
  });
});

it.each([
  ['a free ferry', { kind: 'ferry', amountNok: 0 }],
  ['a ferry with a receipt', { kind: 'ferry', receiptUri: 'receipt.jpg' }],
])('does not warn about %s', (_description, expense) => {
  expect(previewTrip({}, [expense]).warnings).toEqual([]);
});

it('does not warn about a dismissed suggestion', () => {
  const trip = buildTrip();
  const suggestions = [buildSuggestion({ tripId: trip.id, status: 'dismissed' })];
  expect(previewMay(buildReportSource({ trips: [trip], suggestions })).warnings).toEqual([]);
});

it('is blocked by a recipient that no longer exists', () => {
  expect(previewMay(buildReportSource(), { recipientId: 'deleted' }).blockers).toEqual([{ code: 'missing_recipient' }]);
});
