import type { CalendarDate, CalendarMonth, Period } from '../records';
import { DAY_MS } from './time-units';

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getMonthPeriod(month: CalendarMonth): Period {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** True for a `YYYY-MM-DD` date that exists, in the years 2000 to 2099. */
export function isCalendarDate(text: string): boolean {
  return /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}
