import { Button, Loader, Stack, Text } from '@mantine/core';
import type { TripAggregate } from '@veilogg/domain/records';
import { getPlacePosition } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/api-error';
import { useTrack } from '../../trips/hooks/use-track';
import { RouteMap } from './RouteMap';
import classes from './RouteMap.module.css';

export function TripMap({ aggregate: { trip, suggestions } }: { aggregate: TripAggregate }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { data: points, error, refetch } = useTrack(trip);
  const passages = suggestions.filter(({ status }) => status !== 'dismissed');
  const markers = [...trip.visits, ...passages].flatMap((place) => getPlacePosition(place) ?? []);
  if (points) return <RouteMap points={points} markers={markers} />;

  return (
    <div className={classes.frame}>
      {error ? (
        <Stack align="center" gap="xs" px="lg">
          <Text size="sm" c="dimmed" ta="center">
            {t(hasErrorCode(error, 'not_found') ? 'notUploaded' : 'loadFailed')}
          </Text>
          <Button size="xs" variant="default" onClick={() => void refetch()}>
            {t('common:retry')}
          </Button>
        </Stack>
      ) : (
        <Loader size="sm" role="progressbar" aria-label={t('common:loading')} />
      )}
    </div>
  );
}
