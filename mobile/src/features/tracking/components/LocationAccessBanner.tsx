import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { useLocationAccess } from '../hooks/use-location-access';
import { findAccessBlocker } from '../services/location-access';

export function LocationAccessBanner(): ReactElement | null {
  const { t } = useTranslation(['tracking', 'common']);
  const { linking } = useServices();
  const { data: access } = useLocationAccess();
  const blocker = access && findAccessBlocker(access);
  if (!blocker && access?.permission !== 'whileUsing') return null;

  const problem = blocker ?? 'whileUsing';
  const openSettings = blocker === 'serviceOff' ? linking.openLocationSettings : linking.openAppSettings;
  return (
    <Banner
      tone={blocker ? 'error' : 'warning'}
      icon="location"
      title={t(`access.${problem}.title`)}
      message={t(`access.${problem}.message`)}
      action={{ label: t('common:openSettings'), onPress: openSettings }}
    />
  );
}
