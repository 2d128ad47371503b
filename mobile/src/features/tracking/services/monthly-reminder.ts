import {
  addDays,
  addMonths,
  fromOsloDateTime,
  getWeekdayIndex,
  MINUTE_MS,
  toInstant,
  toOsloMonth,
} from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';

const WEEKEND_DAY_INDEXES = [0, 6];

export interface MonthlyReminder {
  /** The month whose trips the reminder is about. */
  month: CalendarMonth;
  deliverAtMs: number;
}

/** At 09:00 on the first weekday from the 2nd of the next month. The 1st of January and of May are holidays. */
function getReminder(month: CalendarMonth): MonthlyReminder {
  let date = `${addMonths(month, 1)}-02`;
  while (WEEKEND_DAY_INDEXES.includes(getWeekdayIndex(date))) date = addDays(date, 1);
  return { month, deliverAtMs: Date.parse(fromOsloDateTime({ date, time: '09:00' })) };
}

/** The reminder is scheduled ahead, since the app may not be opened again before its time. */
export function getNextReminder(nowMs: number): MonthlyReminder {
  const currentMonth = toOsloMonth(toInstant(nowMs));
  const lastMonthReminder = getReminder(addMonths(currentMonth, -1));
  return lastMonthReminder.deliverAtMs > nowMs + MINUTE_MS ? lastMonthReminder : getReminder(currentMonth);
}
