import type { Period, Report, ReportHeader, Trip } from '../records';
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

export function getReportPeriod(report: ReportHeader): Period {
  return { from: report.periodFrom, to: report.periodTo };
}

/** Returns the trips that `claim` lists, and the parts that were split from them after Generate. */
export function findCoveredTrips(claim: Report, trips: Trip[]): Trip[] {
  const listedTripIds = new Set(claim.tripIds);
  return trips.filter(
    ({ id, splitFromTripId, startedAt }) =>
      listedTripIds.has(id) ||
      (splitFromTripId !== null &&
        claim.snapshot.lines.some((line) => line.startedAt < startedAt && startedAt < line.endedAt)),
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
