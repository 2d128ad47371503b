import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row, SearchInput } from '../../../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme';
import type { LogbookSearch } from '../../hooks/use-logbook-trips';

interface SearchHeaderProps {
  search: LogbookSearch;
  matchCount: number;
  onChange: (search: LogbookSearch) => void;
}

export function SearchHeader({ search, matchCount, onChange }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <View>
      <SearchInput
        label={t('search.label')}
        value={search.text}
        autoFocus
        onChange={(text) => onChange({ ...search, text })}
      />
      <Row isWrapping justify="space-between" gap="xs" style={styles.scope}>
        <AppText variant="caption" color="secondary" aria-live="polite">
          {t(search.includesAllYears ? 'search.allYearsCount' : 'search.lastYearCount', { count: matchCount })}
        </AppText>
        {!search.includesAllYears && (
          <Button
            variant="text"
            label={t('search.includeAllYears')}
            onPress={() => onChange({ ...search, includesAllYears: true })}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { alignContent: 'center', minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.md, paddingLeft: SPACING.xs },
});
