import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TrackPoint, Trip } from '@veilogg/domain/records';
import { fetchTrack } from '../services/trip.service';

/** The points of a `trackVersion` never change. */
export function useTrack(trip: Trip): UseQueryResult<TrackPoint[]> {
  return useQuery({ queryKey: ['track', trip.trackVersion], queryFn: () => fetchTrack(trip), staleTime: 'static' });
}
