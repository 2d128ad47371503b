import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';
import type { SerialDatabase } from '../database/database';
import type { SyncEngine } from '../features/sync/services/sync-engine';
import type { HeadlessServices } from '../platform/services';
import type { PreferenceStore } from '../preferences/preference-store';
import type { UserIdentity } from '../preferences/preferences';

/** Everything that a service needs in order to work on one user's data. Only `api` needs a token. */
export interface Account extends UserIdentity {
  services: HeadlessServices;
  preferences: PreferenceStore;
  queryClient: QueryClient;
  database: SerialDatabase;
  api: ApiClient;
  sync: SyncEngine;
}
