import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import { useRateTables, useTripAggregate } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { TripForm } from '../components/form/TripForm';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation('trips');
  const aggregateQuery = useTripAggregate(route.params.tripId);
  const rateTablesQuery = useRateTables();
  return (
    <QueryScreen title={t('form.title')} query={aggregateQuery}>
      {(aggregate) => (
        <QueryScreen title={t('form.title')} query={rateTablesQuery}>
          {(rateTables) => <TripForm key={aggregate.trip.id} aggregate={aggregate} isStored rateTables={rateTables} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
