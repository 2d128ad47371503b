import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/ui/Page';
import { QueryContent } from '../../../components/ui/QueryContent';
import { ReportDetails } from '../components/ReportDetails';
import { useStoredReport } from '../hooks/use-report-queries';
import { useReportTitle } from '../hooks/use-report-title';
import { getMonthPath } from '../report-paths';

export function ReportPage(): ReactElement {
  const { t } = useTranslation('reports');
  const getTitle = useReportTitle();
  const query = useStoredReport();
  const report = query.data?.report;
  const reportsLink = { to: getMonthPath(report), label: t('title') };
  return (
    <Page
      parentLink={reportsLink}
      title={report ? getTitle(report) : t('report')}
      description={report && t('reference', { reference: report.reference })}
    >
      <QueryContent query={query} skeletonHeightsPx={[170, 420]}>
        {(stored) => <ReportDetails key={stored.report.id} {...stored} />}
      </QueryContent>
    </Page>
  );
}
