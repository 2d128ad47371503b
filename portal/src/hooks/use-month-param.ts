import { isCalendarDate } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { getCurrentMonth } from '../api/server-clock';

function useOptionalMonthParam(): CalendarMonth | null {
  const [searchParams] = useSearchParams();
  const month = searchParams.get('month') ?? '';
  return isCalendarDate(`${month}-01`) ? month : null;
}

/** Returns the URL's `month`, or the current month where that is absent or invalid. */
export function useMonthParam(): CalendarMonth {
  return useOptionalMonthParam() ?? getCurrentMonth();
}

/** As `useMonthParam`, but a URL without a month keeps the previous one. */
export function useLastViewedMonth(): CalendarMonth {
  const month = useOptionalMonthParam();
  const [lastMonth, setLastMonth] = useState(month);
  if (month !== null && month !== lastMonth) setLastMonth(month);
  return lastMonth ?? getCurrentMonth();
}
