import type { Fix } from '@veilogg/domain/track';

/** `undetermined` means that a request shows the system's prompt. */
export type LocationPermission = 'undetermined' | 'denied' | 'whileUsing' | 'always';

export interface LocationAccess {
  permission: LocationPermission;
  /** False when the user shares only an approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export interface LocationUpdateOptions {
  accuracyMode: 'high' | 'balanced';
  /** The text of the notification that Android shows while updates run. */
  notice: { title: string; body: string };
}

export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  /** Call while the entry module loads. Batches may overlap, and may arrive late or out of order. */
  setFixHandler: (handleFixes: FixHandler) => void;
  /** Needs the app in the foreground. A second call applies the options again. */
  startUpdates: (options: LocationUpdateOptions) => Promise<void>;
  stopUpdates: () => Promise<void>;
  /** Returns at once with the newest fix that the system holds, which may be old. */
  getLatestFix: () => Promise<Fix | null>;
}
