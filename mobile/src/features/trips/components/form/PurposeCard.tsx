import type { Trip } from '@veilogg/domain/records';
import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppTextInput, Card, useField } from '../../../../components/ui';
import { PurposeChips } from '../PurposeChips';
import { TripTypeControl } from '../TripTypeControl';
import { FavouriteField } from './FavouriteField';

export function PurposeCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { control } = useFormContext<TripFormValues>();
  const purposeField = useField({ control, name: 'purpose' });
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <Card>
      <TripTypeControl value={typeField.value} onChange={typeField.onChange} />
      <AppTextInput
        {...purposeField}
        label={t('fields.purpose')}
        placeholder={t(`form.purposePlaceholder.${trip.type}`)}
        enterKeyHint="done"
      />
      {trip.type === 'work' && <PurposeChips value={purposeField.value} onChange={purposeField.onChange} />}
      <FavouriteField trip={trip} />
    </Card>
  );
}
