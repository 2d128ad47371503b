import { Anchor, Group, Text } from '@mantine/core';
import { listFavouriteVisits } from '@veilogg/domain/favourites';
import { addDays, toOsloMonth } from '@veilogg/domain/format';
import type { Favourite } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getToday } from '../../../api/server-clock';
import { QueryContent } from '../../../components/ui/QueryContent';
import { Section } from '../../../components/ui/Section';
import { useFormat } from '../../../i18n/use-format';
import { useLogbook } from '../../logbook/hooks/use-logbook';

const HISTORY_DAY_COUNT = 365;
const MAX_VISIT_COUNT = 4;

export function FavouriteVisits({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation('favourites');
  const { formatDayAndTime } = useFormat();
  const query = useLogbook({ from: addDays(getToday(), -HISTORY_DAY_COUNT), to: getToday() });
  const visits = listFavouriteVisits(favourite, query.data?.trips ?? []);
  return (
    <QueryContent query={query} skeletonHeightsPx={[148]}>
      {() => (
        <Section title={t('visitCount', { count: visits.length })}>
          {visits.slice(0, MAX_VISIT_COUNT).map(({ trip, arrivedAt }) => (
            <Group key={trip.id + arrivedAt} justify="space-between" wrap="nowrap">
              <Anchor
                component={Link}
                to={`/logbook?month=${toOsloMonth(trip.startedAt)}&trip=${trip.id}`}
                size="sm"
                flex="none"
              >
                {formatDayAndTime(arrivedAt)}
              </Anchor>
              <Text size="sm" c="dimmed" truncate>
                {trip.purpose}
              </Text>
            </Group>
          ))}
        </Section>
      )}
    </QueryContent>
  );
}
