import type { Fix } from '@veilogg/domain/track';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '../../../session/account.types';

export const RECORDING_QUERY_KEY = ['recording'];

export interface RecorderFaults {
  /** The fixes of failed writes. The next write includes them. */
  unsavedFixes: Fix[];
  /** True when the phone refused to start location updates. */
  haveUpdatesFailed: boolean;
}

interface RecorderState {
  /** Serialises Start, Stop, recovery and the batches, which can all overlap. */
  mutex: Mutex;
  /** In memory, because a fault must be visible when the database cannot be written. */
  faults: StoreApi<RecorderFaults>;
}

export const NO_FAULTS: RecorderFaults = { unsavedFixes: [], haveUpdatesFailed: false };

const statesByAccount = new WeakMap<Account, RecorderState>();

export function getRecorderState(account: Account): RecorderState {
  const state = statesByAccount.get(account) ?? { mutex: new Mutex(), faults: createStore(() => NO_FAULTS) };
  statesByAccount.set(account, state);
  return state;
}
