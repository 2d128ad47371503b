import { getPeriodBounds } from '../format';
import type { Period, PrivateReportLine, Report, ReportLine, Trip } from '../records';
import { computeLineChanges } from './line-changes';
import {
  listBlockers,
  listDuplicateBlockers,
  listOmissionWarnings,
  listTripWarnings,
  type ReportIssue,
} from './report-issues';
import { buildPrivateLines, buildReportLines } from './report-lines';
import type { ReportSource } from './report-source';
import { findClaimedTripIds, getReportPeriod, listDeliveredCorrections } from './report-state';
import { computeReportTotals, type LineChanges, listTripIds, type ReportTotals } from './report-totals';

export interface ClaimOptions {
  period: Period;
  recipientId: string | null;
  includePrivate: boolean;
  excludedTripIds: string[];
}

export interface ReportPreview extends LineChanges {
  period: Period;
  recipientId: string | null;
  /** Null in the preview of a claim. */
  correctedClaim: Report | null;
  privateLines: PrivateReportLine[];
  totals: ReportTotals;
  blockers: ReportIssue[];
  warnings: ReportIssue[];
}

export interface ClaimPreview extends ReportPreview {
  /** `lines`, and the lines of `excludedTripIds`. */
  claimableLines: ReportLine[];
  /** The number of the period's work trips that other reports hold. */
  claimedTripCount: number;
}

export function canGenerateReport(preview: ReportPreview): boolean {
  return preview.totals.tripCount > 0 && preview.blockers.length === 0;
}

export function previewClaim(source: ReportSource, options: ClaimOptions): ClaimPreview {
  const { period, recipientId } = options;
  const { start, end } = getPeriodBounds(period);
  const claimedTripIds = findClaimedTripIds(source);
  const excludedTripIds = new Set(options.excludedTripIds);

  const periodTrips = source.trips.filter((trip) => start <= trip.startedAt && trip.startedAt < end);
  const workTrips = periodTrips.filter((trip) => trip.type === 'work');
  const unclaimedTrips = workTrips.filter((trip) => !claimedTripIds.has(trip.id));
  const drafts = unclaimedTrips.filter((trip) => trip.state === 'draft');
  const claimableTrips = unclaimedTrips.filter((trip) => trip.state === 'complete');
  const includedTrips = claimableTrips.filter((trip) => !excludedTripIds.has(trip.id));

  const claimableLines = buildReportLines(claimableTrips, source);
  const changes = { lines: claimableLines.filter((line) => !excludedTripIds.has(line.tripId)), previousLines: [] };
  return {
    ...changes,
    period,
    recipientId,
    correctedClaim: null,
    privateLines: options.includePrivate
      ? buildPrivateLines(periodTrips.filter((trip) => trip.type === 'private'))
      : [],
    totals: computeReportTotals(changes),
    blockers: [
      ...listBlockers(includedTrips, recipientId, source),
      ...listDuplicateBlockers(includedTrips, null, source),
    ],
    warnings: [...listOmissionWarnings(drafts, source), ...listTripWarnings(includedTrips, source)],
    claimableLines,
    claimedTripCount: workTrips.length - unclaimedTrips.length,
  };
}

/** A trip that was made private keeps its `reportId`, but is no longer claimed for. */
export function listClaimedWorkTrips(claim: Report, trips: Trip[]): Trip[] {
  return trips.filter((trip) => trip.reportId === claim.id && trip.type === 'work');
}

/** Compares the trips of the sent `claim` with what the claim and its corrections have stated. */
export function previewCorrection(source: ReportSource, claim: Report, recipientId: string | null): ReportPreview {
  const claimedTrips = listClaimedWorkTrips(claim, source.trips);
  const deliveredReports = [claim, ...listDeliveredCorrections(claim, source)];
  const changes = computeLineChanges(buildReportLines(claimedTrips, source), deliveredReports);
  const changedTripIds = new Set(listTripIds(changes));
  const changedTrips = claimedTrips.filter((trip) => changedTripIds.has(trip.id));
  return {
    ...changes,
    period: getReportPeriod(claim),
    recipientId,
    correctedClaim: claim,
    privateLines: [],
    totals: computeReportTotals(changes),
    blockers: [
      ...listBlockers(changedTrips, recipientId, source),
      ...listDuplicateBlockers(changedTrips, claim.id, source),
    ],
    warnings: listTripWarnings(changedTrips, source),
  };
}
