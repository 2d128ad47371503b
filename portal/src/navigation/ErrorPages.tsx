import { Button, Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrailSignOutline, IoWarningOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.heading')}>
      <Card>
        <EmptyState icon={IoTrailSignOutline} title={t('notFound.title')} description={t('notFound.message')}>
          <Button component={Link} to="/logbook">
            {t('notFound.action')}
          </Button>
        </EmptyState>
      </Card>
    </Page>
  );
}

/** Shown for a rendering error, and for a page whose code could not be downloaded. */
export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Center component="main" h="100dvh">
      <EmptyState icon={IoWarningOutline} tone="error" title={t('crash.title')} description={t('crash.message')}>
        <Button onClick={() => window.location.reload()}>{t('crash.action')}</Button>
      </EmptyState>
    </Center>
  );
}
