import type { AppStateEvents } from '../../mobile/src/platform/app-state/app-state.types';

export interface FakeAppState extends AppStateEvents {
  enterForeground(): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  };
}
