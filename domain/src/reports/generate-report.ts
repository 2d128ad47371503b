import { type Instant, type Language, type Recipient, type Report, type ReportHeader, UNSAVED } from '../records';
import { canGenerateReport, type ReportPreview } from './report-preview';
import { createGeneratedReport } from './report-record';
import type { ReportSource } from './report-source';
import { getReportState, listDeliveredCorrections } from './report-state';

interface GenerateOptions {
  id: string;
  /** The time at which the driver confirmed the declaration. */
  signedAt: Instant;
  language: Language;
}

/** Returns `2026-05-3F9A1C` for a claim, and `2026-05-3F9A1C-K1` for its first correction. */
function createReference(id: string, { period, correctedClaim }: ReportPreview, source: ReportSource): string {
  if (!correctedClaim) return `${period.from.slice(0, 7)}-${id.slice(0, 6).toUpperCase()}`;
  return `${correctedClaim.reference}-K${listDeliveredCorrections(correctedClaim, source).length + 1}`;
}

/** Freezes the preview of a claim or a correction. */
export function generateReport(
  source: ReportSource,
  preview: ReportPreview,
  { id, signedAt, language }: GenerateOptions,
): Report {
  const { profile, email } = source;
  const { period, correctedClaim, lines, previousLines, privateLines } = preview;
  const recipient = source.recipients.find((candidate) => candidate.id === preview.recipientId);
  if (!profile || !recipient || !canGenerateReport(preview)) throw new Error('preview has blockers or no lines.');

  return createGeneratedReport({
    id,
    updatedAt: UNSAVED,
    kind: correctedClaim ? 'correction' : 'claim',
    originalReportId: correctedClaim?.id ?? null,
    recipientId: recipient.id,
    periodFrom: period.from,
    periodTo: period.to,
    isDiscarded: false,
    snapshot: {
      language,
      reference: createReference(id, preview, source),
      correctedReference: correctedClaim?.reference ?? null,
      claimant: {
        name: profile.displayName,
        postalAddress: profile.postalAddress,
        employeeNumber: profile.employeeNumber,
        email,
      },
      employerName: recipient.kind === 'employer' ? recipient.name : profile.employerName,
      recipient: { name: recipient.name, email: recipient.email },
      signedAt,
      lines,
      previousLines,
      privateLines,
    },
  });
}

/** A copy repeats the sent `original` under the same reference, and claims nothing. */
export function generateCopy(original: Report, recipient: Recipient, id: string): Report {
  return createGeneratedReport({
    ...original,
    id,
    updatedAt: UNSAVED,
    kind: 'copy',
    originalReportId: original.id,
    recipientId: recipient.id,
    snapshot: { ...original.snapshot, recipient: { name: recipient.name, email: recipient.email } },
  });
}

/** Lists the generated, unsent reports that `report` replaces. The caller saves them with `isDiscarded`. */
export function listReplacedReports(
  report: Report,
  headers: ReportHeader[],
  queuedReportIds: string[] = [],
): ReportHeader[] {
  const tripIds = new Set(report.tripIds);
  function isReplaced(other: ReportHeader): boolean {
    if (report.kind === 'claim') return other.tripIds.some((tripId) => tripIds.has(tripId));
    if (other.originalReportId !== report.originalReportId) return false;
    return report.kind === 'correction' || other.recipientId === report.recipientId;
  }
  return headers
    .filter((other) => other.id !== report.id && other.kind === report.kind)
    .filter((other) => getReportState(other, queuedReportIds) === 'generated' && isReplaced(other));
}
