import { type Trip, TRIP_TYPES } from '@veilogg/domain/records';
import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppTextInput, Card, SegmentedField, useField } from '../../../../components/ui';
import { PurposeChips } from '../PurposeChips';
import { TRIP_TYPE_ICONS } from '../trip-type-icons';
import { FavouriteField } from './FavouriteField';

export function PurposeCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { control } = useFormContext<TripFormValues>();
  const purposeField = useField({ control, name: 'purpose' });
  const typeOptions = TRIP_TYPES.map((type) => ({
    value: type,
    label: t(`type.${type}`),
    icon: TRIP_TYPE_ICONS[type],
  }));
  return (
    <Card>
      <SegmentedField control={control} name="type" label={t('fields.type')} options={typeOptions} />
      <AppTextInput
        {...purposeField}
        label={t('fields.purpose')}
        placeholder={t(`form.purposePlaceholder.${trip.type}`)}
        enterKeyHint="done"
      />
      {trip.type === 'work' && <PurposeChips onSelect={purposeField.onChange} />}
      <FavouriteField trip={trip} />
    </Card>
  );
}
