import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, ToggleRow } from '../../../components/ui';
import { usePreference } from '../../../preferences/use-preference';
import { useServices } from '../../../providers/services-context';
import { useRequestNotificationPermission } from '../../tracking/hooks/use-request-notification-permission';

export function MonthlyReminderRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { linking } = useServices();
  const permissionRequest = useRequestNotificationPermission();
  const [monthlyReminder, setMonthlyReminder] = usePreference('monthlyReminder');

  function handlePermission(isGranted: boolean): void {
    if (isGranted) return;
    const action = { label: t('common:openSettings'), onPress: linking.openAppSettings };
    showToast({ tone: 'warning', message: t('app.notificationsDenied'), action });
  }

  function toggleReminder(isEnabled: boolean): void {
    setMonthlyReminder(isEnabled);
    if (isEnabled) permissionRequest.mutate(undefined, { onSuccess: handlePermission });
  }

  return (
    <ToggleRow
      icon="notifications-outline"
      title={t('app.monthlyReminder')}
      subtitle={t('app.monthlyReminderHint')}
      isChecked={monthlyReminder}
      onChange={toggleReminder}
    />
  );
}
