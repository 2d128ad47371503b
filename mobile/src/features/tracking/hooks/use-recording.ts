import type { UseQueryResult } from '@tanstack/react-query';
import type { TrackPoint } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { RECORDING_QUERY_KEY } from '../services/recorder-state';
import { findRecording, listLatestPoints } from '../services/recording.queries';
import type { Recording } from '../tracking.tables';

/** About 7 km, so that the live map follows the car and costs the same on any trip. */
const LIVE_MAP_POINT_COUNT = 300;

/** The data is null while no trip is being recorded. */
export function useRecording(): UseQueryResult<Recording | null> {
  return useLocalQuery(RECORDING_QUERY_KEY, findRecording);
}

export function useLivePoints(): UseQueryResult<TrackPoint[]> {
  return useLocalQuery([...RECORDING_QUERY_KEY, 'points'], (database) =>
    listLatestPoints(database, LIVE_MAP_POINT_COUNT),
  );
}
