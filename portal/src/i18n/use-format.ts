import {
  formatDayAndMonth,
  formatDecimal,
  formatKm,
  formatMonth,
  formatNok,
  formatPeriod,
  toOsloDate,
  toOsloTime,
} from '@veilogg/domain/format';
import type { CalendarDate, CalendarMonth, Instant, Language, Period } from '@veilogg/domain/records';
import type { i18n } from 'i18next';
import { useTranslation } from 'react-i18next';

interface Formatters {
  formatNok: (amountNok: number) => string;
  formatKm: (distanceKm: number) => string;
  formatDecimal: (value: number, decimalCount: number) => string;
  formatDayAndMonth: (date: CalendarDate) => string;
  formatDayAndTime: (instant: Instant) => string;
  formatMonth: (month: CalendarMonth) => string;
  formatPeriod: (period: Period) => string;
}

export function getLanguage({ resolvedLanguage }: i18n): Language {
  return resolvedLanguage === 'nb' ? 'nb' : 'en';
}

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}

/** Returns the domain's formatters, bound to the current language. */
export function useFormat(): Formatters {
  const language = useLanguage();
  return {
    formatNok: (amountNok) => formatNok(amountNok, language),
    formatKm: (distanceKm) => formatKm(distanceKm, language),
    formatDecimal: (value, decimalCount) => formatDecimal(value, decimalCount, language),
    formatDayAndMonth: (date) => formatDayAndMonth(date, language),
    formatDayAndTime: (instant) => `${formatDayAndMonth(toOsloDate(instant), language)} ${toOsloTime(instant)}`,
    formatMonth: (month) => formatMonth(month, language),
    formatPeriod: (period) => formatPeriod(period, language),
  };
}
