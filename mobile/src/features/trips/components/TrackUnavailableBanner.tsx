import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';

export function TrackUnavailableBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('trackUnavailable')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
