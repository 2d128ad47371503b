import type { TripAggregate } from '@veilogg/domain/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { RouteMap } from '../../../../components/map/RouteMap';
import { Card, LoadingState } from '../../../../components/ui';
import type { MapMarker } from '../../../../platform/map/map.types';
import { listSuggestionMarkers } from '../../../suggestions/suggestion-markers';
import { useTrack } from '../../../sync/hooks/use-track';
import { DownloadErrorBanner } from '../DownloadErrorBanner';

/** Leaves the purpose field above the Save button on a phone that is 640 points high. */
const WINDOW_HEIGHT_FRACTION = 0.18;

/** Memoised, so that typing in the form does not redraw the route. */
export const TripMap = memo(function TripMap({ aggregate }: { aggregate: TripAggregate }): ReactElement | null {
  const { trip, suggestions } = aggregate;
  const { t } = useTranslation('trips');
  const frameStyle = { minHeight: useWindowDimensions().height * WINDOW_HEIGHT_FRACTION };
  const { data: points, isError, refetch } = useTrack(trip);
  if (trip.trackVersion === null) return null;
  if (isError) return <DownloadErrorBanner message={t('trackUnavailable')} onRetry={refetch} />;
  if (!points) {
    return (
      <Card style={frameStyle}>
        <LoadingState />
      </Card>
    );
  }
  const visitMarkers = trip.visits.map(({ lat, lng }): MapMarker => ({ lat, lng, kind: 'visit' }));
  return (
    <RouteMap points={points} markers={[...visitMarkers, ...listSuggestionMarkers(suggestions)]} style={frameStyle} />
  );
});
