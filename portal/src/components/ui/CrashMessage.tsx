import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarningOutline } from 'react-icons/io5';
import { EmptyState } from './EmptyState';

/** Shown for a rendering error, and for code that could not be downloaded. */
export function CrashMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={IoWarningOutline} tone="error" title={t('crash.title')} description={t('crash.message')}>
      <Button onClick={() => window.location.reload()}>{t('crash.action')}</Button>
    </EmptyState>
  );
}
