import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Trip } from '@veilogg/domain/records';
import { combineTrips, describeMergeBlocker, formatRoute } from '@veilogg/domain/trips';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/api-error';
import { showToast } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { findStoredMergeBlocker } from '../services/claim.queries';
import { saveMergedTrips } from '../services/merge-trips.service';
import { useConfirmTripAction } from './use-confirm-trip-action';

type TripPair = [first: Trip, second: Trip];

/** Says why the trips cannot be merged, or shows the result and asks. */
export function useMergeTrips(onMerged: (tripId: string) => void): UseMutationResult<void, Error, TripPair> {
  const { t } = useTranslation(['trips', 'common']);
  const { language, formatKm } = useFormat();
  const account = useAccount();
  const confirmTripAction = useConfirmTripAction();

  async function confirmAndMerge([first, second]: TripPair): Promise<void> {
    const blocker = await account.database.read((database) => findStoredMergeBlocker(database, first, second));
    if (blocker) return showToast({ tone: 'error', message: describeMergeBlocker(blocker, language) });

    const mergedTrip = combineTrips(first, second);
    const isConfirmed = await confirmTripAction([first, second], {
      title: t('merge.title'),
      message: t('merge.message', {
        route: formatRoute(mergedTrip, language),
        distance: formatKm(mergedTrip.distanceKm),
      }),
      confirmLabel: t('merge.confirm'),
    });
    if (!isConfirmed) return;
    onMerged(await saveMergedTrips(account, first, second));
    showToast({ message: t('merge.done') });
  }

  return useMutation({
    mutationFn: confirmAndMerge,
    onError: (error) =>
      showToast({ tone: 'error', message: t(error instanceof ApiError ? 'trackUnavailable' : 'common:saveFailed') }),
  });
}
