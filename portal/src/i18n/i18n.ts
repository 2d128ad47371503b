import { LANGUAGES } from '@veilogg/domain/records';
import i18next from 'i18next';
import LanguageDetector from 'i18next-browser-languagedetector';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

export function initialiseI18n(): void {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  void i18next
    .use(LanguageDetector)
    .use(initReactI18next)
    .init({
      resources,
      defaultNS: 'common',
      supportedLngs: LANGUAGES,
      fallbackLng: 'en',
      // React escapes every string that it renders.
      interpolation: { escapeValue: false },
      detection: {
        order: ['localStorage', 'navigator'],
        lookupLocalStorage: 'veilogg.language',
        convertDetectedLanguage: (languageTag) => languageTag.replace(/^(no|nn)\b/, 'nb').replace(/-.*/, ''),
      },
    });
}
