import type { UseQueryResult } from '@tanstack/react-query';
import { type ChangeSet, type SyncedRecord, UNSAVED } from '@veilogg/domain/records';
import type { FormResult } from '@veilogg/domain/settings';
import { rebaseFormValues } from '@veilogg/domain/validation';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommitChanges } from '../../database/hooks/use-commit-changes';
import { Button, QueryScreen, Screen, useConfirm, useDiscardGuard, useSaveErrorToast, useValidatedForm } from '../ui';

interface Deletion {
  /** The record's name in the confirmation. */
  name: string;
  message: string;
  changes: ChangeSet;
}

interface EditorProps<EditedRecord, Values extends FieldValues> {
  title: string;
  toFormValues: (record: EditedRecord) => Values;
  applyForm: (record: EditedRecord, values: Values) => FormResult<EditedRecord>;
  buildChanges: (record: EditedRecord) => ChangeSet;
  buildDeletion?: (record: EditedRecord) => Deletion;
  children: (control: Control<Values>, record: EditedRecord) => ReactNode;
}

function RecordForm<EditedRecord extends SyncedRecord, Values extends FieldValues>(
  props: EditorProps<EditedRecord, Values> & { record: EditedRecord },
): ReactElement {
  const { title, record, toFormValues, applyForm, buildChanges, buildDeletion, children } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const commit = useCommitChanges();
  const showSaveError = useSaveErrorToast();
  const [initialValues] = useState(() => toFormValues(record));
  const form = useValidatedForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    validate: (values) => applyForm(record, values).issues,
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function commitAndLeave(changes: ChangeSet): void {
    commit.mutate(changes, { onSuccess: () => leaveScreen(), onError: showSaveError });
  }

  // A sync may have replaced `record` since the form opened, so only the edited fields are written.
  function saveRecord(values: Values): void {
    const rebasedValues = rebaseFormValues({ initialValues, values }, toFormValues(record));
    commitAndLeave(buildChanges(applyForm(record, rebasedValues).record));
  }

  async function deleteRecord({ name, message, changes }: Deletion): Promise<void> {
    const confirmation = { title: t('deleteNamed', { name }), message, confirmLabel: t('delete'), isDestructive: true };
    if (await confirm(confirmation)) commitAndLeave(changes);
  }

  const deleteButton = buildDeletion && record.updatedAt !== UNSAVED && (
    <Button
      variant="destructiveText"
      icon="trash-outline"
      label={t('delete')}
      onPress={() => void deleteRecord(buildDeletion(record))}
    />
  );
  const saveButton = <Button label={t('save')} isLoading={commit.isPending} onPress={form.handleSubmit(saveRecord)} />;
  return (
    <Screen title={title} footer={saveButton}>
      {children(form.control, record)}
      {deleteButton}
    </Screen>
  );
}

/** A screen that edits one record: validation, Save, Delete with a confirmation, and a question before discarding. */
export function RecordEditor<EditedRecord extends SyncedRecord, Values extends FieldValues>(
  props: EditorProps<EditedRecord, Values> & { query: UseQueryResult<EditedRecord | null> },
): ReactElement {
  const { query, ...editorProps } = props;
  return (
    <QueryScreen title={props.title} query={query}>
      {(record) => <RecordForm {...editorProps} record={record} />}
    </QueryScreen>
  );
}
