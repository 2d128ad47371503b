import {
  applyAgreedRateForm,
  createAgreedRate,
  saveAgreedRate,
  toAgreedRateFormValues,
} from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '../../../components/record-editor/RecordEditor';
import { useEditedRecord } from '../../../components/record-editor/use-edited-record';
import { Card, DateTimeField, TextField } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';
import { getRateTables } from '../../../database/record.queries';
import { useLanguage } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { useToday } from '../hooks/use-today';
import { INPUT_PROPS } from '../input-props';

export function AgreedRateEditorScreen({ route }: ScreenProps<'AgreedRateEditor'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const language = useLanguage();
  const today = useToday();
  const { data: agreedRates = [] } = useRecords('agreedRate');
  const query = useEditedRecord('agreedRate', route.params?.agreedRateId, async (newId, database) =>
    createAgreedRate(newId, today, await getRateTables(database)),
  );
  return (
    <RecordEditor
      title={t('agreedRate')}
      query={query}
      toFormValues={(agreedRate) => toAgreedRateFormValues(agreedRate, language)}
      applyForm={applyAgreedRateForm}
      buildChanges={(agreedRate) => saveAgreedRate(agreedRate, agreedRates)}
      buildDeletion={({ id }) => ({
        name: t('deleteName'),
        message: t('deleteMessage'),
        changes: { deletions: [{ kind: 'agreedRate', id }] },
      })}
    >
      {(control) => (
        <Card>
          <TextField
            control={control}
            name="perKmNok"
            label={t('perKm')}
            suffix={t('unit')}
            isLarge
            {...INPUT_PROPS.rate}
          />
          <TextField
            control={control}
            name="passengerPerKmNok"
            label={t('passenger')}
            suffix={t('unit')}
            {...INPUT_PROPS.rate}
          />
          <DateTimeField
            control={control}
            name="validFrom"
            mode="date"
            label={t('validFrom')}
            hint={t('validFromHint')}
          />
        </Card>
      )}
    </RecordEditor>
  );
}
