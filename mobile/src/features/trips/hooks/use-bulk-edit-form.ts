import { useMutation } from '@tanstack/react-query';
import type { RateTables } from '@veilogg/domain/allowance';
import type { Favourite, Trip, TripType } from '@veilogg/domain/records';
import { editTrips, type TripEdit } from '@veilogg/domain/trips';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast, useSaveErrorToast, useValidatedForm } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { saveTripEdit } from '../services/save-trip.service';
import { useConfirmClaimChange } from './use-confirm-claim-change';

/** An empty field keeps each trip's own value. */
interface BulkEditValues {
  type: TripType | '';
  purpose: string;
  favouriteId: string;
  vehicleId: string;
}

export interface BulkEditOptions {
  trips: Trip[];
  rateTables: RateTables;
  favourites: Favourite[];
  onSaved: () => void;
}

interface BulkEditForm {
  form: UseFormReturn<BulkEditValues>;
  isSaving: boolean;
  saveTrips: () => void;
}

function toTripEdit({ type, purpose, favouriteId, vehicleId }: BulkEditValues): TripEdit {
  return {
    type: type || undefined,
    purpose: purpose.trim() || undefined,
    favouriteId: favouriteId || undefined,
    vehicleId: vehicleId || undefined,
  };
}

export function useBulkEditForm({ trips, onSaved, ...context }: BulkEditOptions): BulkEditForm {
  const { t } = useTranslation('trips');
  const account = useAccount();
  const confirmClaimChange = useConfirmClaimChange();
  const form = useValidatedForm<BulkEditValues>({
    defaultValues: { type: '', purpose: '', favouriteId: '', vehicleId: '' },
    validate: (values) => editTrips(trips, toTripEdit(values), context).issues,
  });

  async function confirmAndSave(edit: TripEdit): Promise<void> {
    const { changedTrips } = editTrips(trips, edit, context);
    if (!(await confirmClaimChange(changedTrips))) return;
    await saveTripEdit(
      account,
      changedTrips.map((trip) => trip.id),
      edit,
    );
    onSaved();
    showToast({ message: t('bulkEdit.done', { count: changedTrips.length }) });
  }

  const { mutate, isPending } = useMutation({ mutationFn: confirmAndSave, onError: useSaveErrorToast() });
  return { form, isSaving: isPending, saveTrips: form.handleSubmit((values) => mutate(toTripEdit(values))) };
}
