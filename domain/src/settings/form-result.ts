import type { ValidationIssue } from '../validation';

export interface FormResult<EditedRecord> {
  record: EditedRecord;
  /** Each `field` is a key of the form's values. `record` may be saved only when there is no issue. */
  issues: ValidationIssue[];
}
