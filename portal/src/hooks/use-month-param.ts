import { isCalendarDate } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import { useSearchParams } from 'react-router';
import { getCurrentMonth } from '../api/server-clock';

/** Returns the URL's `month`, or the current month where that is absent or invalid. */
export function useMonthParam(): CalendarMonth {
  const [searchParams] = useSearchParams();
  const month = searchParams.get('month') ?? '';
  return isCalendarDate(`${month}-01`) ? month : getCurrentMonth();
}
