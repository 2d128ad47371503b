import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { SystemUi } from '../../mobile/src/platform/system-ui/system-ui.types';

/** A phone with a notch and a home indicator. */
export const FAKE_INSETS = { top: 44, right: 0, bottom: 28, left: 0 };

function FakeSafeAreaProvider({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaInsetsContext value={FAKE_INSETS}>{children}</SafeAreaInsetsContext>;
}

interface SystemUiState {
  appearance: string;
  backgroundColor: string | null;
  isSplashScreenVisible: boolean;
}

export interface FakeSystemUi extends SystemUi {
  state: SystemUiState;
  pressBack: () => void;
}

export function createFakeSystemUi(): FakeSystemUi {
  const state: SystemUiState = { appearance: 'system', backgroundColor: null, isSplashScreenVisible: true };
  const backListeners = new Set<() => void>();
  return {
    state,
    pressBack: () => backListeners.forEach((listener) => listener()),
    interceptBackAction(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    SafeAreaProvider: FakeSafeAreaProvider,
    setAppearance(appearance) {
      state.appearance = appearance;
    },
    async setBackgroundColor(color) {
      state.backgroundColor = color;
    },
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
  };
}
