import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Trip } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { useSaveErrorToast } from '../../../components/ui';
import { commitChanges } from '../../../database/commit-changes';
import { useAccount } from '../../../providers/account-context';
import { useConfirmTripAction } from '../../trips/hooks/use-confirm-trip-action';

/** The mutation takes the id of an expense of `trip`, and asks first. */
export function useDeleteExpense(trip: Trip, onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { t } = useTranslation(['expenses', 'common']);
  const account = useAccount();
  const confirmTripAction = useConfirmTripAction();

  async function confirmAndDelete(expenseId: string): Promise<void> {
    const confirmation = {
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
    };
    if (!(await confirmTripAction([trip], { ...confirmation, isDestructive: true }))) return;
    await commitChanges(account, { deletions: [{ kind: 'expense', id: expenseId }] });
    onDeleted();
  }

  return useMutation({ mutationFn: confirmAndDelete, onError: useSaveErrorToast() });
}
