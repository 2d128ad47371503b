import { type FormErrors, useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { isDeepEqual, type Language } from '@veilogg/domain/records';
import {
  describeFieldError,
  type FormSubmission,
  rebaseFormValues,
  type ValidationIssue,
} from '@veilogg/domain/validation';
import { type SyntheticEvent, useEffectEvent, useLayoutEffect } from 'react';
import { useLanguage } from '../i18n/use-format';
import { useUnsavedChanges } from './use-unsaved-changes';

interface EditorOptions<Values> {
  /** When these change, the fields that the user has not edited follow. */
  storedValues: Values;
  initialEdits?: Partial<Values>;
  rebase?: (submission: FormSubmission<Values>, storedValues: Values) => Values;
  validate: (submission: FormSubmission<Values>) => ValidationIssue[];
  confirmSave?: (submission: FormSubmission<Values>) => Promise<boolean>;
  save: (submission: FormSubmission<Values>) => Promise<unknown>;
  onSaved?: (submission: FormSubmission<Values>) => void;
}

export interface Editor<Values> {
  form: UseFormReturnType<Values>;
  submission: FormSubmission<Values>;
  isDirty: boolean;
  isSaving: boolean;
  saveError: Error | null;
  submitForm: (event?: SyntheticEvent) => void;
}

/** Keeps the first issue of each field. */
function toFormErrors(issues: ValidationIssue[], language: Language): FormErrors {
  return Object.fromEntries(issues.toReversed().map((issue) => [issue.field, describeFieldError(issue, language)]));
}

/** A form that the domain validates. A failed save keeps the values, so that `submitForm` retries it. */
export function useEditor<Values extends object>(options: EditorOptions<Values>): Editor<Values> {
  const { storedValues, initialEdits, rebase = rebaseFormValues, validate, confirmSave, save, onSaved } = options;
  const language = useLanguage();
  const form = useForm<Values>({ initialValues: storedValues });
  const applyInitialEdits = useEffectEvent(() => initialEdits && form.setValues(initialEdits));
  useLayoutEffect(() => applyInitialEdits(), []);
  const mutation = useMutation({
    mutationFn: (submission: FormSubmission<Values>) => save(submission),
    onSuccess: (_result, submission) => {
      form.reset();
      onSaved?.(submission);
    },
  });
  const submission = { initialValues: form.getInitialValues(), values: form.values };
  const isDirty = !isDeepEqual(submission.initialValues, submission.values);
  useUnsavedChanges(isDirty);

  useLayoutEffect(() => {
    if (isDeepEqual(submission.initialValues, storedValues)) return;
    form.setInitialValues(storedValues);
    form.setValues(rebase(submission, storedValues));
  });

  async function submitForm(event?: SyntheticEvent): Promise<void> {
    event?.preventDefault();
    // React bubbles a dialog's submit event to the form that rendered the dialog.
    event?.stopPropagation();
    if (mutation.isPending) return;
    const issues = validate(submission);
    form.setErrors(toFormErrors(issues, language));
    if (issues[0]) return form.getInputNode(issues[0].field)?.focus();
    if (!confirmSave || (await confirmSave(submission))) mutation.mutate(submission);
  }

  return { form, submission, isDirty, isSaving: mutation.isPending, saveError: mutation.error, submitForm };
}
