import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { StackNavigation } from '../../../navigation/navigation.types';
import { useAccount } from '../../../providers/account-context';
import { stopRecording } from '../services/recording.service';

/** Ends the recording and opens the trip that Start began. */
export function useStopTrip(): UseMutationResult<string[], Error, void> {
  const { t } = useTranslation('tracking');
  const account = useAccount();
  const navigation = useNavigation<StackNavigation>();
  return useMutation({
    mutationFn: () => stopRecording(account),
    onSuccess(tripIds) {
      const [tripId] = tripIds;
      if (tripId === undefined) return showToast({ message: t('commands.nothingToStop'), tone: 'info' });
      void account.services.haptics.signalSuccess();
      if (tripIds.length > 1) showToast({ message: t('tripWasDivided', { count: tripIds.length }), tone: 'info' });
      navigation.push('TripDetail', { tripId });
    },
    onError: () => showToast({ message: t('stopFailed'), tone: 'error' }),
  });
}
