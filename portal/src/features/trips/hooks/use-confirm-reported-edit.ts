import type { Trip } from '@veilogg/domain/records';
import { isTripClaimed } from '@veilogg/domain/trips';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui/ConfirmProvider';

/** The function resolves to true without asking when no report holds any of the trips. */
export function useConfirmReportedEdit(): (trips: Trip[]) => Promise<boolean> {
  const { t } = useTranslation('trips');
  const { confirm } = useConfirm();
  return async (trips) => {
    const count = trips.filter(isTripClaimed).length;
    if (count === 0) return true;
    return confirm({
      title: t('reportedEdit.title', { count }),
      message: t('reportedEdit.message'),
      confirmLabel: t('reportedEdit.confirm'),
    });
  };
}
