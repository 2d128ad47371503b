import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../components/ui';

/** Replaces the navigator after a render error. Retrying mounts a new navigator, at its first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('retry')} onPress={resetErrorBoundary} />}>
      <EmptyState icon="alert-circle-outline" tone="error" title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
