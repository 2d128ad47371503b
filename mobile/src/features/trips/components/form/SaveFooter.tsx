import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../../components/ui';

/** Names the invalid fields, which in this long form may be off screen. */
export function SaveFooter({ isSaving, onSave }: { isSaving: boolean; onSave: () => void }): ReactElement {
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
      <Button label={t('common:save')} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
