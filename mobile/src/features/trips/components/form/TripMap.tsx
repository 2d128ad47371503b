import type { TripAggregate } from '@veilogg/domain/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../../components/map/RouteMap';
import { Card, LoadingState } from '../../../../components/ui';
import type { MapMarker } from '../../../../platform/map/map.types';
import { listSuggestionMarkers } from '../../../suggestions/suggestion-markers';
import { useTrack } from '../../../sync/hooks/use-track';
import { TrackUnavailableBanner } from '../TrackUnavailableBanner';

/** Memoised, so that typing in the form does not redraw the route. */
export const TripMap = memo(function TripMap({ aggregate }: { aggregate: TripAggregate }): ReactElement | null {
  const { trip, suggestions } = aggregate;
  const { data: points, isError, refetch } = useTrack(trip);
  if (trip.trackVersion === null) return null;
  if (isError) return <TrackUnavailableBanner onRetry={refetch} />;
  if (!points) {
    return (
      <Card style={styles.map}>
        <LoadingState />
      </Card>
    );
  }
  const visitMarkers = trip.visits.map(({ lat, lng }): MapMarker => ({ lat, lng, kind: 'visit' }));
  return (
    <RouteMap points={points} markers={[...visitMarkers, ...listSuggestionMarkers(suggestions)]} style={styles.map} />
  );
});

const styles = StyleSheet.create({
  map: { minHeight: 160 },
});
