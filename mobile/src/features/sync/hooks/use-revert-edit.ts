import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSaveErrorToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { revertFailedEdit } from '../services/failed-entries.service';

/** Returns a function that asks, and then discards the record's failed edit. */
export function useRevertEdit(): (recordKey: string) => void {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const confirm = useConfirm();

  async function confirmAndRevert(recordKey: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revert.title'),
      message: t('revert.message'),
      confirmLabel: t('revert.action'),
      isDestructive: true,
    });
    if (isConfirmed) await revertFailedEdit(account, recordKey);
  }

  return useMutation({ mutationFn: confirmAndRevert, onError: useSaveErrorToast() }).mutate;
}
