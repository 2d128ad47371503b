import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './token-store.types';

const KEY = 'session-token';

// With the default, WHEN_UNLOCKED, every read fails while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStoreAdapter: TokenStore = {
  async readToken() {
    const json = await getItemAsync(KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeToken: (storedToken) => setItemAsync(KEY, JSON.stringify(storedToken), OPTIONS),
  deleteToken: () => deleteItemAsync(KEY, OPTIONS),
};
