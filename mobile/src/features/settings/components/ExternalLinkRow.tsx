import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName, ListRow, showToast } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';

interface ExternalLinkRowProps {
  url: string;
  title: string;
  subtitle?: string;
  icon?: IconName;
}

export function ExternalLinkRow({ url, ...content }: ExternalLinkRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { linking } = useServices();

  function openLink(): void {
    linking.openUrl(url).catch(() => showToast({ tone: 'error', message: t('help.linkFailed') }));
  }

  return <ListRow {...content} trailing={<Icon name="open-outline" />} onPress={openLink} />;
}
