import type { TFunction } from 'i18next';
import { resolveLanguage } from '../../../i18n/resolve-language';
import { getTranslator } from '../../../i18n/translations';
import type { Account } from '../../../session/account.types';

export async function loadTranslator({ preferences, services }: Account): Promise<TFunction<'tracking'>> {
  const { language } = await preferences.read();
  return getTranslator(resolveLanguage(language, services.localization.getLanguageCodes()), 'tracking');
}
