import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PreferenceStorage } from '../platform/preferences/preferences.types';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';

const STORAGE_KEY = 'preferences';

export interface PreferenceStore {
  /** Holds the defaults until the first `read` or `update`. */
  state: StoreApi<Preferences>;
  read(): Promise<Preferences>;
  update(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceStore(storage: PreferenceStorage): PreferenceStore {
  const state = createStore<Preferences>(() => DEFAULT_PREFERENCES);
  const mutex = new Mutex();
  let isLoaded = false;

  async function loadOnce(): Promise<Preferences> {
    if (!isLoaded) state.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
    isLoaded = true;
    return state.getState();
  }

  async function saveChanges(changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...(await loadOnce()), ...changes };
    await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    state.setState(preferences);
  }

  return {
    state,
    read: () => mutex.runExclusive(loadOnce),
    update: (changes) => mutex.runExclusive(() => saveChanges(changes)),
  };
}
