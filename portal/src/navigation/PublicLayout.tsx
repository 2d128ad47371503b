import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';
import { LanguageControl } from '../components/ui/LanguageControl';
import { Wordmark } from '../components/ui/Wordmark';
import classes from './layout.module.css';

export function PublicLayout(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <header className={classes.publicHeader}>
        <Group justify="space-between" maw={1000} mx="auto">
          <Wordmark />
          <Group gap="sm">
            <LanguageControl />
            <Button component={Link} to="/sign-in">
              {t('signIn.title')}
            </Button>
          </Group>
        </Group>
      </header>
      <main className={classes.publicMain}>
        <Outlet />
      </main>
    </>
  );
}
