import type { ReportHeader } from '@veilogg/domain/records';

/** Returns the page on which `report` was generated, and can be generated again. */
export function getPreviewPath({ kind, originalReportId, periodFrom, periodTo }: ReportHeader): string {
  if (kind === 'claim') return `/reports?month=${periodFrom.slice(0, 7)}&from=${periodFrom}&to=${periodTo}`;
  return kind === 'correction' ? `/reports/${originalReportId}/correction` : `/reports/${originalReportId}`;
}
