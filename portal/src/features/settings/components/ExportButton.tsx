import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { useAction } from '../../../hooks/use-action';
import { downloadExport } from '../../account/services/account.service';

export function ExportButton(): ReactElement {
  const { t } = useTranslation('settings');
  const download = useAction(downloadExport);
  return (
    <Button
      variant="default"
      leftSection={<IoDownloadOutline size={17} aria-hidden />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {t('export.button')}
    </Button>
  );
}
