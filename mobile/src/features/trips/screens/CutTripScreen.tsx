import type { TripAggregate } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState, QueryScreen, Screen } from '../../../components/ui';
import { useTripAggregate } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { useTrack } from '../../sync/hooks/use-track';
import { CutEditor } from '../components/cut/CutEditor';
import { DownloadErrorBanner } from '../components/DownloadErrorBanner';
import type { CutMode } from '../services/cut-trip.service';

function TrackLoader({ aggregate, mode }: { aggregate: TripAggregate; mode: CutMode }): ReactElement {
  const { t } = useTranslation('trips');
  const { data: points, isError, refetch } = useTrack(aggregate.trip);
  if (points) return <CutEditor aggregate={aggregate} points={points} mode={mode} />;
  return (
    <Screen title={t(`${mode}.title`)}>
      {isError ? <DownloadErrorBanner message={t('trackUnavailable')} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

export function CutTripScreen({ route }: ScreenProps<'CutTrip'>): ReactElement {
  const { t } = useTranslation('trips');
  const { tripId, mode } = route.params;
  return (
    <QueryScreen title={t(`${mode}.title`)} query={useTripAggregate(tripId)}>
      {(aggregate) => <TrackLoader aggregate={aggregate} mode={mode} />}
    </QueryScreen>
  );
}
