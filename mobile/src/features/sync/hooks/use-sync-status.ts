import { useStore } from 'zustand';
import { useAccount } from '../../../providers/account-context';
import type { SyncStatus } from '../services/sync-engine';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().sync.status);
}
