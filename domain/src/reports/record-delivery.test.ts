import { describe, expect, it } from 'vitest';
import { buildRecipient, buildTrip, createTestId } from '../../test/builders';
import {
  buildClaim,
  buildCorrection,
  buildMayTrips,
  buildReportSource,
  deliverReport,
  editTrip,
  SIGNED_AT,
} from '../../test/report-builders';
import { generateCopy } from './generate-report';
import { recordDelivery } from './record-delivery';

const source = buildReportSource();
const claim = buildClaim(source);

describe('recordDelivery', () => {
  it('marks a claim as sent and its trips as reported', () => {
    expect(recordDelivery(claim, source, SIGNED_AT)).toMatchObject({
      sentReport: { status: 'sent', sentAt: SIGNED_AT, isChangedAfterSending: false },
      trips: [{ state: 'reported', reportId: claim.id }],
    });
  });

  it('flags a claim whose trip has changed, and still claims the trip', () => {
    expect(recordDelivery(claim, editTrip(source, 0, { purpose: 'Befaring' }), SIGNED_AT)).toMatchObject({
      sentReport: { status: 'sent', isChangedAfterSending: true },
      trips: [{ state: 'complete', reportId: claim.id }],
    });
  });

  it.each([
    ['claims a part that was split off after Generate', '2026-05-04T06:10:00.000Z', 2],
    ['does not claim an excluded part that was split off before Generate', '2026-05-04T06:20:00.000Z', 1],
  ])('%s', (_name, startedAt, expectedCount) => {
    const trips = [...source.trips, buildTrip({ startedAt, splitFromTripId: claim.tripIds[0] })];

    expect(recordDelivery(claim, { ...source, trips }, SIGNED_AT).trips).toHaveLength(expectedCount);
  });

  it('claims a trip that a listed one was merged into after Generate', () => {
    const trip = buildTrip({
      startedAt: '2026-05-04T05:00:00.000Z',
      mergedTripIds: [createTestId(), ...claim.tripIds],
    });

    expect(recordDelivery(claim, { ...source, trips: [trip] }, SIGNED_AT).trips).toMatchObject([
      { reportId: claim.id },
    ]);
  });

  it('leaves a trip with the report that claimed it first, and flags the second', () => {
    expect(recordDelivery(claim, deliverReport(source, buildClaim(source)), SIGNED_AT)).toMatchObject({
      sentReport: { isChangedAfterSending: true },
      trips: [],
    });
  });

  it('restores a report that another device discarded', () => {
    expect(recordDelivery({ ...claim, isDiscarded: true }, source, SIGNED_AT).sentReport.isDiscarded).toBe(false);
  });

  it('claims nothing for a copy', () => {
    expect(recordDelivery(generateCopy(claim, buildRecipient(), createTestId()), source, SIGNED_AT).trips).toEqual([]);
  });
});

describe('recordDelivery for a correction', () => {
  const editedSource = deliverReport(editTrip(source, 0, { purpose: 'Befaring' }), claim);
  const correction = buildCorrection(editedSource, claim);

  it('clears the flag and returns the trip to reported', () => {
    expect(recordDelivery(correction, editedSource, SIGNED_AT)).toMatchObject({
      correctedClaim: { isChangedAfterSending: false },
      trips: [{ state: 'reported', reportId: claim.id }],
    });
  });

  it('keeps the flag when the trip has changed again', () => {
    expect(
      recordDelivery(correction, editTrip(editedSource, 0, { purpose: 'Kurs' }), SIGNED_AT).correctedClaim
        ?.isChangedAfterSending,
    ).toBe(true);
  });
});

describe('with two sent claims whose trips have both grown', () => {
  const unsentSource = buildReportSource({ trips: buildMayTrips(2) });
  const firstClaim = buildClaim(unsentSource, { excludedTripIds: [unsentSource.trips[1].id] });
  const secondClaim = buildClaim(unsentSource, { excludedTripIds: [unsentSource.trips[0].id] });
  const sentSource = deliverReport(deliverReport(unsentSource, firstClaim), secondClaim);
  const editedSource = editTrip(editTrip(sentSource, 0, { distanceKm: 11 }), 1, { distanceKm: 12 });
  const correctedSource = deliverReport(editedSource, buildCorrection(editedSource, secondClaim));

  it("a correction marks only its own claim's trip as reported", () => {
    expect(correctedSource.trips.map(({ state }) => state)).toEqual(['complete', 'reported']);
  });

  it("a correction ignores the other claim's trips and corrections", () => {
    expect(buildCorrection(correctedSource, firstClaim).totalNok).toBe(4.48);
  });

  it('a correction ignores an earlier one that was never sent', () => {
    const reports = [...editedSource.reports, buildCorrection(editedSource, secondClaim)];
    expect(buildCorrection({ ...editedSource, reports }, secondClaim).totalNok).toBe(8.96);
  });

  it('a second correction clears the flag of its claim', () => {
    const twiceEditedSource = editTrip(correctedSource, 1, { distanceKm: 15 });
    const writes = recordDelivery(buildCorrection(twiceEditedSource, secondClaim), twiceEditedSource, SIGNED_AT);
    expect(writes.correctedClaim).toMatchObject({ id: secondClaim.id, isChangedAfterSending: false });
  });
});
