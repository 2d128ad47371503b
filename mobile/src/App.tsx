import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from './components/ui';
import { LanguageProvider } from './i18n/LanguageProvider';
import { CrashScreen } from './navigation/CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './platform/services';
import { DataProvider } from './providers/DataProvider';
import type { Session } from './session/session.types';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
  session: Session;
}

export function App({ services, session }: AppProps): ReactElement {
  const { SafeAreaProvider } = services.systemUi;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <DataProvider services={services} session={session}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen} onError={() => services.systemUi.hideSplashScreen()}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </DataProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
