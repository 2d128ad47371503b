import { type Language, LANGUAGES } from '@veilogg/domain/records';
import {
  canGenerateReport,
  DEFAULT_REPORT_LANGUAGE,
  generateReport,
  REPORT_TEXTS,
  type ReportPreview,
  type ReportSource,
} from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppText, Button, Card, Column, FigureRow, SegmentedControl, Sheet } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { getNow } from '../../../platform/clock/get-now';
import { useServices } from '../../../providers/services-context';
import { useSaveReport } from '../hooks/use-save-report';

interface GenerateButtonProps {
  source: ReportSource;
  preview: ReportPreview;
  onGenerated: (reportId: string) => void;
}

function DeclarationSheet({
  source,
  preview,
  onGenerated,
  onDismiss,
}: GenerateButtonProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { clock } = useServices();
  const { language: appLanguage, formatNok, formatPeriod } = useFormat();
  const [language, setLanguage] = useState<Language>(DEFAULT_REPORT_LANGUAGE);
  // One id for the life of the sheet, so that a double tap saves one report.
  const [id] = useState(() => createUuid());
  const { mutate: saveReport, isPending } = useSaveReport((reportId) => {
    onDismiss();
    onGenerated(reportId);
  });

  function signReport(): void {
    saveReport(generateReport(source, preview, { id, signedAt: getNow(clock), language }));
  }

  const scope = `${t('common:tripCount', { count: preview.totals.tripCount })}, ${formatPeriod(preview.period)}`;
  return (
    <Sheet
      title={t('declaration.title')}
      onDismiss={onDismiss}
      footer={<Button icon="create-outline" label={t('declaration.sign')} isLoading={isPending} onPress={signReport} />}
    >
      <Card>
        <FigureRow isTotal label={scope} value={formatNok(preview.totals.totalNok)} />
        <AppText>{REPORT_TEXTS[appLanguage].declaration}</AppText>
        <AppText variant="caption" color="secondary">
          {t('declaration.signer', { name: source.profile?.displayName, email: source.email })}
        </AppText>
      </Card>
      <Column gap="xs">
        <AppText variant="label" color="secondary">
          {t('declaration.language')}
        </AppText>
        <SegmentedControl
          label={t('declaration.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      </Column>
    </Sheet>
  );
}

/** Generates the previewed claim or correction, once the driver has confirmed the declaration. */
export function GenerateButton(props: GenerateButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const canGenerate = canGenerateReport(props.preview);
  const label = props.preview.correctedClaim ? t('correction.generate') : t('generate');
  return (
    <>
      <Button icon="document-text-outline" label={label} isDisabled={!canGenerate} onPress={() => setIsOpen(true)} />
      {isOpen && canGenerate && <DeclarationSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
