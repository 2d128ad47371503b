import type { Report } from '@veilogg/domain/records';
import { composeReportMail, REPORT_MEDIA_TYPES, type ReportFileFormat } from '@veilogg/domain/reports';
import { eq } from 'drizzle-orm';
import { hasErrorCode, isConnectionError } from '../../../api/api-error';
import { findRecord } from '../../../database/record.queries';
import { refreshQueries } from '../../../database/refresh-queries';
import type { ComposerOutcome } from '../../../platform/mail-composer/mail-composer.types';
import type { Account } from '../../../session/account.types';
import { queuedDeliveries } from '../report.tables';
import { ReportError } from './report-error';
import { loadReportFile, loadReportFiles } from './report-file.service';
import { enqueueDelivery, listQueuedReportIds } from './report.queries';

/** Records that the recipient has the report. The next sync tells the server. */
export async function queueDelivery(account: Account, report: Report): Promise<void> {
  await account.database.write((transaction) => enqueueDelivery(transaction, report.id));
  refreshQueries(account);
  account.sync.request();
}

export async function mailThroughServer(account: Account, report: Report): Promise<void> {
  // The server needs the report and its receipts. It names what it lacks, so another failed step is no obstacle.
  await account.sync.run().catch((error: unknown) => {
    if (isConnectionError(error)) throw error;
  });
  try {
    const body = { deliveryMethod: 'email', isResendConfirmed: report.isDeliveryUncertain } as const;
    await account.api.requestJson('post', '/reports/{id}/send', { path: { id: report.id }, body });
  } catch (cause) {
    // The pull brings what the server now knows: a sent or uncertain report, or the trips that made it stale.
    account.sync.request();
    throw isConnectionError(cause) ? new ReportError('noAnswer', { cause }) : cause;
  }
  await queueDelivery(account, report);
}

export async function openMailComposer(account: Account, report: Report): Promise<ComposerOutcome> {
  const { mailComposer } = account.services;
  if (!(await mailComposer.isAvailable())) throw new ReportError('noMailAccount');
  const attachmentUris = await loadReportFiles(account, report);
  return mailComposer.composeMail({
    ...composeReportMail(report),
    recipient: report.snapshot.recipient.email,
    attachmentUris,
  });
}

export async function shareReportFile(account: Account, report: Report, format: ReportFileFormat): Promise<void> {
  await account.services.sharing.shareFile(await loadReportFile(account, report, format), REPORT_MEDIA_TYPES[format]);
}

async function pushDelivery(account: Account, reportId: string): Promise<void> {
  try {
    await account.api.requestJson('post', '/reports/{id}/send', {
      path: { id: reportId },
      body: { deliveryMethod: 'external' },
    });
  } catch (error) {
    // The report is not pushed yet, so its delivery stays queued.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** A sync step, between the uploads and the pull. */
export async function pushQueuedDeliveries(account: Account): Promise<void> {
  for (const reportId of await account.database.read(listQueuedReportIds)) {
    const report = await account.database.read((database) => findRecord(database, 'report', reportId));
    if (report?.status === 'sent') {
      await account.database.write(async (transaction) => {
        await transaction.delete(queuedDeliveries).where(eq(queuedDeliveries.reportId, reportId));
      });
    } else {
      await pushDelivery(account, reportId);
    }
  }
}
