import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow } from '../../../components/ui';
import { useRequestLocationPermission } from '../../tracking/hooks/use-location-access';
import { StepLayout } from './StepLayout';

export function LocationStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const request = useRequestLocationPermission();
  const footer = (
    <Button
      label={t('common:continue')}
      isLoading={request.isPending}
      onPress={() => request.mutate('foreground', { onSettled: onDone })}
    />
  );
  return (
    <StepLayout
      stepNumber={3}
      icon="navigate-outline"
      title={t('location.title')}
      description={t('location.description')}
      footer={footer}
    >
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('location.onlyTrips')}
          subtitle={t('location.onlyTripsHint')}
        />
        <ListRow icon="eye-off-outline" title={t('location.private')} subtitle={t('location.privateHint')} />
        <ListRow
          icon="battery-half-outline"
          tone="warning"
          title={t('location.battery')}
          subtitle={t('location.batteryHint')}
        />
      </ListCard>
    </StepLayout>
  );
}
