import { capitaliseFirstLetter } from '@veilogg/domain/format';
import type { ReportHeader } from '@veilogg/domain/records';
import { getReportPeriod } from '@veilogg/domain/reports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';

export function useReportTitle(): (report: ReportHeader) => string {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useFormat();
  return (report) =>
    capitaliseFirstLetter(t(`titles.${report.kind}`, { period: formatPeriod(getReportPeriod(report)) }));
}
