import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TrackPoint } from '@veilogg/domain/records';
import { useAccount } from '../../../providers/account-context';
import { loadTrack, type TrackReference } from '../services/track.service';

/** Fails offline for a track that was recorded on another device and never opened here. */
export function useTrack({ id, trackVersion }: TrackReference): UseQueryResult<TrackPoint[]> {
  const account = useAccount();
  return useQuery({
    queryKey: ['download', 'track', id, trackVersion],
    queryFn: () => loadTrack(account, { id, trackVersion }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
