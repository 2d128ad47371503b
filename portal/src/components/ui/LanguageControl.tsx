import { SegmentedControl } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/use-format';

export function LanguageControl(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const language = useLanguage();
  return (
    <SegmentedControl
      aria-label={t('display.language')}
      data={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => void i18n.changeLanguage(value)}
    />
  );
}
