import { useNavigation } from '@react-navigation/native';
import type { Report } from '@veilogg/domain/records';
import { generateCopy } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button, Column } from '../../../components/ui';
import type { StackNavigation } from '../../../navigation/navigation.types';
import { useDiscardReport } from '../hooks/use-discard-report';
import { useSaveReport } from '../hooks/use-save-report';
import type { ReportDetail } from '../services/report.queries';
import { RecipientSheet } from './RecipientSheet';

export function CopyButton({ detail: { report, source } }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<StackNavigation>();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: saveReport, isPending } = useSaveReport((reportId) => navigation.push('ReportDetail', { reportId }));
  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('copy.button')}
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecipientSheet
          title={t('copy.title')}
          recipients={source.recipients}
          selectedId={null}
          onPick={(recipient) => saveReport(generateCopy(report, recipient, createUuid()))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Leads to the preview from which a report that can no longer be sent is generated again. */
export function RegenerateButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<StackNavigation>();
  function openPreview(): void {
    const { kind, originalReportId, periodFrom, periodTo } = report;
    if (originalReportId === null)
      navigation.popTo('Tabs', { screen: 'Reports', params: { period: { from: periodFrom, to: periodTo } } });
    else navigation.replace(kind === 'copy' ? 'ReportDetail' : 'ReportCorrection', { reportId: originalReportId });
  }
  return <Button icon="refresh" label={t('detail.regenerate')} onPress={openPreview} />;
}

export function UnsentReportActions({
  report,
  onMarkAsSent,
}: {
  report: Report;
  onMarkAsSent: () => void;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { mutate: discardReport } = useDiscardReport(report);
  return (
    <Column gap="xs">
      <Button variant="secondary" icon="checkmark-done" label={t('detail.markAsSent')} onPress={onMarkAsSent} />
      <Button variant="destructiveText" label={t('discard.button')} onPress={discardReport} />
    </Column>
  );
}
