import type { ComponentType, ReactNode } from 'react';
import type { ColorScheme } from '../../theme/colors';

/** The parts of the interface that the operating system draws. */
export interface SystemUi {
  /** Supplies the insets of the status bar, the display cutout and the home indicator. */
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  /** Sets the appearance of native dialogs, pickers and keyboards. */
  setAppearance: (appearance: ColorScheme | 'system') => void;
  /** Sets the colour that shows behind screen transitions and the keyboard. */
  setBackgroundColor: (color: string) => Promise<void>;
  hideSplashScreen: () => void;
  /** Calls `listener` in place of Android's back action. Returns the unsubscribe function. */
  interceptBackAction: (listener: () => void) => () => void;
}
