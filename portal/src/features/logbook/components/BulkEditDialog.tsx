import { Select, Text, TextInput } from '@mantine/core';
import { TRIP_TYPES, type Trip, type TripType } from '@veilogg/domain/records';
import { editTrips, type TripEdit } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/ui/FormDialog';
import { showSuccessToast } from '../../../components/ui/toast';
import { useEditor } from '../../../hooks/use-editor';
import { useAccount } from '../../account/hooks/use-account';
import { FavouriteSelect } from '../../favourites/components/FavouriteSelect';
import { VehicleSelect } from '../../settings/components/VehicleSelect';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';
import { saveTripEdit } from '../../trips/services/trip-edit.service';

interface BulkEditValues {
  purpose: string;
  type: TripType | null;
  favouriteId: string | null;
  vehicleId: string | null;
}

interface BulkEditDialogProps {
  trips: Trip[];
  onSaved: () => void;
  onClose: () => void;
}

function toTripEdit({ purpose, type, favouriteId, vehicleId }: BulkEditValues): TripEdit {
  return {
    purpose: purpose.trim() || undefined,
    type: type ?? undefined,
    favouriteId: favouriteId ?? undefined,
    vehicleId: vehicleId ?? undefined,
  };
}

export function BulkEditDialog({ trips, onSaved, onClose }: BulkEditDialogProps): ReactElement {
  const { t } = useTranslation(['logbook', 'trips']);
  const account = useAccount();
  const confirmReportedEdit = useConfirmReportedEdit();
  // Saved trips can leave the filter, and so `trips`.
  const [tripCount] = useState(trips.length);

  const editor = useEditor<BulkEditValues>({
    storedValues: { purpose: '', type: null, favouriteId: null, vehicleId: null },
    validate: ({ values }) => editTrips(trips, toTripEdit(values), account).issues,
    confirmSave: ({ values }) => confirmReportedEdit(editTrips(trips, toTripEdit(values), account).changedTrips),
    save: ({ values }) => saveTripEdit(trips, toTripEdit(values), account),
    onSaved: () => {
      showSuccessToast(t('selection.saved', { count: tripCount }));
      onSaved();
      onClose();
    },
  });
  const { form } = editor;
  const typeOptions = TRIP_TYPES.map((type) => ({ value: type, label: t(`trips:types.${type}`) }));

  return (
    <FormDialog title={t('selection.editTitle', { count: tripCount })} editor={editor} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {t('selection.editHint')}
      </Text>
      <TextInput label={t('trips:fields.purpose')} data-autofocus {...form.getInputProps('purpose')} />
      <Select label={t('trips:fields.type')} data={typeOptions} {...form.getInputProps('type')} />
      <FavouriteSelect {...form.getInputProps('favouriteId')} />
      <VehicleSelect {...form.getInputProps('vehicleId')} />
    </FormDialog>
  );
}
