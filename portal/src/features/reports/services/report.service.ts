import { type ChangeSet, type Report, type ReportHeader, tagRecords } from '@veilogg/domain/records';
import { getReportFileName, listReplacedReports, type ReportSource } from '@veilogg/domain/reports';
import { ApiError } from '../../../api/api-error';
import { api, fileApi, readBody } from '../../../api/client';
import { queryClient } from '../../../api/query-client';
import { saveFile } from '../../../platform/save-file';

export interface StoredReport {
  report: Report;
  source: ReportSource;
}

export interface Delivery {
  deliveryMethod: 'email' | 'external';
  isResendConfirmed?: boolean;
}

export async function fetchReportHeaders(): Promise<ReportHeader[]> {
  const { reports } = await readBody(api.GET('/reports'));
  return reports;
}

export async function fetchStoredReport(id: string): Promise<StoredReport> {
  const source = await readBody(api.GET('/reports/{id}/source', { params: { path: { id } } }));
  const report = source.reports.find((candidate) => candidate.id === id);
  if (!report) throw new ApiError('not_found');
  return { report, source };
}

/** Returns the changes that store the generated `report` and discard the unsent reports that it replaces. */
export async function prepareReport(report: Report): Promise<ChangeSet> {
  const replacedHeaders = listReplacedReports(report, await fetchReportHeaders());
  const replacedReports = await Promise.all(replacedHeaders.map(({ id }) => fetchStoredReport(id)));
  const discardedReports = replacedReports.map((replaced) => ({ ...replaced.report, isDiscarded: true }));
  return { upserts: tagRecords('report', [report, ...discardedReports]) };
}

export async function sendReport({ id }: Report, delivery: Delivery): Promise<void> {
  try {
    await fileApi.POST('/reports/{id}/send', { params: { path: { id } }, body: delivery });
  } finally {
    // A failed call can change the report too, to "may have been sent".
    await queryClient.invalidateQueries();
  }
}

export async function downloadReportFile(report: Report, format: 'pdf' | 'csv'): Promise<void> {
  const request = fileApi.GET(`/reports/{id}/${format}`, { params: { path: { id: report.id } }, parseAs: 'blob' });
  saveFile(await readBody(request), getReportFileName(report, format));
}
