import { getMonthPeriod } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import { isTripClaimed } from '@veilogg/domain/trips';
import { usePeriodTrips } from '../../../database/hooks/use-records';

/** Counts the month's work trips that are in no sent report. Undefined while loading. */
export function useUnclaimedTripCount(month: CalendarMonth): number | undefined {
  const { data: aggregates } = usePeriodTrips(getMonthPeriod(month));
  return aggregates?.filter(({ trip }) => trip.type === 'work' && !isTripClaimed(trip)).length;
}
