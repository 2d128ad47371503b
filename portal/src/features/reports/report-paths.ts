import type { ReportHeader } from '@veilogg/domain/records';

/** Returns the Reports page for the first month of `report`, or for the current month while it loads. */
export function getMonthPath(report: ReportHeader | undefined): string {
  return report ? `/reports?month=${report.periodFrom.slice(0, 7)}` : '/reports';
}

/** Returns the page on which `report` was generated, and can be generated again. */
export function getPreviewPath(report: ReportHeader): string {
  const { kind, originalReportId, periodFrom, periodTo } = report;
  if (kind === 'claim') return `${getMonthPath(report)}&from=${periodFrom}&to=${periodTo}`;
  return kind === 'correction' ? `/reports/${originalReportId}/correction` : `/reports/${originalReportId}`;
}
