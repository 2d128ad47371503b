import { toInstant } from '@veilogg/domain/format';
import { type Report, tagRecords } from '@veilogg/domain/records';
import { findSendRefusal, recordDelivery, tagDeliveryWrites } from '@veilogg/domain/reports';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import type { Session } from '../auth/session.service';
import { getRecord } from '../records/record.queries';
import { writeVersions } from '../records/write-records';
import { acquireMailLease, hasMailLease, releaseMailLease } from './report-file.queries';
import { readReportSource } from './report.queries';

// The database steps of sending. Each is one short transaction, so no lock is held while Chromium or SMTP works.

export interface SendRequest {
  session: Session;
  reportId: string;
  isResendConfirmed: boolean;
}

/** Returns the report if it is sent or may be mailed now, and throws the problem otherwise. */
export async function getMailableReport(
  executor: Executor,
  { session, reportId, isResendConfirmed }: SendRequest,
): Promise<Report> {
  const report = await getRecord(executor, session.userId, 'report', reportId);
  if (report.status === 'sent') return report;
  if (await hasMailLease(executor, session.userId, reportId)) {
    throw new ProblemError(409, 'send_in_progress', 'Another request is mailing the report.');
  }
  if (report.isDeliveryUncertain && !isResendConfirmed) {
    throw new ProblemError(
      409,
      'delivery_uncertain',
      'An earlier mail may have gone out. Resending requires isResendConfirmed.',
    );
  }
  const refusal = findSendRefusal(report, await readReportSource(executor, session, report));
  if (refusal) throw new ProblemError(409, refusal, "The snapshot does not match the account's unclaimed trips.");
  return report;
}

/**
 * Marks the delivery as uncertain before SMTP is called, so a crash afterwards leads to a question and not to a second
 * mail. The mark also holds the trips back from other reports. Returns the report as it was before.
 */
export async function beginMailAttempt(transaction: Executor, request: SendRequest): Promise<Report> {
  const { userId } = request.session;
  const report = await getMailableReport(transaction, request);
  if (report.status === 'sent') return report;
  await acquireMailLease(transaction, userId, report.id);
  await writeVersions(transaction, userId, tagRecords('report', [{ ...report, isDeliveryUncertain: true }]));
  return report;
}

export async function endFailedMailAttempt(
  transaction: Executor,
  { session, reportId }: SendRequest,
  isDeliveryUncertain: boolean,
): Promise<void> {
  const report = await getRecord(transaction, session.userId, 'report', reportId);
  await releaseMailLease(transaction, session.userId, reportId);
  if (report.status === 'sent') return;
  await writeVersions(transaction, session.userId, tagRecords('report', [{ ...report, isDeliveryUncertain }]));
}

/** Marks the report as sent and claims its trips. A second call changes nothing. */
export async function markReportAsSent(transaction: Executor, { session, reportId }: SendRequest): Promise<Report> {
  const report = await getRecord(transaction, session.userId, 'report', reportId);
  if (report.status === 'sent') return report;
  const source = await readReportSource(transaction, session, report);
  const writes = recordDelivery(report, source, toInstant(Date.now()));
  await writeVersions(transaction, session.userId, tagDeliveryWrites(writes));
  return writes.sentReport;
}
