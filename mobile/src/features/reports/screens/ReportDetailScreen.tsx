import { useNavigation } from '@react-navigation/native';
import { findSendRefusal, getTotalLabel, isCorrection } from '@veilogg/domain/reports';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, QueryScreen, Screen } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { LineSection, PrivateLineSection } from '../components/LineSections';
import { PayrollSection } from '../components/PayrollSection';
import { CopyButton, RegenerateButton, UnsentReportActions } from '../components/ReportActions';
import { ReportBanner } from '../components/ReportBanner';
import { FileSection, ReportFacts } from '../components/ReportFacts';
import { ReportStateBadge } from '../components/ReportStateBadge';
import { SendButton } from '../components/SendButton';
import { TotalsCard } from '../components/TotalsCard';
import { useDeliverReport } from '../hooks/use-deliver-report';
import { useReportDetail } from '../hooks/use-report-queries';
import type { ReportDetail } from '../services/report.queries';

function ReportDetailView({ detail }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const navigation = useNavigation();
  const { deliverReport, isPending, errorMessage } = useDeliverReport(detail);
  const { report, state, source } = detail;
  const { snapshot } = report;
  const isDelivered = report.status === 'sent' || state === 'queued';
  const refusal = useMemo(() => (isDelivered ? null : findSendRefusal(report, source)), [isDelivered, report, source]);

  function renderMainAction(): ReactElement | null {
    if (state === 'changed') {
      return (
        <Button
          icon="git-compare-outline"
          label={t('correction.open')}
          onPress={() => navigation.navigate('ReportCorrection', { reportId: report.id })}
        />
      );
    }
    if (isDelivered) return null;
    if (!refusal) return <SendButton report={report} isSending={isPending} onSend={deliverReport} />;
    // An uncertain report holds its trips until it is marked as sent or discarded.
    return state === 'uncertain' ? null : <RegenerateButton report={report} />;
  }

  const mainAction = renderMainAction();
  const errorBanner = errorMessage && !refusal && <Banner tone="error" message={errorMessage} />;
  const footer = (errorBanner || mainAction) && (
    <Column gap="sm">
      {errorBanner}
      {mainAction}
    </Column>
  );
  return (
    <Screen title={t(`kinds.${report.kind}`)} footer={footer}>
      <ReportBanner state={state} refusal={refusal} />
      <TotalsCard
        label={getTotalLabel(report, language)}
        changes={snapshot}
        badge={<ReportStateBadge state={state} />}
      />
      <ReportFacts report={report} />
      {!refusal && <FileSection onShare={deliverReport} />}
      {report.status === 'sent' && report.kind !== 'copy' && <CopyButton detail={detail} />}
      {!isDelivered && <UnsentReportActions report={report} onMarkAsSent={() => deliverReport('alreadySent')} />}
      <PayrollSection changes={snapshot} />
      <LineSection changes={snapshot} isCorrection={isCorrection(snapshot)} />
      <PrivateLineSection lines={snapshot.privateLines} />
    </Screen>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReportDetail(route.params.reportId);
  return (
    <QueryScreen title={t('kinds.claim')} query={query}>
      {(detail) => <ReportDetailView detail={detail} />}
    </QueryScreen>
  );
}
