import { isDeepEqual } from '@veilogg/domain/records';
import type { FormSubmission, ValidationIssue } from '@veilogg/domain/validation';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { useValidatedForm } from '../../../components/ui';

interface RecordFormOptions<Values> {
  /** The form values of the record's latest version. */
  storedValues: Values & DefaultValues<Values>;
  listIssues: (submission: FormSubmission<Values>) => ValidationIssue[];
  /** Returns the values to show when `storedValues` change. */
  rebaseValues: (submission: FormSubmission<Values>, latestValues: Values) => Values;
}

interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submission: FormSubmission<Values>;
  isEdited: boolean;
}

/** A form on a record that can change while it is open: edited fields keep their input, the others follow the record. */
export function useRecordForm<Values extends FieldValues>(options: RecordFormOptions<Values>): RecordForm<Values> {
  const { storedValues, listIssues, rebaseValues } = options;
  const form = useValidatedForm<Values>({
    defaultValues: storedValues,
    validate: (values) => listIssues({ initialValues: storedValues, values }),
  });
  const values = useWatch({ control: form.control, compute: (currentValues: Values) => currentValues });
  const previousValuesRef = useRef<Values>(storedValues);

  useLayoutEffect(() => {
    const initialValues = previousValuesRef.current;
    if (isDeepEqual(initialValues, storedValues)) return;
    previousValuesRef.current = storedValues;
    const rebasedValues = rebaseValues({ initialValues, values: form.getValues() }, storedValues);
    form.reset(rebasedValues, { keepErrors: true, keepIsSubmitted: true });
  });

  // react-hook-form revalidates only the changed field, but an error can depend on another, as the end time's does.
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) void form.trigger();
  }, [form, isSubmitted, values]);

  return { form, submission: { initialValues: storedValues, values }, isEdited: !isDeepEqual(values, storedValues) };
}
