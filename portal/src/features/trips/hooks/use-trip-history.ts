import { toOsloMonth } from '@veilogg/domain/format';
import { getReviewHistoryPeriod } from '@veilogg/domain/proposals';
import type { Period, Trip } from '@veilogg/domain/records';
import { type Logbook, useLogbook } from '../../logbook/hooks/use-logbook';

/** The trips of one month share this period, and thus one request. */
export function getHistoryPeriod(trip: Trip): Period {
  return getReviewHistoryPeriod(toOsloMonth(trip.startedAt));
}

/** Returns the records that hints and warnings are drawn from, or undefined until they are loaded. */
export function useTripHistory(trip: Trip): Logbook | undefined {
  return useLogbook(getHistoryPeriod(trip)).data;
}
