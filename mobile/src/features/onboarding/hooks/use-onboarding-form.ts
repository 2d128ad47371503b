import type { RateTables } from '@veilogg/domain/allowance';
import {
  applyOnboardingForm,
  createOnboardingRecords,
  type OnboardingFormValues,
  toOnboardingFormValues,
} from '@veilogg/domain/settings';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useSaveErrorToast, useValidatedForm } from '../../../components/ui';
import { useCommitChanges } from '../../../database/hooks/use-commit-changes';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { useToday } from '../../settings/hooks/use-today';

const DRIVER_STEP_FIELDS = ['profile.displayName', 'profile.postalAddress', 'vehicle.regNo'];

interface OnboardingForm {
  step: 'driver' | 'recipient';
  control: Control<OnboardingFormValues>;
  isSaving: boolean;
  submitStep: () => void;
  showDriverStep: () => void;
}

/** One form across the first two steps, so that going back keeps what was typed. */
export function useOnboardingForm(rateTables: RateTables, onSaved: () => void): OnboardingForm {
  const { userId } = useAccount();
  const today = useToday();
  const language = useLanguage();
  const commit = useCommitChanges();
  const showSaveError = useSaveErrorToast();
  const [step, setStep] = useState<OnboardingForm['step']>('driver');
  const [records] = useState(() => createOnboardingRecords({ userId, today, rateTables, createId: createUuid }));
  const { control, handleSubmit, reset } = useValidatedForm<OnboardingFormValues>({
    defaultValues: toOnboardingFormValues(records, language),
    validate: (values) =>
      applyOnboardingForm(records, values).issues.filter(
        ({ field }) => step === 'recipient' || DRIVER_STEP_FIELDS.includes(field),
      ),
  });

  function saveRecords(values: OnboardingFormValues): void {
    commit.mutate(applyOnboardingForm(records, values).changeSet, { onSuccess: onSaved, onError: showSaveError });
  }

  // A submitted form validates on every keystroke, which would flag a half-typed value in the next step.
  useEffect(() => reset(undefined, { keepValues: true }), [reset, step]);

  return {
    step,
    control,
    isSaving: commit.isPending,
    submitStep: handleSubmit(step === 'driver' ? () => setStep('recipient') : saveRecords),
    showDriverStep: () => setStep('driver'),
  };
}
