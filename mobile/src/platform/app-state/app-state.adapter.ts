import { AppState } from 'react-native';
import type { AppStateEvents } from './app-state.types';

export const appStateAdapter: AppStateEvents = {
  isInForeground: () => AppState.currentState === 'active',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
