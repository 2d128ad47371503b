import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';

/** For a track or receipt that was saved on another device. */
export function DownloadErrorBanner({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
