import { randomUUID } from 'node:crypto';
import type { Report } from '@veilogg/domain/records';
import {
  canGenerateReport,
  generateReport,
  previewCorrection,
  type ReportPreview,
  type ReportSource,
} from '@veilogg/domain/reports';
import { MAY_2026, previewMay, SIGNED_AT } from '@veilogg/domain/test/report-builders';
import {
  findReportDetail,
  listReportHeaders,
  readPeriodSource,
} from '../../mobile/src/features/reports/services/report.queries';
import { saveReport } from '../../mobile/src/features/reports/services/report.service';
import type { Account } from '../../mobile/src/session/account.types';

async function generateUnlessBlocked(
  account: Account,
  source: ReportSource,
  preview: ReportPreview,
): Promise<Report | null> {
  if (!canGenerateReport(preview)) return null;
  const report = generateReport(source, preview, { id: randomUUID(), signedAt: SIGNED_AT, language: 'nb' });
  await saveReport(account, report);
  return report;
}

/** Claims the first `tripCount` trips of May as a driver who unticks each blocked trip in place of fixing it. */
export async function generateClaim(account: Account, tripCount: number): Promise<Report | null> {
  const source = await account.database.read((database) => readPeriodSource(database, account, MAY_2026));
  const excludedTripIds = previewMay(source)
    .lines.slice(tripCount)
    .map((line) => line.tripId);
  for (;;) {
    const preview = previewMay(source, { excludedTripIds });
    const blocker = preview.blockers.find((issue) => 'tripId' in issue);
    if (!blocker) return generateUnlessBlocked(account, source, preview);
    excludedTripIds.push(blocker.tripId);
  }
}

/** Corrects the latest claim that has changed after sending. */
export async function generateCorrection(account: Account): Promise<Report | null> {
  const detail = await account.database.read(async (database) => {
    const claim = (await listReportHeaders(database)).find((header) => header.isChangedAfterSending);
    return claim ? findReportDetail(database, account, claim.id) : null;
  });
  if (!detail) return null;
  const { source, report } = detail;
  return generateUnlessBlocked(account, source, previewCorrection(source, report, report.recipientId));
}
