import type { PreferenceStorage } from '../../mobile/src/platform/preferences/preferences.types';

export function createFakePreferenceStorage(): PreferenceStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}
