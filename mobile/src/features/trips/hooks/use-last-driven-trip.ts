import type { Trip } from '@veilogg/domain/records';
import { findLastDrivenTrip, getEndPlace, getStartPlace } from '@veilogg/domain/trips';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listLatestTrips } from '../services/trip.queries';

const HISTORY_TRIP_COUNT = 750;

/** Returns the latest recording between the two ends of `trip`. */
export function useLastDrivenTrip(trip: Trip): Trip | undefined {
  const { data: history = [] } = useLocalQuery(['latestTrips'], (database) =>
    listLatestTrips(database, HISTORY_TRIP_COUNT),
  );
  return findLastDrivenTrip(history, getStartPlace(trip), getEndPlace(trip));
}
