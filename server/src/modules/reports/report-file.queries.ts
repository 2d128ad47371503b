import type { ReportFileFormat } from '@veilogg/domain/reports';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { reportFiles } from './report.tables';

export type ReportFiles = Record<ReportFileFormat, Buffer>;

/** Three times the mailer's timeout. */
const MAIL_LEASE_EXPIRY = sql`clock_timestamp() + interval '30 seconds'`;

function matchReport(userId: string, reportId: string): SQL | undefined {
  return and(eq(reportFiles.userId, userId), eq(reportFiles.reportId, reportId));
}

export async function findReportFiles(
  executor: Executor,
  userId: string,
  reportId: string,
): Promise<ReportFiles | undefined> {
  const [files] = await executor
    .select({ pdf: reportFiles.pdf, csv: reportFiles.csv })
    .from(reportFiles)
    .where(matchReport(userId, reportId));
  return files;
}

/** Does nothing if the report already has files. */
export async function insertReportFiles(
  executor: Executor,
  userId: string,
  reportId: string,
  files: ReportFiles,
): Promise<void> {
  await executor
    .insert(reportFiles)
    .values({ userId, reportId, ...files })
    .onConflictDoNothing();
}

export async function hasMailLease(executor: Executor, userId: string, reportId: string): Promise<boolean> {
  const isLeased = gt(reportFiles.mailLeaseExpiresAt, sql`clock_timestamp()`);
  return (await executor.$count(reportFiles, and(matchReport(userId, reportId), isLeased))) > 0;
}

export async function acquireMailLease(transaction: Executor, userId: string, reportId: string): Promise<void> {
  await transaction
    .update(reportFiles)
    .set({ mailLeaseExpiresAt: MAIL_LEASE_EXPIRY })
    .where(matchReport(userId, reportId));
}

export async function releaseMailLease(transaction: Executor, userId: string, reportId: string): Promise<void> {
  await transaction.update(reportFiles).set({ mailLeaseExpiresAt: null }).where(matchReport(userId, reportId));
}
