import { HELP_ARTICLES, HELP_TOPIC_IDS, type HelpArticleId } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';
import { Page } from '../../../components/ui/Page';
import { SubNavigation } from '../../../components/ui/SubNavigation';
import { useLanguage } from '../../../i18n/use-format';
import { Article } from '../components/Article';

const ARTICLE_IDS: HelpArticleId[] = [...HELP_TOPIC_IDS, 'privacy', 'credits'];

export function HelpPage(): ReactElement {
  const { t } = useTranslation();
  const params = useParams();
  const articles = HELP_ARTICLES[useLanguage()];
  const articleId = ARTICLE_IDS.find((id) => id === params.articleId);
  if (!articleId) return <Navigate to={`/help/${HELP_TOPIC_IDS[0]}`} replace />;

  const links = ARTICLE_IDS.map((id) => ({ to: `/help/${id}`, label: articles[id].title }));
  return (
    <Page title={t('navigation.help')} maxWidthPx={1000}>
      <SubNavigation label={t('navigation.help')} links={links}>
        <Article article={articles[articleId]} />
      </SubNavigation>
    </Page>
  );
}
