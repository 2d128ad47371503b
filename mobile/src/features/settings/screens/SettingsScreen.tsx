import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui';
import { AccountSettings } from '../components/AccountSettings';
import { AppSettings } from '../components/AppSettings';
import { HelpSettings } from '../components/HelpSettings';
import { LogbookSettings } from '../components/LogbookSettings';
import { RecordingSettings } from '../components/RecordingSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <LogbookSettings />
      <RecordingSettings />
      <AppSettings />
      <HelpSettings />
      <AccountSettings />
    </Screen>
  );
}
