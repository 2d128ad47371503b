import type { Trip } from '@veilogg/domain/records';
import { findClaimedTripIds, isReportPending } from '@veilogg/domain/reports';
import { findMergeBlocker, type MergeBlocker } from '@veilogg/domain/trips';
import type { Database } from '../../../database/database';
import { listRecords } from '../../../database/record.queries';
import { RECORD_TABLES } from '../../../database/record.tables';
import { isInList } from '../../../database/sql-lists';
import { listQueuedReportIds, listReportHeaders } from '../../reports/services/report.queries';

/** Includes the trips of a report that was handed over offline, whose `reportId` the server has not set yet. */
export async function countClaimedTrips(database: Database, trips: Trip[]): Promise<number> {
  const queuedReportIds = await listQueuedReportIds(database);
  const headers = await listReportHeaders(database);
  const pendingIds = headers.filter((header) => isReportPending(header, queuedReportIds)).map((header) => header.id);
  const reports = await listRecords(database, 'report', isInList(RECORD_TABLES.report.id, pendingIds));
  return findClaimedTripIds({ trips, reports, queuedReportIds }).size;
}

export async function findStoredMergeBlocker(
  database: Database,
  first: Trip,
  second: Trip,
): Promise<MergeBlocker | null> {
  const isOnlyOneClaimed = (await countClaimedTrips(database, [first, second])) === 1;
  return isOnlyOneClaimed ? 'different_report' : findMergeBlocker(first, second);
}
