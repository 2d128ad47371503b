import { describe, expect, it } from 'vitest';
import { buildExpense, buildSuggestion, buildTrip, createTestId } from '../../test/builders';
import { EDITED_AT, pushChanges, PUSHED_AT } from '../../test/push-fixtures';
import { buildClaim, buildReportSource } from '../../test/report-builders';
import { type Report, tagRecords, type Trip } from '../records';

const source = buildReportSource();
const generatedReport = { ...buildClaim(source), updatedAt: EDITED_AT };
const sentReport: Report = { ...generatedReport, status: 'sent', sentAt: '2026-06-01T08:00:00.000Z' };

/** The trip as a device that has been offline since May has it. */
const staleTrip = buildTrip({ rateId: createTestId(), perKmNok: 5, amountNok: 50 });
const reportedTrip: Trip = { ...staleTrip, state: 'reported', reportId: sentReport.id };
const expense = buildExpense({ tripId: reportedTrip.id });

const recipientVersions = tagRecords('recipient', source.recipients);
const versions = [
  ...recipientVersions,
  ...tagRecords('trip', [reportedTrip]),
  ...tagRecords('expense', [expense]),
  ...tagRecords('report', [sentReport]),
];

function pushTrips(...trips: Trip[]) {
  return pushChanges(versions, { upserts: tagRecords('trip', trips) });
}

describe('an edit of a reported trip', () => {
  const offlineEdit = { ...staleTrip, distanceKm: 12, distanceOverrideReason: 'Tunnel', updatedAt: EDITED_AT };

  it('keeps the claim although it was made before the report was sent', () => {
    expect(pushTrips(offlineEdit).trips).toMatchObject([
      { distanceKm: 12, state: 'complete', reportId: sentReport.id },
    ]);
  });

  it('is priced at the stored rate', () => {
    expect(pushTrips({ ...offlineEdit, perKmNok: 9 }).trips).toMatchObject([
      { rateId: staleTrip.rateId, amountNok: 60 },
    ]);
  });

  it('flags the report and changes nothing else in it', () => {
    expect(pushTrips(offlineEdit).reports).toEqual([{ ...sentReport, isChangedAfterSending: true }]);
  });

  it('changes only the stamp if no field differs', () => {
    expect(pushTrips({ ...staleTrip, updatedAt: EDITED_AT }).changes).toEqual([
      { kind: 'trip', record: { ...reportedTrip, updatedAt: EDITED_AT } },
    ]);
  });

  it('does not flag the report for an address that the device has yet to geocode', () => {
    expect(pushTrips({ ...staleTrip, endAddress: '', updatedAt: EDITED_AT }).reports).toEqual([]);
  });

  it('changes nothing if it is superseded', () => {
    expect(pushTrips({ ...offlineEdit, updatedAt: '2026-05-04T06:30:00.000Z' }).changes).toEqual([]);
  });
});

describe('a new part of a split', () => {
  const part = buildTrip({ distanceKm: 6, splitFromTripId: reportedTrip.id });

  it("inherits the origin's claim and rate", () => {
    expect(pushTrips(part).trips).toMatchObject([{ reportId: sentReport.id, amountNok: 30 }]);
  });

  it('inherits through a part that comes later in the same push', () => {
    const { trips } = pushTrips(buildTrip({ splitFromTripId: part.id }), part);
    expect(trips).toMatchObject([{ reportId: sentReport.id }, { reportId: sentReport.id }]);
  });

  it('inherits from an origin that the same push deletes', () => {
    const { trips } = pushChanges(versions, {
      upserts: tagRecords('trip', [part]),
      deletions: [{ kind: 'trip', id: reportedTrip.id }],
    });
    expect(trips).toMatchObject([{ reportId: sentReport.id }]);
  });

  it("keeps the client's claim if the origin no longer exists", () => {
    const { trips } = pushTrips(buildTrip({ splitFromTripId: createTestId(), reportId: sentReport.id }));
    expect(trips).toMatchObject([{ reportId: sentReport.id }]);
  });

  it('stays unclaimed if it was stored before its origin was reported', () => {
    const upserts = tagRecords('trip', [{ ...part, purpose: 'Befaring', updatedAt: EDITED_AT }]);
    expect(pushChanges([...versions, ...tagRecords('trip', [part])], { upserts }).trips).toMatchObject([
      { reportId: null },
    ]);
  });

  it('terminates for a trip that names itself as its origin', () => {
    expect(pushTrips({ ...part, splitFromTripId: part.id }).trips).toMatchObject([{ reportId: null }]);
  });
});

describe('a merged trip', () => {
  it.each([
    ['first', [reportedTrip.id, createTestId()]],
    ['second', [createTestId(), reportedTrip.id]],
  ])('inherits the claim and rate of the %s trip', (_position, mergedTripIds) => {
    const mergedTrip = buildTrip({ distanceKm: 12, mergedTripIds });
    expect(pushTrips(mergedTrip).trips).toMatchObject([{ reportId: sentReport.id, amountNok: 60 }]);
  });
});

describe('the children of a reported trip', () => {
  it('returns the trip to complete, with its stamp, when an expense changes', () => {
    const { trips } = pushChanges(versions, {
      upserts: tagRecords('expense', [{ ...expense, amountNok: 50, updatedAt: EDITED_AT }]),
    });
    expect(trips).toEqual([{ ...reportedTrip, state: 'complete' }]);
  });

  it('flags the report when an expense moves to an unclaimed trip', () => {
    const otherTrip = buildTrip();
    const upserts = [
      ...tagRecords('trip', [otherTrip]),
      ...tagRecords('expense', [{ ...expense, tripId: otherTrip.id, updatedAt: EDITED_AT }]),
    ];
    expect(pushChanges(versions, { upserts }).reports).toMatchObject([{ isChangedAfterSending: true }]);
  });

  it('does not flag the report for an expense that is saved unchanged', () => {
    expect(
      pushChanges(versions, { upserts: tagRecords('expense', [{ ...expense, updatedAt: EDITED_AT }]) }).reports,
    ).toEqual([]);
  });

  it('does not flag the report for a suggestion', () => {
    const upserts = tagRecords('suggestion', [buildSuggestion({ tripId: reportedTrip.id, status: 'dismissed' })]);
    expect(pushChanges(versions, { upserts }).reports).toEqual([]);
  });
});

describe('a report', () => {
  it('cannot be marked as sent by a client', () => {
    expect(pushChanges(recipientVersions, { upserts: tagRecords('report', [sentReport]) }).reports).toEqual([
      generatedReport,
    ]);
  });

  it('cannot be deleted before it is sent', () => {
    const { results } = pushChanges(tagRecords('report', [generatedReport]), {
      deletions: [{ kind: 'report', id: generatedReport.id }],
    });
    expect(results).toMatchObject([{ status: 'rejected', code: 'invalid_record' }]);
  });

  it.each([
    { upserts: tagRecords('report', [{ ...generatedReport, isDiscarded: true, updatedAt: PUSHED_AT }]) },
    { deletions: [{ kind: 'report' as const, id: sentReport.id }] },
  ])('is immutable once sent (%#)', (changeSet) => {
    expect(pushChanges(versions, changeSet)).toMatchObject({
      results: [{ status: 'superseded', current: { record: sentReport } }],
      changes: [],
    });
  });
});
