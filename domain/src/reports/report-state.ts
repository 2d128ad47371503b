import { getOriginTripId, type Period, type Report, type ReportHeader, type Trip } from '../records';
import type { ReportSource } from './report-source';

export type ReportState = 'generated' | 'discarded' | 'queued' | 'uncertain' | 'sent' | 'changed';

export function getReportState(report: ReportHeader, queuedReportIds: string[] = []): ReportState {
  if (report.status === 'sent') return report.isChangedAfterSending ? 'changed' : 'sent';
  if (queuedReportIds.includes(report.id)) return 'queued';
  if (report.isDiscarded) return 'discarded';
  return report.isDeliveryUncertain ? 'uncertain' : 'generated';
}

/** True when the recipient has or may have the report, although it is not recorded as sent. */
export function isReportPending(report: ReportHeader, queuedReportIds: string[]): boolean {
  return ['queued', 'uncertain'].includes(getReportState(report, queuedReportIds));
}

/** Lists the corrections of `claim` that the recipient has or may have. */
export function listDeliveredCorrections(claim: Report, { reports, queuedReportIds }: ReportSource): Report[] {
  return reports
    .filter((report) => report.kind === 'correction' && report.originalReportId === claim.id)
    .filter((report) => report.status === 'sent' || isReportPending(report, queuedReportIds));
}

export function getReportPeriod(report: ReportHeader): Period {
  return { from: report.periodFrom, to: report.periodTo };
}

/** Returns the trips that `claim` lists, and those that were split or merged from them after Generate. */
export function findCoveredTrips(claim: Report, trips: Trip[]): Trip[] {
  const listedTripIds = new Set(claim.tripIds);
  return trips.filter(
    (trip) =>
      [trip.id, ...trip.mergedTripIds].some((id) => listedTripIds.has(id)) ||
      (getOriginTripId(trip) !== null &&
        claim.snapshot.lines.some((line) => line.startedAt <= trip.startedAt && trip.startedAt < line.endedAt)),
  );
}

/** Returns the ids of the trips that no new report may list: the claimed ones, and those of pending claims. */
export function findClaimedTripIds({
  trips,
  reports,
  queuedReportIds,
}: Pick<ReportSource, 'trips' | 'reports' | 'queuedReportIds'>): Set<string> {
  const pendingTrips = reports
    .filter((report) => report.kind === 'claim' && isReportPending(report, queuedReportIds))
    .flatMap((claim) => findCoveredTrips(claim, trips));
  return new Set([...trips.filter((trip) => trip.reportId !== null), ...pendingTrips].map((trip) => trip.id));
}
