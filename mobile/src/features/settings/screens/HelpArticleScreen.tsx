import { HELP_ARTICLES } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, Screen, showToast } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { useServices } from '../../../providers/services-context';
import { HelpSectionCard } from '../components/HelpSectionCard';

export function HelpArticleScreen({ route }: ScreenProps<'HelpArticle'>): ReactElement {
  const { t } = useTranslation('settings');
  const { linking } = useServices();
  const { title, sections, links } = HELP_ARTICLES[useLanguage()][route.params.articleId];

  function openLink(url: string): void {
    linking.openUrl(url).catch(() => showToast({ tone: 'error', message: t('help.linkFailed') }));
  }

  return (
    <Screen title={title}>
      {sections.map((section) => (
        <HelpSectionCard key={section.heading} {...section} />
      ))}
      {links && (
        <ListCard>
          {links.map(({ label, url }) => (
            <ListRow key={url} title={label} trailing={<Icon name="open-outline" />} onPress={() => openLink(url)} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
