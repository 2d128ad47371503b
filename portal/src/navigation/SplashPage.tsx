import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Wordmark } from '../components/ui/Wordmark';

export function SplashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Center h="100dvh" role="progressbar" aria-label={t('loading')}>
      <Wordmark />
    </Center>
  );
}
