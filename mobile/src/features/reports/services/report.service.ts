import { type Report, tagRecords } from '@veilogg/domain/records';
import { listReplacedReports } from '@veilogg/domain/reports';
import { commitChanges } from '../../../database/commit-changes';
import type { Database } from '../../../database/database';
import { listRecords } from '../../../database/record.queries';
import { reports } from '../../../database/record.tables';
import { isInList } from '../../../database/sql-lists';
import type { Account } from '../../../session/account.types';
import { deleteReportFiles } from './report-file.service';
import { listQueuedReportIds, listReportHeaders } from './report.queries';

async function readReplacedReports(database: Database, report: Report): Promise<Report[]> {
  const headers = listReplacedReports(report, await listReportHeaders(database), await listQueuedReportIds(database));
  const replacedIds = headers.map((header) => header.id);
  return listRecords(database, 'report', isInList(reports.id, replacedIds));
}

export async function discardReports(account: Account, unsentReports: Report[]): Promise<void> {
  const discardedReports = unsentReports.map((report) => ({ ...report, isDiscarded: true }));
  await commitChanges(account, { upserts: tagRecords('report', discardedReports) });
  for (const report of discardedReports) deleteReportFiles(account, report);
}

/** Saves a generated report, and discards the unsent ones that it replaces. */
export async function saveReport(account: Account, report: Report): Promise<void> {
  await commitChanges(account, { upserts: tagRecords('report', [report]) });
  await discardReports(account, await account.database.read((database) => readReplacedReports(database, report)));
}
