import { useNavigation } from '@react-navigation/native';
import type { FavouriteVisit } from '@veilogg/domain/favourites';
import { formatDate, toOsloDateTime } from '@veilogg/domain/format';
import type { Favourite } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, QueryView, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useFavouriteVisits } from '../hooks/use-favourite-visits';

const PAGE_SIZE = 10;

function VisitRow({ trip, arrivedAt, durationMinutes }: FavouriteVisit): ReactElement {
  const { t } = useTranslation('favourites', { keyPrefix: 'visits' });
  const { navigate } = useNavigation();
  const { formatKm } = useFormat();
  const { date, time } = toOsloDateTime(arrivedAt);
  const details = [time, durationMinutes !== null && t('stay', { count: durationMinutes }), trip.purpose];
  return (
    <ListRow
      title={formatDate(date)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatKm(trip.distanceKm)}
      onPress={() => navigate('TripDetail', { tripId: trip.id })}
    />
  );
}

export function VisitHistory({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation('favourites');
  const [tripCount, setTripCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('visits.title')}>
      <QueryView query={useFavouriteVisits(favourite, tripCount)}>
        {({ visits, hasMore }) => (
          <ListCard>
            {visits.length === 0 && (
              <ListRow icon="time-outline" tone="neutral" title={t('visits.emptyTitle')} subtitle={t('visits.empty')} />
            )}
            {visits.map((visit) => (
              <VisitRow key={`${visit.trip.id} ${visit.arrivedAt}`} {...visit} />
            ))}
            {hasMore && (
              <Button variant="text" label={t('showMore')} onPress={() => setTripCount(tripCount + PAGE_SIZE)} />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
