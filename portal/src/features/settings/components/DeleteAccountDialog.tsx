import { Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Dialog } from '../../../components/ui/Dialog';
import { DialogActions } from '../../../components/ui/DialogActions';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { showSuccessToast } from '../../../components/ui/toast';
import { useAccount } from '../../account/hooks/use-account';
import { deleteAccount } from '../../account/services/account.service';
import { ExportButton } from './ExportButton';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { email } = useAccount();
  const { confirm, isConfirming } = useConfirm();
  const deletion = useMutation({ mutationFn: deleteAccount, onSuccess: () => showSuccessToast(t('done')) });

  async function confirmAgain(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('finalTitle'),
      message: t('finalMessage', { email }),
      confirmLabel: t('finalConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Dialog title={t('question')} isActive={!isConfirming} onClose={onClose}>
      <Stack>
        <Text size="sm">{t('message')}</Text>
        <ExportButton />
        <ErrorBanner error={deletion.error} onRetry={deletion.mutate} />
        <DialogActions
          confirmLabel={t('continue')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={confirmAgain}
          onCancel={onClose}
        />
      </Stack>
    </Dialog>
  );
}
