import { SegmentedControl, TextInput } from '@mantine/core';
import { type Recipient, RECIPIENT_KINDS, tagRecords, UNSAVED } from '@veilogg/domain/records';
import { applyRecipientForm, toRecipientFormValues } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/ui/EmailField';
import { FormDialog } from '../../../components/ui/FormDialog';
import { useRecordEditor } from '../../sync/hooks/use-record-editor';

export function RecipientDialog({ recipient, onClose }: { recipient: Recipient; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'recipients' });
  const editor = useRecordEditor({
    storedValues: toRecipientFormValues(recipient),
    applyForm: (values) => applyRecipientForm(recipient, values),
    createChanges: (record) => ({ upserts: tagRecords('recipient', [record]) }),
    onSaved: onClose,
  });
  const { form } = editor;
  const kindOptions = RECIPIENT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }));
  return (
    <FormDialog title={t(recipient.updatedAt === UNSAVED ? 'add' : 'edit')} editor={editor} onClose={onClose}>
      <SegmentedControl aria-label={t('kind')} data={kindOptions} {...form.getInputProps('kind')} />
      <TextInput label={t('name')} data-autofocus {...form.getInputProps('name')} />
      <EmailField label={t('email')} description={t('emailHint')} {...form.getInputProps('email')} />
    </FormDialog>
  );
}
