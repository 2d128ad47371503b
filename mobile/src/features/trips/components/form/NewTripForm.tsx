import type { Trip } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { QueryScreen } from '../../../../components/ui';
import { useRateTables, useTripAggregate } from '../../../../database/hooks/use-records';
import { TripForm } from './TripForm';

/** `createTrip` is called once. Adding an expense saves the trip, and the form then continues on the stored version. */
export function NewTripForm({ createTrip }: { createTrip: (id: string) => Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const [unsavedAggregate] = useState(() => ({ trip: createTrip(createUuid()), expenses: [], suggestions: [] }));
  const { data: storedAggregate } = useTripAggregate(unsavedAggregate.trip.id);
  return (
    <QueryScreen title={t('form.newTitle')} query={useRateTables()}>
      {(rateTables) => (
        <TripForm
          aggregate={storedAggregate ?? unsavedAggregate}
          isStored={Boolean(storedAggregate)}
          rateTables={rateTables}
        />
      )}
    </QueryScreen>
  );
}
