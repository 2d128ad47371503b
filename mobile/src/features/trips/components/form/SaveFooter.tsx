import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../../../../components/ui';

interface SaveFooterProps {
  suggestionCount: number;
  isSaving: boolean;
  onShowSuggestions: () => void;
  onSave: () => void;
}

/** Points out invalid fields and open suggestions, which in this long form may be off screen. */
export function SaveFooter({ suggestionCount, isSaving, onShowSuggestions, onSave }: SaveFooterProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { errors } = useFormState<TripFormValues>();
  const invalidLabels = Object.entries(t('fields', { returnObjects: true })).flatMap(([field, label]) =>
    field in errors ? [label] : [],
  );
  return (
    <>
      {invalidLabels.length > 0 && (
        <AppText variant="label" color="error" align="center" numberOfLines={2}>
          {t('form.checkFields', { fields: invalidLabels.join(', ') })}
        </AppText>
      )}
      <Row gap="sm" align="stretch">
        {suggestionCount > 0 && (
          <Button
            variant="secondary"
            icon="bulb-outline"
            label={t('form.suggestionCount', { count: suggestionCount })}
            onPress={onShowSuggestions}
            style={styles.suggestions}
          />
        )}
        <Button label={t('common:save')} isLoading={isSaving} onPress={onSave} style={styles.save} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
