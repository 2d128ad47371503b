import { useNavigation } from '@react-navigation/native';
import { previewCorrection, REPORT_TEXTS, resolveRecipientId } from '@veilogg/domain/reports';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryScreen, Row, Screen } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { ScreenProps, StackNavigation } from '../../../navigation/navigation.types';
import { GenerateButton } from '../components/GenerateButton';
import { IssueSection } from '../components/IssueSection';
import { LineSection } from '../components/LineSections';
import { PayrollSection } from '../components/PayrollSection';
import { RecipientChip } from '../components/RecipientSheet';
import { TotalsCard } from '../components/TotalsCard';
import { useReportDetail } from '../hooks/use-report-queries';
import type { ReportDetail } from '../services/report.queries';

function CorrectionPreview({ detail: { report: claim, source } }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation('reports');
  const texts = REPORT_TEXTS[useLanguage()];
  const navigation = useNavigation<StackNavigation>();
  const [recipientId, setRecipientId] = useState(claim.recipientId);
  const preview = useMemo(
    () => previewCorrection(source, claim, resolveRecipientId(source.recipients, recipientId)),
    [source, claim, recipientId],
  );

  if (preview.totals.tripCount === 0) {
    return (
      <Screen title={t('kinds.correction')}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('correction.emptyTitle')}
          message={t('correction.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('kinds.correction')}
      footer={
        <GenerateButton
          source={source}
          preview={preview}
          onGenerated={(reportId) => navigation.replace('ReportDetail', { reportId })}
        />
      }
    >
      <Row>
        <RecipientChip
          recipients={source.recipients}
          selectedId={preview.recipientId}
          onPick={({ id }) => setRecipientId(id)}
        />
      </Row>
      <IssueSection kind="blockers" preview={preview} />
      <TotalsCard
        label={preview.totals.totalNok < 0 ? texts.differenceToRepay : texts.differenceToPay}
        changes={preview}
      />
      <IssueSection kind="warnings" preview={preview} />
      <LineSection changes={preview} isCorrection />
      <PayrollSection changes={preview} />
    </Screen>
  );
}

export function ReportCorrectionScreen({ route }: ScreenProps<'ReportCorrection'>): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReportDetail(route.params.reportId);
  return (
    <QueryScreen title={t('kinds.correction')} query={query}>
      {(detail) => <CorrectionPreview detail={detail} />}
    </QueryScreen>
  );
}
