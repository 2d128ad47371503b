import { isDeepEqual } from '../records';

/** An open form. A field is edited when it differs between the two; only edited fields are written to the record. */
export interface FormSubmission<Values> {
  initialValues: Values;
  values: Values;
}

export function getEditedValues<Values extends object>({
  initialValues,
  values,
}: FormSubmission<Values>): Partial<Values> {
  const editedValues: Partial<Values> = {};
  for (const field in values) {
    if (!isDeepEqual(values[field], initialValues[field])) editedValues[field] = values[field];
  }
  return editedValues;
}

/** Returns what an open form shows after its record changed: `latestValues`, except in the edited fields. */
export function rebaseFormValues<Values extends object>(form: FormSubmission<Values>, latestValues: Values): Values {
  return { ...latestValues, ...getEditedValues(form) };
}
