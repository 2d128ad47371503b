import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Trip } from '@veilogg/domain/records';
import { deleteTrips } from '@veilogg/domain/trips';
import { useTranslation } from 'react-i18next';
import { showToast, useSaveErrorToast } from '../../../components/ui';
import { commitChanges } from '../../../database/commit-changes';
import { useAccount } from '../../../providers/account-context';
import { useConfirmTripAction } from './use-confirm-trip-action';

/** Asks first. */
export function useDeleteTrips(onDeleted?: () => void): UseMutationResult<void, Error, Trip[]> {
  const { t } = useTranslation(['trips', 'common']);
  const account = useAccount();
  const confirmTripAction = useConfirmTripAction();

  async function confirmAndDelete(trips: Trip[]): Promise<void> {
    const count = trips.length;
    const isConfirmed = await confirmTripAction(trips, {
      title: t('deletion.title', { count }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitChanges(account, deleteTrips(trips));
    onDeleted?.();
    showToast({ message: t('deletion.done', { count }) });
  }

  return useMutation({ mutationFn: confirmAndDelete, onError: useSaveErrorToast() });
}
