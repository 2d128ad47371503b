import type { QueryKey } from '@tanstack/react-query';
import type { Account } from '../session/account.types';

export function getLocalQueryKey(account: Account, key: QueryKey): QueryKey {
  return ['local', account.userId, ...key];
}

/** Makes the local queries whose key starts with `keyPrefix` read the database again. Does not wait for them. */
export function refreshQueries(account: Account, keyPrefix: QueryKey = []): void {
  const filters = { queryKey: getLocalQueryKey(account, keyPrefix) };
  // Invalidation alone does not restart a first fetch, which may have read the database before the write.
  void account.queryClient.cancelQueries(filters).then(() => account.queryClient.invalidateQueries(filters));
}
