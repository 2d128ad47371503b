import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { HelpArticleRow } from './HelpArticleRow';

export function HelpSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'help' });
  const { navigate } = useNavigation();
  return (
    <Section title={t('section')}>
      <ListCard>
        <ListRow icon="help-circle-outline" title={t('title')} subtitle={t('hint')} onPress={() => navigate('Help')} />
        <HelpArticleRow articleId="privacy" />
        <HelpArticleRow articleId="credits" />
      </ListCard>
    </Section>
  );
}
