import type { Trip } from '@veilogg/domain/records';
import { deleteTrips, isTripClaimed } from '@veilogg/domain/trips';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { showSuccessToast } from '../../../components/ui/toast';
import { useCommit } from '../../sync/hooks/use-commit';
import { useTripPanel } from './use-trip-panel';

export function useDeleteTrips(): (trips: Trip[]) => Promise<void> {
  const { t } = useTranslation(['trips', 'common']);
  const { confirm } = useConfirm();
  const { commitChangeSet } = useCommit();
  const { openTripId, closePanel } = useTripPanel();

  return async (trips) => {
    const count = trips.length;
    const reportNotice = trips.some(isTripClaimed) ? ` ${t('reportedEdit.message')}` : '';
    const isConfirmed = await confirm({
      title: t('deletion.title', { count }),
      message: t('deletion.message') + reportNotice,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    commitChangeSet(deleteTrips(trips), () => {
      if (trips.some(({ id }) => id === openTripId)) closePanel();
      showSuccessToast(t('deletion.done', { count }));
    });
  };
}
