import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Trip } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listSurroundingTrips } from '../services/trip.queries';

export function useSurroundingTrips({ startedAt, endedAt }: Trip): UseQueryResult<Trip[]> {
  const interval = { startedAt, endedAt };
  return useLocalQuery<Trip[]>(['surroundingTrips', interval], (database) => listSurroundingTrips(database, interval), {
    placeholderData: keepPreviousData,
  });
}
