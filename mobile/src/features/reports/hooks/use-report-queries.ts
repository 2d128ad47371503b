import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { toOsloMonth } from '@veilogg/domain/format';
import type { CalendarMonth, Period } from '@veilogg/domain/records';
import { computeYearOverview, getYearPeriod, type ReportSource, type YearOverview } from '@veilogg/domain/reports';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { getNow } from '../../../platform/clock/get-now';
import { useAccount } from '../../../providers/account-context';
import { useServices } from '../../../providers/services-context';
import { listReportItems, type ReportListItem } from '../services/report-list.queries';
import { findMonthToReport, findReportDetail, readPeriodSource, type ReportDetail } from '../services/report.queries';

export interface PeriodSource {
  period: Period;
  source: ReportSource;
}

export function useMonthToReport(): UseQueryResult<CalendarMonth> {
  const currentMonth = toOsloMonth(getNow(useServices().clock));
  return useLocalQuery(['monthToReport', currentMonth], (database) => findMonthToReport(database, currentMonth));
}

/** The previous period's data stays until the next has loaded, so the data names its own period. */
export function usePeriodSource(period: Period): UseQueryResult<PeriodSource> {
  const account = useAccount();
  return useLocalQuery<PeriodSource>(
    ['reportSource', period],
    async (database) => ({ period, source: await readPeriodSource(database, account, period) }),
    { placeholderData: keepPreviousData },
  );
}

export function useReportItems(): UseQueryResult<ReportListItem[]> {
  const account = useAccount();
  return useLocalQuery(['reportItems'], (database) => listReportItems(database, account));
}

export function useReportDetail(reportId: string): UseQueryResult<ReportDetail | null> {
  const account = useAccount();
  return useLocalQuery(['reportDetail', reportId], (database) => findReportDetail(database, account, reportId));
}

export function useYearOverview(year: number): UseQueryResult<YearOverview> {
  const account = useAccount();
  return useLocalQuery(['yearOverview', year], async (database) =>
    computeYearOverview(await readPeriodSource(database, account, getYearPeriod(year)), year),
  );
}
