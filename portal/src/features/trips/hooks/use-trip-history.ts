import type { Trip } from '@veilogg/domain/records';
import { useLogbook } from '../../logbook/hooks/use-logbook';
import type { Logbook } from '../../logbook/services/logbook.service';
import { getHistoryPeriod } from '../services/trip-edit.service';

/** Returns the records that hints and warnings are drawn from, or undefined until they are loaded. */
export function useTripHistory(trip: Trip): Logbook | undefined {
  return useLogbook(getHistoryPeriod(trip)).data;
}
