import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/ui/Section';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ExportButton } from './ExportButton';
import { PasswordCard } from './PasswordCard';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [isDeleting, { open, close }] = useDisclosure();
  const deleteButton = (
    <Button variant="light" color="red" onClick={open}>
      {t('deletion.title')}
    </Button>
  );
  return (
    <>
      <PasswordCard />
      <SectionCard title={t('export.title')} description={t('export.description')} action={<ExportButton />} />
      <SectionCard title={t('deletion.title')} description={t('deletion.description')} action={deleteButton} />
      {isDeleting && <DeleteAccountDialog onClose={close} />}
    </>
  );
}
