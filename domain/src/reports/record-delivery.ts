import { priceTrip } from '../allowance';
import { type Instant, type Report, type TaggedRecord, tagRecords, type Trip } from '../records';
import { computeLineChanges } from './line-changes';
import { buildReportLines } from './report-lines';
import { listClaimedWorkTrips } from './report-preview';
import type { ReportSource } from './report-source';
import { findCoveredTrips, listDeliveredCorrections } from './report-state';
import { listTripIds } from './report-totals';

/** The records whose server-owned fields a delivery changes. */
interface DeliveryWrites {
  sentReport: Report;
  /** The claim with its new flag, when `sentReport` is a correction. */
  correctedClaim: Report | null;
  trips: Trip[];
}

/** Returns the ids of the trips in which `trips` differ from what `sentReports` state. */
function findChangedTripIds(claim: Report, sentReports: Report[], trips: Trip[], source: ReportSource): Set<string> {
  const currentLines = buildReportLines(listClaimedWorkTrips(claim, trips), source);
  return new Set(listTripIds(computeLineChanges(currentLines, sentReports)));
}

function markAsReported(trips: Trip[], changedTripIds: Set<string>): Trip[] {
  return trips.map((trip) =>
    trip.state === 'draft' || changedTripIds.has(trip.id) ? trip : { ...trip, state: 'reported' },
  );
}

/** A trip that another report holds stays with it. The flag on `claim` then leads to a correction that pays it back. */
function recordClaim(claim: Report, source: ReportSource): DeliveryWrites {
  const trips = findCoveredTrips(claim, source.trips)
    .filter((trip) => trip.reportId === null)
    .map((trip) => ({ ...priceTrip(trip, source.rateTables), reportId: claim.id }));
  const changedTripIds = findChangedTripIds(claim, [claim], trips, source);
  return {
    sentReport: { ...claim, isChangedAfterSending: changedTripIds.size > 0 },
    correctedClaim: null,
    trips: markAsReported(trips, changedTripIds),
  };
}

function recordCorrection(correction: Report, claim: Report, source: ReportSource): DeliveryWrites {
  const earlierCorrections = listDeliveredCorrections(claim, source).filter(({ status }) => status === 'sent');
  const changedTripIds = findChangedTripIds(claim, [claim, ...earlierCorrections, correction], source.trips, source);
  const editedTrips = source.trips.filter((trip) => trip.reportId === claim.id && trip.state !== 'reported');
  return {
    sentReport: correction,
    correctedClaim: { ...claim, isChangedAfterSending: changedTripIds.size > 0 },
    trips: markAsReported(editedTrips, changedTripIds),
  };
}

/** Records that the recipient has the unsent `report`. It never refuses: a report that no longer matches is flagged. */
export function recordDelivery(report: Report, source: ReportSource, sentAt: Instant): DeliveryWrites {
  const sentReport: Report = { ...report, status: 'sent', sentAt, isDiscarded: false, isDeliveryUncertain: false };
  if (report.kind === 'claim') return recordClaim(sentReport, source);
  const original = source.reports.find(({ id }) => id === report.originalReportId);
  if (report.kind === 'correction' && original) return recordCorrection(sentReport, original, source);
  return { sentReport, correctedClaim: null, trips: [] };
}

export function tagDeliveryWrites({ sentReport, correctedClaim, trips }: DeliveryWrites): TaggedRecord[] {
  return [
    ...tagRecords('trip', trips),
    ...tagRecords('report', correctedClaim ? [correctedClaim, sentReport] : [sentReport]),
  ];
}
