import type { CalendarDate, CalendarMonth, Language, Period } from '../records';
import { getMonthPeriod, getWeekdayIndex } from './calendar';

// Hermes takes month names from the operating system, so they are listed here to be equal on every device.
const MONTH_NAMES: Record<Language, string[]> = {
  nb: 'januar februar mars april mai juni juli august september oktober november desember'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

const WEEKDAY_NAMES: Record<Language, string[]> = {
  nb: 'søndag mandag tirsdag onsdag torsdag fredag lørdag'.split(' '),
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
};

export function getMonthName(dateOrMonth: CalendarDate | CalendarMonth, language: Language): string {
  return MONTH_NAMES[language][Number(dateOrMonth.slice(5, 7)) - 1] ?? '';
}

/** Returns `dd.mm.yyyy`. */
export function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Returns "3. mai" or "3 May". */
export function formatDayAndMonth(date: CalendarDate, language: Language): string {
  const day = Number(date.slice(8));
  return `${day}${language === 'nb' ? '.' : ''} ${getMonthName(date, language)}`;
}

/** Returns "mandag 4. mai" or "Monday 4 May". */
export function formatWeekdayAndDate(date: CalendarDate, language: Language): string {
  return `${WEEKDAY_NAMES[language][getWeekdayIndex(date)]} ${formatDayAndMonth(date, language)}`;
}

/** Returns "mai 2026" or "May 2026". */
export function formatMonth(month: CalendarMonth, language: Language): string {
  return `${getMonthName(month, language)} ${month.slice(0, 4)}`;
}

/** Returns the month's name for a whole month, else both dates. */
export function formatPeriod(period: Period, language: Language): string {
  const month = period.from.slice(0, 7);
  const monthPeriod = getMonthPeriod(month);
  if (period.from === monthPeriod.from && period.to === monthPeriod.to) return formatMonth(month, language);
  return `${formatDate(period.from)}–${formatDate(period.to)}`;
}
