import { Button, Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrailSignOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card } from '../components/ui/Card';
import { CrashMessage } from '../components/ui/CrashMessage';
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

export function CrashPage(): ReactElement {
  return (
    <Center component="main" h="100dvh">
      <CrashMessage />
    </Center>
  );
}
