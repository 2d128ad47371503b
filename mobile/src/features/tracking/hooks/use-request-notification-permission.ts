import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/services-context';

/** Resolves to whether notifications are allowed. */
export function useRequestNotificationPermission(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation('tracking');
  const { notifications } = useServices();
  return useMutation({ mutationFn: () => notifications.requestPermission(t('notifications.channelName')) });
}
