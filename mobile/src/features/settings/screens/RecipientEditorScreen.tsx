import { RECIPIENT_KINDS, tagRecords } from '@veilogg/domain/records';
import { applyRecipientForm, createRecipient, toRecipientFormValues } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '../../../components/record-editor/RecordEditor';
import { useEditedRecord } from '../../../components/record-editor/use-edited-record';
import { Card, SegmentedField, TextField } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { INPUT_PROPS } from '../input-props';

export function RecipientEditorScreen({ route }: ScreenProps<'RecipientEditor'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'recipients' });
  const recipientId = route.params?.recipientId;
  const kindOptions = RECIPIENT_KINDS.map((kind) => ({ value: kind, label: t(kind) }));
  return (
    <RecordEditor
      title={t(recipientId ? 'edit' : 'add')}
      query={useEditedRecord('recipient', recipientId, createRecipient)}
      toFormValues={toRecipientFormValues}
      applyForm={applyRecipientForm}
      buildChanges={(recipient) => ({ upserts: tagRecords('recipient', [recipient]) })}
      buildDeletion={({ id, name }) => ({
        name,
        message: t('deleteMessage'),
        changes: { deletions: [{ kind: 'recipient', id }] },
      })}
    >
      {(control) => (
        <Card>
          <SegmentedField control={control} name="kind" label={t('kind')} options={kindOptions} />
          <TextField control={control} name="name" label={t('name')} {...INPUT_PROPS.organisationName} />
          <TextField
            control={control}
            name="email"
            label={t('email')}
            hint={t('emailHint')}
            {...INPUT_PROPS.recipientEmail}
          />
        </Card>
      )}
    </RecordEditor>
  );
}
