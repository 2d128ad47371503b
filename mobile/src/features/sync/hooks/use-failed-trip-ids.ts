import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listFailedTripIds } from '../services/queue-summary.queries';

/** Lists the trips that the server rejected, or whose track, expense, receipt or suggestion it rejected. */
export function useFailedTripIds(): UseQueryResult<string[]> {
  return useLocalQuery(['sync', 'failedTripIds'], listFailedTripIds);
}
