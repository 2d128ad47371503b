import { Button, Group, Paper, SegmentedControl, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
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
import { getNow } from '../../../api/server-clock';
import { Dialog } from '../../../components/ui/Dialog';
import { DialogActions } from '../../../components/ui/DialogActions';
import { LANGUAGE_OPTIONS } from '../../../i18n/language-options';
import { useLanguage } from '../../../i18n/use-format';
import { createId } from '../../../platform/create-id';
import { useStoreReport } from '../hooks/use-store-report';

interface GenerateButtonProps {
  label: string;
  source: ReportSource;
  preview: ReportPreview;
}

/** Asks the driver to sign the declaration, then freezes `preview` as a report. */
export function GenerateButton({ label, source, preview }: GenerateButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const { declaration, declarationTitle } = REPORT_TEXTS[useLanguage()];
  const [isOpen, { open, close }] = useDisclosure();
  const [language, setLanguage] = useState(DEFAULT_REPORT_LANGUAGE);
  const { storeReport, isStoring } = useStoreReport();
  const canGenerate = canGenerateReport(preview);

  function signReport(): void {
    storeReport(generateReport(source, preview, { id: createId(), signedAt: getNow(), language }));
  }

  return (
    <>
      <Button size="md" mt={4} disabled={!canGenerate} onClick={open}>
        {label}
      </Button>
      {isOpen && canGenerate && (
        <Dialog title={declarationTitle} onClose={close}>
          <Stack>
            <Paper p="md" radius="lg" bg="var(--color-inset)">
              {declaration}
            </Paper>
            <Text size="sm" c="dimmed">
              {t('declaration.signer', { name: source.profile?.displayName ?? '', email: source.email })}
            </Text>
            <Group justify="space-between">
              <Text size="sm" fw={600}>
                {t('declaration.language')}
              </Text>
              <SegmentedControl
                aria-label={t('declaration.language')}
                data={LANGUAGE_OPTIONS}
                value={language}
                onChange={setLanguage}
              />
            </Group>
            <DialogActions
              confirmLabel={t('declaration.sign')}
              isBusy={isStoring}
              onConfirm={signReport}
              onCancel={close}
            />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
