import { Box, Button } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { Banner } from '../components/ui/Banner';
import { DiscardGuard } from './DiscardGuard';
import classes from './layout.module.css';
import { Sidebar } from './Sidebar';

export function AppLayout(): ReactElement {
  const { t } = useTranslation();
  const { online: isOnline } = useNetwork();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <div className={classes.app}>
      <Button className={classes.skipLink} onClick={() => mainRef.current?.focus()}>
        {t('navigation.skip')}
      </Button>
      <Sidebar />
      <main ref={mainRef} className={classes.main} tabIndex={-1}>
        {!isOnline && (
          <Box mb="md">
            <Banner tone="warning">{t('offline')}</Banner>
          </Box>
        )}
        <Outlet />
      </main>
      <DiscardGuard />
    </div>
  );
}
