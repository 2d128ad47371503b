import type { CalendarDate, CalendarMonth, Instant, Language, Period } from '../records';
import { formatDayAndMonth, formatMonth, formatPeriod } from './format-date';
import { formatDecimal, formatKm, formatNok } from './format-number';
import { toOsloDate, toOsloTime } from './oslo-time';

export interface Formatters {
  language: Language;
  formatNok: (amountNok: number) => string;
  formatKm: (distanceKm: number) => string;
  formatDecimal: (value: number, decimalCount: number) => string;
  formatDayAndMonth: (date: CalendarDate) => string;
  formatDayAndTime: (instant: Instant) => string;
  formatMonth: (month: CalendarMonth) => string;
  formatPeriod: (period: Period) => string;
}

/** Returns the formatters that screens use, bound to `language`. */
export function createFormatters(language: Language): Formatters {
  return {
    language,
    formatNok: (amountNok) => formatNok(amountNok, language),
    formatKm: (distanceKm) => formatKm(distanceKm, language),
    formatDecimal: (value, decimalCount) => formatDecimal(value, decimalCount, language),
    formatDayAndMonth: (date) => formatDayAndMonth(date, language),
    formatDayAndTime: (instant) => `${formatDayAndMonth(toOsloDate(instant), language)} ${toOsloTime(instant)}`,
    formatMonth: (month) => formatMonth(month, language),
    formatPeriod: (period) => formatPeriod(period, language),
  };
}
