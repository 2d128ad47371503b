import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Period, ReportHeader } from '@veilogg/domain/records';
import type { ReportSource } from '@veilogg/domain/reports';
import { useParams } from 'react-router';
import { api, readBody } from '../../../api/client';
import { fetchReportHeaders, fetchStoredReport, type StoredReport } from '../services/report.service';

export function useReportHeaders(): UseQueryResult<ReportHeader[]> {
  return useQuery({ queryKey: ['reports'], queryFn: fetchReportHeaders });
}

export function useReportSource(period: Period): UseQueryResult<ReportSource> {
  return useQuery({
    queryKey: ['reportSource', period],
    queryFn: () => readBody(api.GET('/report-source', { params: { query: period } })),
  });
}

/** Loads the report that the route's `reportId` names. */
export function useStoredReport(): UseQueryResult<StoredReport> {
  const { reportId = '' } = useParams();
  return useQuery({ queryKey: ['reports', reportId], queryFn: () => fetchStoredReport(reportId) });
}
