import type { UseQueryResult } from '@tanstack/react-query';
import type { CalendarMonth } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { countUnclaimedWorkTrips } from '../../reports/services/report.queries';

export function useUnclaimedTripCount(month: CalendarMonth): UseQueryResult<number> {
  return useLocalQuery(['unclaimedTripCount', month], (database) => countUnclaimedWorkTrips(database, month));
}
