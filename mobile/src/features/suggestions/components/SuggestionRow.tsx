import type { Suggestion } from '@veilogg/domain/records';
import { describeSuggestion } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type IconName, ListRow, Row } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { EXPENSE_KIND_ICONS } from '../../expenses/components/expense-kind-icons';
import type { SuggestionAnswers } from '../hooks/use-suggestion-answers';

const KIND_ICONS: Record<Suggestion['kind'], IconName> = {
  ...EXPENSE_KIND_ICONS,
  passenger: 'people-outline',
};

interface SuggestionRowProps {
  suggestion: Suggestion;
  answers: SuggestionAnswers;
}

export function SuggestionRow({ suggestion, answers }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('suggestions');
  const { title, detail } = describeSuggestion(suggestion, useLanguage());
  const { kind, status, isUncertain, ferryKm } = suggestion;
  const dismissLabel = t(ferryKm > 0 ? 'noFare' : 'dismiss');
  return (
    <View style={styles.container}>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={isUncertain ? 'warning' : 'info'}
        title={title}
        subtitle={detail}
        badge={isUncertain ? t('uncertain') : undefined}
      />
      {status === 'open' && (
        <Row isWrapping gap="sm" style={styles.actions}>
          <Button
            variant="text"
            label={dismissLabel}
            accessibilityLabel={`${dismissLabel}: ${title}`}
            onPress={() => answers.dismiss(suggestion)}
            style={styles.action}
          />
          <Button
            variant="secondary"
            icon="checkmark"
            label={t('accept')}
            accessibilityLabel={`${t('accept')}: ${title}`}
            onPress={() => answers.accept([suggestion])}
            style={styles.action}
          />
        </Row>
      )}
      {ferryKm > 0 && <Button variant="text" label={t('denyFerry')} onPress={() => answers.denyFerry(suggestion)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%', minHeight: MIN_TOUCH_SIZE },
});
