import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../providers/account-context';
import type { Database } from '../database';
import { getLocalQueryKey } from '../refresh-queries';

/** Reads the account's database, and again after each commit or sync. `key` must hold every parameter of `query`. */
export function useLocalQuery<Result>(
  key: QueryKey,
  query: (database: Database) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Result> {
  const account = useAccount();
  return useQuery({
    queryKey: getLocalQueryKey(account, key),
    queryFn: () => account.database.read(query),
    staleTime: Infinity,
    // A form takes its initial values from the first result, so an unobserved result is not kept to go stale.
    gcTime: 0,
    ...options,
  });
}
