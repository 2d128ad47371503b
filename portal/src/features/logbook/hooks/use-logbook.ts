import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@veilogg/domain/format';
import type { Period } from '@veilogg/domain/records';
import { fetchLogbook, type Logbook } from '../services/logbook.service';

/** Polls while the tab is visible, so that what the phone syncs appears without a reload. */
export function useLogbook(period: Period): UseQueryResult<Logbook> {
  return useQuery({ queryKey: ['logbook', period], queryFn: () => fetchLogbook(period), refetchInterval: MINUTE_MS });
}
