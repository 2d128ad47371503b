import type { QueryClient } from '@tanstack/react-query';
import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { HeadlessServices } from '../platform/services';
import type { PreferenceStore } from '../preferences/preference-store';
import type { UserIdentity } from '../preferences/preferences';
import type { Account } from './account.types';

export type SignOutReason = 'requested' | 'wrongAddress' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  /** The preferences or the database could not be opened. */
  | { status: 'failed'; error: unknown }
  /** `email` prefills Sign in. */
  | { status: 'signedOut'; reason?: SignOutReason; email?: string }
  /** Registered, with the mailed code not yet entered. */
  | { status: 'unverified'; user: UserIdentity }
  /** The first pull on this phone is not complete. */
  | { status: 'restoring'; account: Account }
  | { status: 'signedIn'; account: Account };

/** One per process, shared by the screens and the headless task. */
export interface Session {
  services: HeadlessServices;
  preferences: PreferenceStore;
  queryClient: QueryClient;
  state: StoreApi<SessionState>;
  /** Serialises the changes to `state`, the stored user and the stored token. */
  mutex: Mutex;
  /** Holds the one database connection of each user. */
  accountsByUserId: Map<string, Promise<Account>>;
}
