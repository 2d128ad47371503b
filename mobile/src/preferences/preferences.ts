import type { Language } from '@veilogg/domain/records';

export interface UserIdentity {
  userId: string;
  email: string;
}

/** The settings of this device. They are not synced. */
export interface Preferences {
  autoPause: boolean;
  accuracyMode: 'high' | 'balanced';
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
  logbookFilter: 'all' | 'work' | 'private' | 'incomplete';
  /** Whether a link may start and stop a trip without asking. */
  linkAutomation: boolean;
  monthlyReminder: boolean;
  /** Kept apart from the token, so that it is readable when the keychain is not, and is gone after a reinstall. */
  signedInUser: (UserIdentity & { isVerified: boolean }) | null;
  /** The user who started the running recording. A sign-out leaves it unchanged. */
  recordingOwner: UserIdentity | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  autoPause: true,
  accuracyMode: 'high',
  language: 'system',
  appearance: 'system',
  logbookFilter: 'all',
  linkAutomation: false,
  monthlyReminder: true,
  signedInUser: null,
  recordingOwner: null,
};
