import type { Language } from '@veilogg/domain/records';

/** Nynorsk, generic Norwegian and the Sámi languages of Norway get Bokmål. */
const LANGUAGES_BY_CODE: Record<string, Language> = {
  nb: 'nb',
  nn: 'nb',
  no: 'nb',
  se: 'nb',
  sma: 'nb',
  smj: 'nb',
  en: 'en',
};

/** `deviceLanguageCodes` are in the user's order of preference. */
export function resolveLanguage(preference: Language | 'system', deviceLanguageCodes: string[]): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.map((code) => LANGUAGES_BY_CODE[code]).find(Boolean) ?? 'en';
}
