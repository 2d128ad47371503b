import type { ChangeSet } from '@veilogg/domain/records';
import type { ValidationIssue } from '@veilogg/domain/validation';
import { type Editor, useEditor } from '../../../hooks/use-editor';
import { commitChanges } from '../services/commit.service';

interface RecordEditorOptions<Values, EditedRecord> {
  storedValues: Values;
  applyForm: (values: Values) => { record: EditedRecord; issues: ValidationIssue[] };
  createChanges: (record: EditedRecord) => ChangeSet;
  onSaved: () => void;
}

/** An editor for one record, over the domain's `apply…Form` function for its kind. */
export function useRecordEditor<Values extends object, EditedRecord>({
  storedValues,
  applyForm,
  createChanges,
  onSaved,
}: RecordEditorOptions<Values, EditedRecord>): Editor<Values> {
  return useEditor({
    storedValues,
    validate: ({ values }) => applyForm(values).issues,
    save: ({ values }) => commitChanges(createChanges(applyForm(values).record)),
    onSaved,
  });
}
