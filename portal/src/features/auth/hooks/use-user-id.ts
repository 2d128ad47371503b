import { useSyncExternalStore } from 'react';
import { getUserId, subscribeToUserId } from '../../../api/session';

/** Returns null while signed out. */
export function useUserId(): string | null {
  return useSyncExternalStore(subscribeToUserId, getUserId);
}
