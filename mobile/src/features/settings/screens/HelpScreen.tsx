import { HELP_TOPIC_IDS } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Screen } from '../../../components/ui';
import { HelpArticleRow } from '../components/HelpArticleRow';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('help.title')}>
      <ListCard>
        {HELP_TOPIC_IDS.map((articleId) => (
          <HelpArticleRow key={articleId} articleId={articleId} />
        ))}
      </ListCard>
    </Screen>
  );
}
