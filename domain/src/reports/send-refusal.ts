import { isDeepEqual, type Report } from '../records';
import { generateCopy, generateReport } from './generate-report';
import { canGenerateReport, previewClaim, previewCorrection, type ReportPreview } from './report-preview';
import type { ReportSource } from './report-source';
import { findClaimedTripIds, getReportPeriod } from './report-state';

export type SendRefusal = 'trips_already_claimed' | 'report_stale';

function findSentOriginal(report: Report, source: ReportSource): Report | undefined {
  return source.reports.find(({ id, status }) => id === report.originalReportId && status === 'sent');
}

/** Previews a claim or a correction again, with the options that it was generated with. */
function repeatPreview(report: Report, source: ReportSource): ReportPreview | null {
  if (report.kind === 'correction') {
    const claim = findSentOriginal(report, source);
    return claim?.kind === 'claim' ? previewCorrection(source, claim, report.recipientId) : null;
  }
  const listedTripIds = new Set(report.tripIds);
  const privateTripIds = new Set(report.snapshot.privateLines.map((line) => line.tripId));
  const trips = source.trips.filter(({ id, type }) => type === 'work' || privateTripIds.has(id));
  const excludedTripIds = trips.map((trip) => trip.id).filter((id) => !listedTripIds.has(id));
  return previewClaim(
    { ...source, trips },
    { period: getReportPeriod(report), recipientId: report.recipientId, includePrivate: true, excludedTripIds },
  );
}

function regenerateReport(report: Report, source: ReportSource): Report | null {
  if (report.kind === 'copy') {
    const original = findSentOriginal(report, source);
    const recipient = source.recipients.find(({ id }) => id === report.recipientId);
    return original && recipient ? generateCopy(original, recipient, report.id) : null;
  }
  const preview = repeatPreview(report, source);
  const { signedAt, language } = report.snapshot;
  return preview && canGenerateReport(preview)
    ? generateReport(source, preview, { id: report.id, signedAt, language })
    : null;
}

function pickContent({ originalReportId, periodFrom, periodTo, snapshot }: Report): Partial<Report> {
  return { originalReportId, periodFrom, periodTo, snapshot };
}

/**
 * Returns why the unsent `report` must not be sent, or null. It generates the report again from `source` and compares
 * the two, so no amount, name or address in a client's snapshot is trusted.
 */
export function findSendRefusal(report: Report, source: ReportSource): SendRefusal | null {
  const otherSource = { ...source, reports: source.reports.filter(({ id }) => id !== report.id) };
  const claimedTripIds = findClaimedTripIds(otherSource);
  if (report.kind === 'claim' && report.tripIds.some((id) => claimedTripIds.has(id))) return 'trips_already_claimed';

  const currentReport = report.isDiscarded ? null : regenerateReport(report, otherSource);
  return currentReport && isDeepEqual(pickContent(currentReport), pickContent(report)) ? null : 'report_stale';
}
