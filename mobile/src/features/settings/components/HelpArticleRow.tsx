import { useNavigation } from '@react-navigation/native';
import { HELP_ARTICLES, type HelpArticleId } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { type IconName, ListRow } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';

const ARTICLE_ICONS: Record<HelpArticleId, IconName> = {
  monthlyReport: 'paper-plane-outline',
  workTravel: 'briefcase-outline',
  tolls: 'boat-outline',
  claimContents: 'document-text-outline',
  taxFreePart: 'pie-chart-outline',
  recording: 'battery-half-outline',
  automation: 'bluetooth-outline',
  privacy: 'shield-checkmark-outline',
  credits: 'map-outline',
};

export function HelpArticleRow({ articleId }: { articleId: HelpArticleId }): ReactElement {
  const { navigate } = useNavigation();
  const { title, summary } = HELP_ARTICLES[useLanguage()][articleId];
  return (
    <ListRow
      icon={ARTICLE_ICONS[articleId]}
      title={title}
      subtitle={summary}
      onPress={() => navigate('HelpArticle', { articleId })}
    />
  );
}
