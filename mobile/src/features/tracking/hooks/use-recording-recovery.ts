import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { usePreference } from '../../../preferences/use-preference';
import { useAccount } from '../../../providers/account-context';
import { resumeRecording } from '../services/recording.service';

/** Resumes a running recording at launch, on each return to the foreground, and when one of its settings changes. */
export function useRecordingRecovery(): void {
  const { t } = useTranslation('tracking');
  const account = useAccount();
  const [accuracyMode] = usePreference('accuracyMode');
  const [autoPause] = usePreference('autoPause');
  const { mutate: resume } = useMutation({
    mutationFn: () => resumeRecording(account),
    onSuccess(tripIds) {
      if (tripIds.length > 0) showToast({ message: t('recordingExpired'), tone: 'info' });
    },
    onError: () => showToast({ message: t('stopFailed'), tone: 'error' }),
  });

  useEffect(() => {
    resume();
    return account.services.appState.subscribeToForeground(() => resume());
  }, [account, accuracyMode, autoPause, resume]);
}
