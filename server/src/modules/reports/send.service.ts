import { DAY_MS } from '@veilogg/domain/format';
import type { Report } from '@veilogg/domain/records';
import { MAX_MAIL_ATTACHMENT_MB } from '@veilogg/domain/reports';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';
import type { AppContext } from '../../context';
import { runSnapshotRead } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/rate-limit';
import { withAccountLock } from '../records/write-records';
import {
  beginMailAttempt,
  endFailedMailAttempt,
  getMailableReport,
  markReportAsSent,
  type SendRequest,
} from './delivery.service';
import { assertSizeWithin, getReportFiles } from './report-file.service';
import { submitReportMail } from './report-mail';

export const REPORT_MAIL_LIMIT: RateLimit = { name: 'report-mail', maxCount: 20, windowMs: DAY_MS };

/** Below the clients' request timeout of 15 s. */
const RESPONSE_TIMEOUT_MS = 14_000;
const LEASE_POLL_INTERVAL_MS = 250;

async function attemptMail(context: AppContext, request: SendRequest): Promise<Report> {
  const { database } = context;
  const { userId } = request.session;
  const checkedReport = await runSnapshotRead(database, (executor) => getMailableReport(executor, request));
  if (checkedReport.status === 'sent') return checkedReport;

  const files = await getReportFiles(context, userId, checkedReport, MAX_MAIL_ATTACHMENT_MB);
  assertSizeWithin(files.pdf.length + files.csv.length, MAX_MAIL_ATTACHMENT_MB);
  await consumeRateLimit(context, REPORT_MAIL_LIMIT, userId);

  // The records may have changed during the print, so this step checks them again.
  const report = await withAccountLock(database, userId, (transaction) => beginMailAttempt(transaction, request));
  if (report.status === 'sent') return report;

  const problem = await submitReportMail(context, report, files);
  if (!problem) return withAccountLock(database, userId, (transaction) => markReportAsSent(transaction, request));

  const isUncertain = report.isDeliveryUncertain || problem.code === 'delivery_uncertain';
  await withAccountLock(database, userId, (transaction) => endFailedMailAttempt(transaction, request, isUncertain));
  throw problem;
}

/** Mails the report once. A request that meets another attempt waits for its outcome. */
export function sendReportByMail(context: AppContext, request: SendRequest): Promise<Report> {
  const attempts = pRetry(() => attemptMail(context, request), {
    shouldRetry: ({ error }) => error instanceof ProblemError && error.code === 'send_in_progress',
    retries: RESPONSE_TIMEOUT_MS / LEASE_POLL_INTERVAL_MS,
    minTimeout: LEASE_POLL_INTERVAL_MS,
    factor: 1,
  });
  const timeoutProblem = new ProblemError(
    409,
    'send_in_progress',
    'The attempt continues. Repeat the request for its outcome.',
  );
  return pTimeout(attempts, { milliseconds: RESPONSE_TIMEOUT_MS, message: timeoutProblem });
}

/** Records a report that the driver has delivered. The recipient has it, so nothing refuses this. */
export async function recordExternalDelivery(context: AppContext, request: SendRequest): Promise<Report> {
  const { userId } = request.session;
  const report = await withAccountLock(context.database, userId, (transaction) =>
    markReportAsSent(transaction, request),
  );
  // The files are stored now, while their receipts exist. After a failure, the first download stores them.
  await pTimeout(getReportFiles(context, userId, report), { milliseconds: RESPONSE_TIMEOUT_MS }).catch(
    (error: unknown) => {
      context.logger.warn({ err: error }, 'Storing the files of a sent report failed');
    },
  );
  return report;
}
