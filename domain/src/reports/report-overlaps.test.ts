import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { buildClaim, buildCorrection, buildReportSource, deliverReport, previewMay } from '../../test/report-builders';
import type { Trip } from '../records';
import { previewCorrection } from './report-preview';
import type { ReportSource } from './report-source';
import { findSendRefusal } from './send-refusal';

const trip = buildTrip();
const duplicate = buildTrip({ startedAt: '2026-05-04T06:10:00.000Z' });
const source = buildReportSource({ trips: [trip] });
const claim = buildClaim(source);

function addTrip(baseSource: ReportSource, overrides: Partial<Trip> = {}): ReportSource {
  return { ...baseSource, trips: [...baseSource.trips, { ...duplicate, ...overrides }] };
}

describe('two overlapping trips in one claim', () => {
  it('are both blockers when both are recorded', () => {
    expect(previewMay(addTrip(source)).blockers).toMatchObject([
      { code: 'duplicate_drive', tripId: trip.id },
      { code: 'duplicate_drive', tripId: duplicate.id },
    ]);
  });

  it('are blockers when a split part starts within the last minute of the other', () => {
    const part = buildTrip({ startedAt: '2026-05-04T06:20:10.000Z', splitFromTripId: trip.id });
    const trips = [{ ...trip, endedAt: '2026-05-04T06:20:40.000Z' }, part];

    expect(previewMay({ ...source, trips }).blockers).toHaveLength(2);
  });

  it('are blockers when two devices have merged the same manual trips', () => {
    const mergeFields = { gpsDistanceKm: null, mergedTripIds: ['outbound', 'inbound'] };

    expect(previewMay({ ...source, trips: [buildTrip(mergeFields), buildTrip(mergeFields)] }).blockers).toHaveLength(2);
  });

  it('block nothing once one is excluded', () => {
    expect(previewMay(addTrip(source), { excludedTripIds: [duplicate.id] }).blockers).toEqual([]);
  });

  it.each<Partial<Trip>>([{ gpsDistanceKm: null }, { type: 'private' }])('only warn when one has %j', (overrides) => {
    const { blockers, warnings } = previewMay(addTrip(source, overrides));

    expect(blockers).toEqual([]);
    expect(warnings[0]).toMatchObject({ code: 'overlapping_trip', tripId: trip.id });
  });

  it('block a correction', () => {
    const changedSource = addTrip(deliverReport(source, claim), { reportId: claim.id });

    expect(previewCorrection(changedSource, claim, claim.recipientId).blockers).toMatchObject([
      { code: 'duplicate_drive', tripId: duplicate.id },
    ]);
  });
});

describe('a recorded trip that overlaps a claimed one', () => {
  const changedClaim = { ...claim, status: 'sent' as const, isChangedAfterSending: true };
  const sourceAfterDeletion = { ...source, trips: [], reports: [changedClaim] };

  it.each<[string, ReportSource]>([
    ['is sent', deliverReport(source, claim)],
    ['is queued', { ...source, reports: [claim], queuedReportIds: [claim.id] }],
    ['still states a trip that was deleted', sourceAfterDeletion],
  ])('is a blocker while the claim %s', (_name, claimedSource) => {
    expect(previewMay(addTrip(claimedSource)).blockers).toMatchObject([
      { code: 'drive_already_claimed', tripId: duplicate.id },
    ]);
  });

  it('is claimable once a correction has reversed the other', () => {
    const correction = { ...buildCorrection(sourceAfterDeletion, changedClaim), status: 'sent' as const };

    expect(previewMay(addTrip({ ...sourceAfterDeletion, reports: [changedClaim, correction] })).blockers).toEqual([]);
  });

  it('is not mailed in a report that was generated before the other was sent', () => {
    const secondClaim = buildClaim({ ...source, trips: [duplicate] });

    expect(findSendRefusal(secondClaim, addTrip(deliverReport(source, claim)))).toBe('report_stale');
  });
});
