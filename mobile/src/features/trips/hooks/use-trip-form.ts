import { useMutation } from '@tanstack/react-query';
import type { RateTables } from '@veilogg/domain/allowance';
import type { Trip } from '@veilogg/domain/records';
import { applyTripForm, rebaseTripFormValues, toTripFormValues, type TripFormValues } from '@veilogg/domain/trips';
import type { UseFormReturn } from 'react-hook-form';
import { useSaveErrorToast } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { saveTripForm } from '../services/save-trip.service';
import { useConfirmClaimChange } from './use-confirm-claim-change';
import { useRecordForm } from './use-record-form';
import { useSavedTripToast } from './use-saved-trip-toast';

interface TripForm {
  form: UseFormReturn<TripFormValues>;
  /** The trip as it would be saved now. */
  editedTrip: Trip;
  isEdited: boolean;
  isSaving: boolean;
  /** Calls `onSaved` unless the form is invalid, the driver declines or the write fails. */
  saveTrip: (onSaved: () => void) => void;
}

export function useTripForm(trip: Trip, rateTables: RateTables): TripForm {
  const language = useLanguage();
  const account = useAccount();
  const confirmClaimChange = useConfirmClaimChange();
  const showSavedToast = useSavedTripToast(trip);
  const { form, submission, isEdited } = useRecordForm<TripFormValues>({
    storedValues: toTripFormValues(trip, language),
    listIssues: (submittedForm) => applyTripForm(trip, submittedForm, rateTables).issues,
    rebaseValues: rebaseTripFormValues,
  });
  const { trip: editedTrip, isChanged } = applyTripForm(trip, submission, rateTables);

  async function confirmAndSave(onSaved: () => void): Promise<void> {
    if (isChanged) {
      if (!(await confirmClaimChange([trip]))) return;
      await saveTripForm(account, trip, submission);
      form.reset(toTripFormValues(editedTrip, language));
      showSavedToast(editedTrip);
    }
    onSaved();
  }

  const { mutate, isPending } = useMutation({ mutationFn: confirmAndSave, onError: useSaveErrorToast() });
  return {
    form,
    editedTrip,
    isEdited,
    isSaving: isPending,
    saveTrip: (onSaved) => form.handleSubmit(() => mutate(onSaved))(),
  };
}
