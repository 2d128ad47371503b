import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreference } from '../preferences/use-preference';
import { useServices } from '../providers/services-context';
import { resolveLanguage } from './resolve-language';
import { I18N_BY_LANGUAGE } from './translations';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { appState, localization } = useServices();
  const [preference] = usePreference('language');
  // Android does not restart the app when the device's language changes, so it is read again on each foreground.
  const language = useSyncExternalStore(appState.subscribeToForeground, () =>
    resolveLanguage(preference, localization.getLanguageCodes()),
  );
  return <I18nextProvider i18n={I18N_BY_LANGUAGE[language]}>{children}</I18nextProvider>;
}
