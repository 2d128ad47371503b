import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { usePreference } from '../../../preferences/use-preference';
import { useSyncSummary } from '../../sync/hooks/use-sync-summary';
import { ChoiceRow } from './ChoiceRow';
import { MonthlyReminderRow } from './MonthlyReminderRow';

const LANGUAGE_CHOICES = ['system', 'nb', 'en'] as const;
const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;

export function AppSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'app' });
  const { navigate } = useNavigation();
  const syncSummary = useSyncSummary();
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <Section title={t('title')}>
      <ListCard>
        <MonthlyReminderRow />
        <ChoiceRow
          icon="language-outline"
          title={t('language')}
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(value) }))}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('appearance')}
          options={APPEARANCE_CHOICES.map((value) => ({ value, label: t(value) }))}
          value={appearance}
          onChange={setAppearance}
        />
        <ListRow
          icon={syncSummary.icon}
          tone={syncSummary.tone}
          title={t('sync')}
          subtitle={syncSummary.title}
          onPress={() => navigate('SyncStatus')}
        />
      </ListCard>
    </Section>
  );
}
