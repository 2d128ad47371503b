import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describe-error';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const retryButton = onRetry && (
    <Button size="xs" variant="default" onClick={() => onRetry()}>
      {t('retry')}
    </Button>
  );
  return (
    <Banner tone="error" action={retryButton}>
      {describeError(error)}
    </Banner>
  );
}
