import { getPeriodBounds, toOsloDate } from '@veilogg/domain/format';
import type { Period, Report, ReportHeader } from '@veilogg/domain/records';
import {
  getOriginalId,
  getReportPeriod,
  getSurroundingPeriod,
  type OlderTrips,
  type ReportSource,
} from '@veilogg/domain/reports';
import { and, count, desc, eq, getTableColumns, gte, isNull, lt, lte, min, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import type { Session } from '../auth/session.service';
import { readAccountRecords } from '../logbook/logbook.queries';
import { listRecords, listTripChildren, matchIds } from '../records/record.queries';
import { reports } from '../records/report-record.tables';
import { trips } from '../records/trip-record.tables';

/** Returns the latest period first, and reads no snapshot. */
export function listReportHeaders(executor: Executor, userId: string): Promise<ReportHeader[]> {
  const { userId: _userId, changeNumber, snapshot, ...headerColumns } = getTableColumns(reports);
  return executor
    .select(headerColumns)
    .from(reports)
    .where(and(eq(reports.userId, userId), eq(reports.isDiscarded, false)))
    .orderBy(desc(reports.periodTo), desc(reports.updatedAt));
}

function matchPeriod(period: Period): SQL | undefined {
  const { start, end } = getPeriodBounds(period);
  return and(gte(trips.startedAt, start), lt(trips.startedAt, end));
}

function matchRevisedReports({ from, to }: Period): SQL | undefined {
  const isRevised = or(eq(reports.isChangedAfterSending, true), eq(reports.kind, 'correction'));
  return and(isRevised, lte(reports.periodFrom, to), gte(reports.periodTo, from));
}

async function findOlderTrips(executor: Executor, userId: string, period: Period): Promise<OlderTrips | null> {
  const isOlder = lt(trips.startedAt, getPeriodBounds(period).start);
  const [row] = await executor
    .select({ count: count(), earliestStart: min(trips.startedAt) })
    .from(trips)
    .where(and(eq(trips.userId, userId), isNull(trips.reportId), eq(trips.type, 'work'), isOlder));
  return row?.earliestStart ? { count: row.count, earliestDate: toOsloDate(row.earliestStart) } : null;
}

async function readSource(
  executor: Executor,
  { userId, account }: Session,
  period: Period,
  tripCondition?: SQL,
  reportCondition?: SQL,
): Promise<ReportSource> {
  const { profile, vehicles, recipients, favourites, rates, agreedRates } = await readAccountRecords(executor, userId);
  const surroundingPeriod = getSurroundingPeriod(period);
  const sourceTrips = await listRecords(executor, userId, 'trip', {
    where: or(matchPeriod(surroundingPeriod), tripCondition),
  });
  const tripIds = sourceTrips.map((trip) => trip.id);
  return {
    email: account.email,
    profile,
    vehicles,
    recipients,
    favourites,
    rateTables: { rates, agreedRates },
    trips: sourceTrips,
    expenses: await listTripChildren(executor, userId, 'expense', tripIds),
    suggestions: await listTripChildren(executor, userId, 'suggestion', tripIds),
    reports: await listRecords(executor, userId, 'report', {
      where: or(eq(reports.isDeliveryUncertain, true), matchRevisedReports(surroundingPeriod), reportCondition),
    }),
    queuedReportIds: [],
    olderTrips: null,
  };
}

export async function readPeriodSource(executor: Executor, session: Session, period: Period): Promise<ReportSource> {
  const source = await readSource(executor, session, period);
  return { ...source, olderTrips: await findOlderTrips(executor, session.userId, period) };
}

export function readReportSource(executor: Executor, session: Session, report: Report): Promise<ReportSource> {
  const originalId = getOriginalId(report);
  return readSource(
    executor,
    session,
    getReportPeriod(report),
    or(matchIds(trips.id, report.tripIds), eq(trips.reportId, originalId)),
    or(matchIds(reports.id, [report.id, originalId]), eq(reports.originalReportId, originalId)),
  );
}
