import { addMonths, getMonthPeriod, getPeriodBounds, toOsloDate } from '@veilogg/domain/format';
import type { CalendarMonth, Period, Report, ReportHeader } from '@veilogg/domain/records';
import {
  getOriginalId,
  getReportPeriod,
  getReportState,
  getSurroundingPeriod,
  isReportPending,
  type OlderTrips,
  type ReportSource,
  type ReportState,
} from '@veilogg/domain/reports';
import { and, count, desc, eq, gte, isNull, lt, min, not, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { findRecord, getRateTables, listRecords, listTripAggregates } from '../../../database/record.queries';
import { reports, trips } from '../../../database/record.tables';
import { isInList } from '../../../database/sql-lists';
import type { UserIdentity } from '../../../preferences/preferences';
import { queuedDeliveries } from '../report.tables';

export interface ReportDetail {
  report: Report;
  state: ReportState;
  source: ReportSource;
}

function matchPeriod(period: Period): SQL | undefined {
  const { start, end } = getPeriodBounds(period);
  return and(gte(trips.startedAt, start), lt(trips.startedAt, end));
}

export async function enqueueDelivery(transaction: Database, reportId: string): Promise<void> {
  await transaction.insert(queuedDeliveries).values({ reportId }).onConflictDoNothing();
}

/** Returns the earliest delivery first. */
export async function listQueuedReportIds(database: Database): Promise<string[]> {
  const rows = await database
    .select()
    .from(queuedDeliveries)
    .orderBy(sql`rowid`);
  return rows.map((row) => row.reportId);
}

/** Returns the latest generated report first. */
export async function listReportHeaders(database: Database): Promise<ReportHeader[]> {
  const rows = await database
    .select({ header: reports.header })
    .from(reports)
    .orderBy(desc(sql`json_extract(${reports.header}, '$.updatedAt')`));
  return rows.map((row) => row.header);
}

async function matchUnclaimedWorkTrips(database: Database): Promise<SQL | undefined> {
  const pendingClaims = (await readReports(database)).filter((report) => report.kind === 'claim');
  const heldTripIds = pendingClaims.flatMap((claim) => claim.tripIds);
  return and(isNull(trips.reportId), eq(trips.type, 'work'), not(isInList(trips.id, heldTripIds)));
}

export async function countUnclaimedWorkTrips(database: Database, month: CalendarMonth): Promise<number> {
  return database.$count(trips, and(await matchUnclaimedWorkTrips(database), matchPeriod(getMonthPeriod(month))));
}

/** Returns the previous month while it has unclaimed work trips, else `currentMonth`. */
export async function findMonthToReport(database: Database, currentMonth: CalendarMonth): Promise<CalendarMonth> {
  const previousMonth = addMonths(currentMonth, -1);
  return (await countUnclaimedWorkTrips(database, previousMonth)) > 0 ? previousMonth : currentMonth;
}

async function findOlderTrips(database: Database, period: Period): Promise<OlderTrips | null> {
  const [row] = await database
    .select({ tripCount: count(), firstStart: min(trips.startedAt) })
    .from(trips)
    .where(and(await matchUnclaimedWorkTrips(database), lt(trips.startedAt, getPeriodBounds(period).start)));
  return row?.firstStart ? { count: row.tripCount, earliestDate: toOsloDate(row.firstStart) } : null;
}

/** Reads the snapshots of only the pending reports and those that `isRelatedReport` selects. */
async function readReports(database: Database, isRelatedReport?: (header: ReportHeader) => boolean): Promise<Report[]> {
  const queuedReportIds = await listQueuedReportIds(database);
  const reportIds = (await listReportHeaders(database))
    .filter((header) => isReportPending(header, queuedReportIds) || isRelatedReport?.(header))
    .map((header) => header.id);
  return listRecords(database, 'report', isInList(reports.id, reportIds));
}

function isRevisedWithin(header: ReportHeader, { from, to }: Period): boolean {
  const isRevised = header.isChangedAfterSending || header.kind === 'correction';
  return isRevised && header.periodFrom <= to && from <= header.periodTo;
}

function matchReportTrips(report: Report): SQL | undefined {
  return or(isInList(trips.id, report.tripIds), eq(trips.reportId, getOriginalId(report)));
}

async function readSource(
  database: Database,
  { userId, email }: UserIdentity,
  period: Period,
  report?: Report,
): Promise<ReportSource> {
  const surroundingPeriod = getSurroundingPeriod(period);
  const originalId = report && getOriginalId(report);
  const aggregates = await listTripAggregates(
    database,
    or(matchPeriod(surroundingPeriod), report && matchReportTrips(report)),
  );
  return {
    email,
    profile: await findRecord(database, 'profile', userId),
    vehicles: await listRecords(database, 'vehicle'),
    recipients: await listRecords(database, 'recipient'),
    favourites: await listRecords(database, 'favourite'),
    rateTables: await getRateTables(database),
    trips: aggregates.map((aggregate) => aggregate.trip),
    expenses: aggregates.flatMap((aggregate) => aggregate.expenses),
    suggestions: aggregates.flatMap((aggregate) => aggregate.suggestions),
    reports: await readReports(
      database,
      (header) =>
        isRevisedWithin(header, surroundingPeriod) ||
        header.id === originalId ||
        header.originalReportId === originalId,
    ),
    queuedReportIds: await listQueuedReportIds(database),
    olderTrips: null,
  };
}

export async function readPeriodSource(database: Database, user: UserIdentity, period: Period): Promise<ReportSource> {
  const source = await readSource(database, user, period);
  return { ...source, olderTrips: await findOlderTrips(database, period) };
}

export async function findReportDetail(
  database: Database,
  user: UserIdentity,
  reportId: string,
): Promise<ReportDetail | null> {
  const report = await findRecord(database, 'report', reportId);
  if (!report) return null;
  const source = await readSource(database, user, getReportPeriod(report), report);
  return { report, state: getReportState(report, source.queuedReportIds), source };
}
