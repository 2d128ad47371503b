import { describeFieldError, type ValidationIssue } from '@veilogg/domain/validation';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useLanguage } from '../../../i18n/use-format';

interface ValidatedFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  /** A rule from `domain`. Each issue's `field` is the path of a form value. */
  validate: (values: Values) => ValidationIssue[];
}

/** A react-hook-form form whose issues appear beside their fields, in the app's language. */
export function useValidatedForm<Values extends FieldValues>(
  options: ValidatedFormOptions<Values>,
): UseFormReturn<Values> {
  const language = useLanguage();
  return useForm<Values>({
    defaultValues: options.defaultValues,
    resolver: (values) => {
      const issues = options.validate(values);
      if (issues.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const issue of issues)
        set(errors, issue.field, { type: issue.code, message: describeFieldError(issue, language) });
      return { values: {}, errors };
    },
  });
}
