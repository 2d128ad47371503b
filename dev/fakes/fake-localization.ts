import type { Localization } from '../../mobile/src/platform/localization/localization.types';

export function createFakeLocalization(languageCodes: string[] = ['en']): Localization {
  return { getLanguageCodes: () => languageCodes };
}
