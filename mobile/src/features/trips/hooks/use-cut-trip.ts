import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toOsloMonth } from '@veilogg/domain/format';
import type { Trip } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { showToast, useSaveErrorToast } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { type CutChoice, type CutMode, cutTrip } from '../services/cut-trip.service';
import { useConfirmClaimChange } from './use-confirm-claim-change';
import { useConfirmTripAction } from './use-confirm-trip-action';

/** A split ends in the Logbook, which shows both parts. A trim cannot be undone, so it always asks first. */
export function useCutTrip(trip: Trip, mode: CutMode): UseMutationResult<void, Error, CutChoice> {
  const { t } = useTranslation('trips');
  const { formatKm } = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const confirmClaimChange = useConfirmClaimChange();
  const confirmTripAction = useConfirmTripAction();

  async function confirmAndSplit(choice: CutChoice): Promise<void> {
    if (!(await confirmClaimChange([trip]))) return;
    await cutTrip(account, trip, 'split', choice);
    navigation.navigate('Tabs', { screen: 'Logbook', params: { month: toOsloMonth(trip.startedAt) } }, { pop: true });
    showToast({ message: t('split.done') });
  }

  async function confirmAndTrim(choice: CutChoice): Promise<void> {
    const isConfirmed = await confirmTripAction([trip], {
      title: t('trim.confirmTitle', { distance: formatKm(choice.cut.second.distanceKm) }),
      message: t('trim.confirmMessage'),
      confirmLabel: t('trim.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cutTrip(account, trip, 'trim', choice);
    navigation.goBack();
    showToast({ message: t('trim.done') });
  }

  return useMutation({ mutationFn: mode === 'split' ? confirmAndSplit : confirmAndTrim, onError: useSaveErrorToast() });
}
