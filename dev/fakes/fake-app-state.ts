import type { AppStateEvents } from '../../mobile/src/platform/app-state/app-state.types';

export interface FakeAppState extends AppStateEvents {
  enterForeground(): void;
  enterBackground(): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<() => void>();
  let isActive = true;
  return {
    isInForeground: () => isActive,
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground() {
      isActive = true;
      listeners.forEach((listener) => listener());
    },
    enterBackground() {
      isActive = false;
    },
  };
}
