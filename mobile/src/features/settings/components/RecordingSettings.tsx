import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Section, ToggleRow } from '../../../components/ui';
import { usePreference } from '../../../preferences/use-preference';
import { ChoiceRow } from './ChoiceRow';
import { HelpArticleRow } from './HelpArticleRow';

const ACCURACY_MODES = ['high', 'balanced'] as const;

export function RecordingSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'recording' });
  const [accuracyMode, setAccuracyMode] = usePreference('accuracyMode');
  const [autoPause, setAutoPause] = usePreference('autoPause');
  const [linkAutomation, setLinkAutomation] = usePreference('linkAutomation');
  const accuracyOptions = ACCURACY_MODES.map((mode) => ({
    value: mode,
    label: t(mode),
    description: t(`${mode}Hint`),
  }));

  return (
    <Section title={t('title')}>
      <ListCard>
        <ChoiceRow
          icon="locate-outline"
          title={t('accuracy')}
          options={accuracyOptions}
          value={accuracyMode}
          onChange={setAccuracyMode}
        />
        <ToggleRow
          icon="pause-outline"
          title={t('autoPause')}
          subtitle={t('autoPauseHint')}
          isChecked={autoPause}
          onChange={setAutoPause}
        />
        <ToggleRow
          icon="link-outline"
          title={t('linkAutomation')}
          subtitle={t('linkAutomationHint')}
          isChecked={linkAutomation}
          onChange={setLinkAutomation}
        />
        {linkAutomation && <HelpArticleRow articleId="automation" />}
      </ListCard>
    </Section>
  );
}
