import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { LanguageControl } from '../../../components/ui/LanguageControl';
import { Wordmark } from '../../../components/ui/Wordmark';
import classes from './AuthPage.module.css';
import { RouteIllustration } from './RouteIllustration';

interface AuthPageProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthPage({ title, description, children }: AuthPageProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  useDocumentTitle(`${title} · Veilogg`);
  return (
    <main className={classes.page}>
      <div className={classes.formColumn}>
        <Wordmark />
        <Stack w="100%" maw={380} mx="auto">
          <Title>{title}</Title>
          <Text c="dimmed" mt={-8}>
            {description}
          </Text>
          {children}
        </Stack>
        <Group gap="lg">
          <Anchor component={Link} to="/help" size="sm">
            {t('common:navigation.help')}
          </Anchor>
          <Anchor component={Link} to="/help/privacy" size="sm" mr="auto">
            {t('common:navigation.privacy')}
          </Anchor>
          <LanguageControl />
        </Group>
      </div>
      <div className={classes.promise}>
        <RouteIllustration />
        <Text fz={34} fw={800} lh={1.15} lts="-0.02em" maw={500} mt="lg">
          {t('promise.title')}
        </Text>
        <Text size="lg" c="dimmed" maw={500}>
          {t('promise.description')}
        </Text>
      </div>
    </main>
  );
}
