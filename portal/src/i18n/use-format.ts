import { createFormatters, type Formatters } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import type { i18n } from 'i18next';
import { useTranslation } from 'react-i18next';

export function getLanguage({ resolvedLanguage }: i18n): Language {
  return resolvedLanguage === 'nb' ? 'nb' : 'en';
}

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}

export function useFormat(): Formatters {
  return createFormatters(useLanguage());
}
