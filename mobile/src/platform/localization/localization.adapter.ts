import { getLocales } from 'expo-localization';
import type { Localization } from './localization.types';

export const localizationAdapter: Localization = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
