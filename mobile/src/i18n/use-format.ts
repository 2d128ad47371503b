import { createFormatters, type Formatters } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'nb' ? 'nb' : 'en';
}

export function useFormat(): Formatters {
  return createFormatters(useLanguage());
}
