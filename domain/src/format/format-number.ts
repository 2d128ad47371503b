import type { Language } from '../records';

// Hermes takes Intl.NumberFormat's output from the operating system, so the separators are fixed here.
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  nb: { group: '\u00a0', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** Formats without group separators, for input fields and CSV cells. */
export function formatPlainDecimal(value: number, decimalCount: number, language: Language): string {
  return value.toFixed(decimalCount).replace('.', SEPARATORS[language].decimal);
}

export function formatDecimal(value: number, decimalCount: number, language: Language): string {
  return formatPlainDecimal(value, decimalCount, language).replace(/\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group),
  );
}

/** Returns "kr 44,80" or "NOK 44.80", with a no-break space. */
export function formatNok(amountNok: number, language: Language): string {
  return `${language === 'nb' ? 'kr' : 'NOK'}\u00a0${formatDecimal(amountNok, 2, language)}`;
}

/** Returns "10,0 km" or "10.0 km", with a no-break space. */
export function formatKm(distanceKm: number, language: Language): string {
  return `${formatDecimal(distanceKm, 1, language)}\u00a0km`;
}
