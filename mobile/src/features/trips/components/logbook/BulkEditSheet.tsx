import { searchFavourites } from '@veilogg/domain/favourites';
import { TRIP_TYPES } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppTextInput, Button, SegmentedField, SelectField, Sheet, useField } from '../../../../components/ui';
import { type BulkEditOptions, useBulkEditForm } from '../../hooks/use-bulk-edit-form';
import { useVehicleOptions } from '../../hooks/use-vehicle-options';
import { PurposeChips } from '../PurposeChips';

export function BulkEditSheet({ onDismiss, ...options }: BulkEditOptions & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { form, isSaving, saveTrips } = useBulkEditForm(options);
  const { control } = form;
  const purposeField = useField({ control, name: 'purpose' });
  const keepOption = { value: '', label: t('bulkEdit.keep') };
  const typeOptions = TRIP_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }));
  const favouriteOptions = searchFavourites(options.favourites, '').map(({ id, name }) => ({ value: id, label: name }));
  const vehicleOptions = useVehicleOptions();
  return (
    <Sheet
      title={t('bulkEdit.title', { count: options.trips.length })}
      onDismiss={onDismiss}
      footer={<Button label={t('common:save')} isLoading={isSaving} onPress={saveTrips} />}
    >
      <SegmentedField control={control} name="type" label={t('fields.type')} options={[keepOption, ...typeOptions]} />
      <AppTextInput {...purposeField} label={t('fields.purpose')} placeholder={t('bulkEdit.keep')} />
      <PurposeChips value={purposeField.value} onChange={purposeField.onChange} />
      {favouriteOptions.length > 0 && (
        <SelectField
          control={control}
          name="favouriteId"
          label={t('fields.favouriteId')}
          options={[keepOption, ...favouriteOptions]}
        />
      )}
      {vehicleOptions.length > 1 && (
        <SelectField
          control={control}
          name="vehicleId"
          label={t('fields.vehicleId')}
          options={[keepOption, ...vehicleOptions]}
        />
      )}
    </Sheet>
  );
}
