import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Screen } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { AccountSettings } from '../components/AccountSettings';
import { AppSettings } from '../components/AppSettings';
import { HelpSettings } from '../components/HelpSettings';
import { LogbookSettings } from '../components/LogbookSettings';
import { RecordingSettings } from '../components/RecordingSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['common', 'settings']);
  const { appVersion } = useServices();
  return (
    <Screen title={t('tabs.Settings')}>
      <LogbookSettings />
      <RecordingSettings />
      <AppSettings />
      <HelpSettings />
      <AccountSettings />
      <AppText variant="caption" color="secondary" align="center" selectable>
        {t('settings:app.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
