import type { Trip } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { type Confirmation, useConfirm } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { countClaimedTrips } from '../services/claim.queries';

/** For a change of `trips` that always asks: one dialog, which also says so if a sent report holds one of them. */
export function useConfirmTripAction(): (trips: Trip[], confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation('trips');
  const account = useAccount();
  const confirm = useConfirm();

  return async (trips, confirmation) => {
    const count = await account.database.read((database) => countClaimedTrips(database, trips));
    if (count === 0) return confirm(confirmation);
    return confirm({ ...confirmation, message: `${confirmation.message}\n\n${t('claimChange.message', { count })}` });
  };
}
