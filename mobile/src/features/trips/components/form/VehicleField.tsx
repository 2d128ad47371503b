import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput } from '../../../../components/ui';
import { useVehicleOptions } from '../../hooks/use-vehicle-options';

export function VehicleField(): ReactElement | null {
  const { t } = useTranslation('trips');
  const { field } = useController<TripFormValues, 'vehicleId'>({ name: 'vehicleId' });
  const options = useVehicleOptions(field.value);
  if (options.length === 0) return null;

  const value = field.value ?? '';
  const isListed = options.some((option) => option.value === value);
  return (
    <SelectInput
      label={t('fields.vehicleId')}
      options={isListed ? options : [{ value, label: t('form.none') }, ...options]}
      value={value}
      onChange={(vehicleId) => field.onChange(vehicleId || null)}
    />
  );
}
