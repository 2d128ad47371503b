/** Text by key, for the whole device. Uninstalling the app clears it. */
export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
