import { HELP_ARTICLES } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { ListCard, Screen } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { ExternalLinkRow } from '../components/ExternalLinkRow';
import { HelpSectionCard } from '../components/HelpSectionCard';

export function HelpArticleScreen({ route }: ScreenProps<'HelpArticle'>): ReactElement {
  const { title, sections, links } = HELP_ARTICLES[useLanguage()][route.params.articleId];
  return (
    <Screen title={title}>
      {sections.map((section) => (
        <HelpSectionCard key={section.heading} {...section} />
      ))}
      {links && (
        <ListCard>
          {links.map(({ label, url }) => (
            <ExternalLinkRow key={url} url={url} title={label} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
