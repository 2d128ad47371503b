import { previewCorrection, REPORT_TEXTS } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { QueryContent } from '../../../components/ui/QueryContent';
import { SectionCard } from '../../../components/ui/Section';
import { useLanguage } from '../../../i18n/use-format';
import { TripPanelOutlet } from '../../trips/components/TripPanelOutlet';
import { GenerateButton } from '../components/GenerateButton';
import { IssueList } from '../components/IssueList';
import { PayrollTable } from '../components/PayrollTable';
import { RecipientSelect } from '../components/RecipientSelect';
import { ReportLayout } from '../components/ReportLayout';
import { StatedLines } from '../components/StatedLines';
import { TotalsCard } from '../components/TotalsCard';
import { useStoredReport } from '../hooks/use-report-queries';
import { useReportTitle } from '../hooks/use-report-title';
import { getMonthPath } from '../report-paths';
import type { StoredReport } from '../services/report.service';

function CorrectionPreview({ report: claim, source }: StoredReport): ReactElement {
  const { t } = useTranslation('reports');
  const { difference } = REPORT_TEXTS[useLanguage()];
  const [recipientId, setRecipientId] = useState<string | null>(claim.recipientId);
  const preview = previewCorrection(source, claim, recipientId);

  const controls = (
    <SectionCard
      title={t('correction.title')}
      description={t('correction.description', { reference: claim.reference })}
    >
      <RecipientSelect recipientId={recipientId} onChange={setRecipientId} />
      <GenerateButton label={t('correction.generate')} source={source} preview={preview} />
    </SectionCard>
  );
  return (
    <>
      <ReportLayout controls={controls}>
        {preview.totals.tripCount === 0 ? (
          <Card>
            <EmptyState
              icon={IoCheckmarkDoneOutline}
              tone="success"
              title={t('correction.emptyTitle')}
              description={t('correction.emptyMessage')}
            />
          </Card>
        ) : (
          <>
            <TotalsCard label={difference} changes={preview} />
            <IssueList kind="blockers" issues={preview.blockers} />
            <IssueList kind="warnings" issues={preview.warnings} />
            <StatedLines changes={preview} isCorrection />
            <PayrollTable changes={preview} />
          </>
        )}
      </ReportLayout>
      <TripPanelOutlet logbook={source} />
    </>
  );
}

export function CorrectionPage(): ReactElement {
  const { t } = useTranslation('reports');
  const getTitle = useReportTitle();
  const query = useStoredReport();
  const claim = query.data?.report;
  const reportsLink = { to: getMonthPath(claim), label: t('title') };
  return (
    <Page parentLink={reportsLink} title={claim ? getTitle({ ...claim, kind: 'correction' }) : t('correction.title')}>
      <QueryContent query={query} skeletonHeightsPx={[170, 420]}>
        {(stored) => <CorrectionPreview {...stored} />}
      </QueryContent>
    </Page>
  );
}
