import type { Trip } from '@veilogg/domain/records';
import type { TripFormValues } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../../../components/ui';

/** Collapsed until the trip has a supplement or the driver asks. Clearing a field does not collapse it again. */
export function SupplementFields({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { control } = useFormContext<TripFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (trip.trailerKm > 0 || trip.forestRoadKm > 0)) setIsExpanded(true);

  if (!isExpanded)
    return <Button variant="text" icon="add" label={t('distance.addSupplement')} onPress={() => setIsExpanded(true)} />;
  return (
    <>
      <TextField control={control} name="trailerKm" label={t('fields.trailerKm')} inputMode="decimal" suffix="km" />
      <TextField
        control={control}
        name="forestRoadKm"
        label={t('fields.forestRoadKm')}
        inputMode="decimal"
        suffix="km"
      />
    </>
  );
}
