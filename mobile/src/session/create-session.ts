import { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { HeadlessServices } from '../platform/services';
import { createPreferenceStore } from '../preferences/preference-store';
import type { Session, SessionState } from './session.types';

export function createSession(services: HeadlessServices): Session {
  return {
    services,
    preferences: createPreferenceStore(services.preferenceStorage),
    // Most queries read SQLite, so none may wait for a network. The sync engine does the retrying.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
    state: createStore<SessionState>(() => ({ status: 'loading' })),
    mutex: new Mutex(),
    accountsByUserId: new Map(),
  };
}
