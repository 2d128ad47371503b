import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { canRecord } from '../services/location-access';
import { startRecording } from '../services/recording.service';
import { useRequestLocationPermission } from './use-location-access';
import { useRequestNotificationPermission } from './use-request-notification-permission';

/** Starts nothing while location access is blocked: Home's banner then says what to change. */
export function useStartTrip(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('tracking');
  const account = useAccount();
  const { mutateAsync: requestPermission } = useRequestLocationPermission();
  const { mutate: requestNotificationPermission } = useRequestNotificationPermission();
  return useMutation({
    async mutationFn() {
      // The system shows a prompt only while the permission is undecided, as after "Allow once".
      if (!canRecord(await requestPermission('foreground'))) return;
      await startRecording(account);
      void account.services.haptics.signalSuccess();
      // Onboarding asks too, but a driver who signs in on a new phone does not see it.
      requestNotificationPermission();
    },
    onError: () => showToast({ message: t('startFailed'), tone: 'error' }),
  });
}
