import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { SystemUi } from './system-ui.types';

// Expo requires this call at module scope: in an effect, the splash screen may be hidden already.
void preventAutoHideAsync();

export const systemUiAdapter: SystemUi = {
  SafeAreaProvider,
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  setBackgroundColor: setBackgroundColorAsync,
  hideSplashScreen: hide,
  interceptBackAction(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
