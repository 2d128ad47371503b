import type { StoredToken, TokenStore } from '../../mobile/src/platform/token-store/token-store.types';

export interface FakeTokenStore extends TokenStore {
  /** While locked, a read fails as it does on an iPhone before its first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeTokenStore(): FakeTokenStore {
  let storedToken: StoredToken | null = null;
  let isKeychainLocked = false;
  return {
    async readToken() {
      if (isKeychainLocked) throw new Error('User interaction is not allowed.');
      return storedToken;
    },
    async writeToken(newToken) {
      storedToken = newToken;
    },
    async deleteToken() {
      storedToken = null;
    },
    setLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
  };
}
