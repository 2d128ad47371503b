// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import type { Language } from '@veilogg/domain/records';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { RESOURCES } from './resources';

function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** One instance per language, so that the active language is derived state and never lags a render behind. */
export const I18N_BY_LANGUAGE: Record<Language, I18n> = { nb: createI18n('nb'), en: createI18n('en') };

/** For code outside React, such as notifications from the location task. */
export function getTranslator<Namespace extends keyof typeof RESOURCES.en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  return I18N_BY_LANGUAGE[language].getFixedT<Namespace, undefined, Namespace>(language, namespace);
}
