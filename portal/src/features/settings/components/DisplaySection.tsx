import { SegmentedControl, useMantineColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoContrastOutline, IoLanguageOutline } from 'react-icons/io5';
import { LanguageControl } from '../../../components/ui/LanguageControl';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'display' });
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const options = COLOR_SCHEMES.map((scheme) => ({ value: scheme, label: t(`colorSchemes.${scheme}`) }));
  return (
    <SectionCard title={t('title')} description={t('description')}>
      <List>
        <ListRow icon={IoLanguageOutline} title={t('language')}>
          <LanguageControl />
        </ListRow>
        <ListRow icon={IoContrastOutline} title={t('appearance')}>
          <SegmentedControl aria-label={t('appearance')} data={options} value={colorScheme} onChange={setColorScheme} />
        </ListRow>
      </List>
    </SectionCard>
  );
}
