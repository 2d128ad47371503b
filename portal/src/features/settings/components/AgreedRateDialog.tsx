import { Group, TextInput } from '@mantine/core';
import { type AgreedRate, UNSAVED } from '@veilogg/domain/records';
import { applyAgreedRateForm, saveAgreedRate, toAgreedRateFormValues } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/ui/DateTimeFields';
import { FormDialog } from '../../../components/ui/FormDialog';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { useRecordEditor } from '../../sync/hooks/use-record-editor';

export function AgreedRateDialog({
  agreedRate,
  onClose,
}: {
  agreedRate: AgreedRate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'rates' });
  const language = useLanguage();
  const { rateTables } = useAccount();
  const editor = useRecordEditor({
    storedValues: toAgreedRateFormValues(agreedRate, language),
    applyForm: (values) => applyAgreedRateForm(agreedRate, values),
    createChanges: (record) => saveAgreedRate(record, rateTables.agreedRates),
    onSaved: onClose,
  });
  const { form } = editor;
  return (
    <FormDialog title={t(agreedRate.updatedAt === UNSAVED ? 'add' : 'edit')} editor={editor} onClose={onClose}>
      <Group grow gap="sm" align="flex-start">
        <TextInput label={t('perKmField')} inputMode="decimal" data-autofocus {...form.getInputProps('perKmNok')} />
        <TextInput label={t('passengerField')} inputMode="decimal" {...form.getInputProps('passengerPerKmNok')} />
      </Group>
      <DateField label={t('validFrom')} description={t('validFromHint')} {...form.getInputProps('validFrom')} />
    </FormDialog>
  );
}
