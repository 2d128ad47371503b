import type { Network } from '../../mobile/src/platform/network/network.types';

export interface FakeNetwork extends Network {
  isConnected(): boolean;
  /** False is airplane mode. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let hasConnection = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(hasConnection);
      return () => listeners.delete(listener);
    },
    isConnected: () => hasConnection,
    setConnected(isConnected) {
      hasConnection = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
