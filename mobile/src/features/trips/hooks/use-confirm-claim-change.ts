import type { Trip } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { countClaimedTrips } from '../services/claim.queries';

/** Returns a function to call before changing `trips` or their expenses. It asks only if a sent report holds one. */
export function useConfirmClaimChange(): (trips: Trip[]) => Promise<boolean> {
  const { t } = useTranslation('trips');
  const account = useAccount();
  const confirm = useConfirm();

  return async (trips) => {
    const count = await account.database.read((database) => countClaimedTrips(database, trips));
    if (count === 0) return true;
    return confirm({
      title: t('claimChange.title', { count }),
      message: t('claimChange.message', { count }),
      confirmLabel: t('claimChange.confirm'),
    });
  };
}
