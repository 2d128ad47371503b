import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { useSignOut } from '../../auth/hooks/use-sign-out';
import { ExternalLinkRow } from './ExternalLinkRow';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'account' });
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  // The server serves the portal at the root of its API.
  const portalUrl = useServices().http.getUri();
  return (
    <>
      <Section title={t('title')}>
        <ListCard>
          <ExternalLinkRow url={portalUrl} icon="laptop-outline" title={t('portal')} subtitle={t('portalHint')} />
          <ListRow icon="key-outline" title={t('password')} onPress={() => navigate('ChangePassword')} />
          <ListRow icon="download-outline" title={t('export')} onPress={() => navigate('ExportData')} />
          <ListRow icon="log-out-outline" title={t('signOut')} onPress={signOut} />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow icon="trash-outline" tone="error" title={t('delete')} onPress={() => navigate('DeleteAccount')} />
      </ListCard>
    </>
  );
}
