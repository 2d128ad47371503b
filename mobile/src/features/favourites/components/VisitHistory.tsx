import { useNavigation } from '@react-navigation/native';
import type { FavouriteVisit } from '@veilogg/domain/favourites';
import { formatDate, toOsloDateTime } from '@veilogg/domain/format';
import type { Favourite } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, QueryView, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useFavouriteVisits } from '../hooks/use-favourite-visits';
import { PagedListCard } from './PagedListCard';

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
  const { t } = useTranslation('favourites', { keyPrefix: 'visits' });
  return (
    <QueryView query={useFavouriteVisits(favourite)}>
      {(visits) => (
        <Section title={t('title', { count: visits.length })}>
          {visits.length === 0 ? (
            <Card>
              <AppText color="secondary">{t('empty')}</AppText>
            </Card>
          ) : (
            <PagedListCard
              items={visits}
              pageSize={PAGE_SIZE}
              renderRow={(visit) => <VisitRow key={`${visit.trip.id} ${visit.arrivedAt}`} {...visit} />}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}
