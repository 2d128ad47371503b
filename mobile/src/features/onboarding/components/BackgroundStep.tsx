import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, Button, ListCard, ListRow } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { useLocationAccess, useRequestLocationPermission } from '../../tracking/hooks/use-location-access';
import { useRequestNotificationPermission } from '../../tracking/hooks/use-request-notification-permission';
import { StepLayout } from './StepLayout';

export function BackgroundStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { linking } = useServices();
  const permission = useLocationAccess().data?.permission;
  const locationRequest = useRequestLocationPermission();
  const notificationRequest = useRequestNotificationPermission();

  function requestNotifications(): void {
    notificationRequest.mutate(undefined, { onSettled: onDone });
  }

  function requestPermissions(): void {
    if (permission === 'whileUsing') locationRequest.mutate('background', { onSettled: requestNotifications });
    else requestNotifications();
  }

  const footer = (
    <>
      <Button
        label={t('common:continue')}
        isLoading={locationRequest.isPending || notificationRequest.isPending}
        onPress={requestPermissions}
      />
      {/* Google Play asks for a way to decline before the system's prompt; Apple's guidelines allow none. */}
      {Platform.OS === 'android' && (
        <Button variant="text" label={t('background.skip')} onPress={requestNotifications} />
      )}
    </>
  );
  return (
    <StepLayout
      stepNumber={4}
      icon="phone-portrait-outline"
      title={t('background.title')}
      description={t('background.description')}
      footer={footer}
    >
      {permission === 'denied' && (
        <Banner
          tone="warning"
          message={t('background.denied')}
          action={{ label: t('common:openSettings'), onPress: linking.openAppSettings }}
        />
      )}
      <ListCard>
        <ListRow icon="navigate-outline" title={t('background.always')} subtitle={t('background.alwaysHint')} />
        <ListRow
          icon="notifications-outline"
          title={t('background.notifications')}
          subtitle={t('background.notificationsHint')}
        />
      </ListCard>
    </StepLayout>
  );
}
