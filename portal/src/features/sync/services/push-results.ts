import { isTombstone, type PushResult } from '@veilogg/domain/sync';

/** Returns why a push did not store every mutation, or null if it did. */
export function findPushFailure(results: PushResult[]): 'record_deleted' | 'rejected' | 'superseded' | null {
  if (results.some((result) => result.status === 'superseded' && isTombstone(result.current))) return 'record_deleted';
  if (results.some((result) => result.status === 'rejected')) return 'rejected';
  return results.some((result) => result.status === 'superseded') ? 'superseded' : null;
}
