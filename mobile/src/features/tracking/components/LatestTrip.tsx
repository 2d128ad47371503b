import { useNavigation } from '@react-navigation/native';
import { toOsloDate } from '@veilogg/domain/format';
import type { TripAggregate } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, Section } from '../../../components/ui';
import { useRecord } from '../../../database/hooks/use-records';
import { useFormat } from '../../../i18n/use-format';
import { TripRow } from '../../trips/components/TripRow';

export function LatestTrip({ aggregate }: { aggregate: TripAggregate | undefined }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatDayAndMonth } = useFormat();
  const navigation = useNavigation();
  const { data: favourite } = useRecord('favourite', aggregate?.trip.favouriteId ?? null);
  if (!aggregate) return <EmptyState icon="car-outline" message={t('latestTrip.empty')} />;

  const { trip, expenses } = aggregate;
  return (
    <Section
      title={t('latestTrip.title')}
      trailing={
        <AppText variant="label" color="secondary">
          {formatDayAndMonth(toOsloDate(trip.startedAt))}
        </AppText>
      }
    >
      <TripRow
        trip={trip}
        expenses={expenses}
        favouriteName={favourite?.name}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      />
    </Section>
  );
}
