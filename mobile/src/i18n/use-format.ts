import {
  formatDayAndMonth,
  formatDecimal,
  formatKm,
  formatMonth,
  formatNok,
  formatPeriod,
} from '@veilogg/domain/format';
import type { CalendarDate, CalendarMonth, Language, Period } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'nb' ? 'nb' : 'en';
}

interface Formatters {
  language: Language;
  formatNok: (amountNok: number) => string;
  formatKm: (distanceKm: number) => string;
  formatDecimal: (value: number, decimalCount: number) => string;
  formatDayAndMonth: (date: CalendarDate) => string;
  formatMonth: (month: CalendarMonth) => string;
  formatPeriod: (period: Period) => string;
}

/** Returns the formatters of `domain`, bound to the app's language. */
export function useFormat(): Formatters {
  const language = useLanguage();
  return {
    language,
    formatNok: (amountNok) => formatNok(amountNok, language),
    formatKm: (distanceKm) => formatKm(distanceKm, language),
    formatDecimal: (value, decimalCount) => formatDecimal(value, decimalCount, language),
    formatDayAndMonth: (date) => formatDayAndMonth(date, language),
    formatMonth: (month) => formatMonth(month, language),
    formatPeriod: (period) => formatPeriod(period, language),
  };
}
