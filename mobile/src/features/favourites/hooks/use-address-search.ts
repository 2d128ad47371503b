import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Place } from '@veilogg/domain/favourites';
import { normaliseLine } from '@veilogg/domain/format';
import { LIMITS } from '@veilogg/domain/validation';
import { useDebounce } from 'use-debounce';
import { useAccount } from '../../../providers/account-context';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

/** The data is null while `text` is too short or too long to search for. */
export function useAddressSearch(text: string): UseQueryResult<Place[] | null> {
  const { api } = useAccount();
  const [query] = useDebounce(normaliseLine(text), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['addressSearch', query],
    queryFn: async ({ signal }) => {
      if (query.length < MIN_QUERY_LENGTH || query.length > LIMITS.maxAddressLength) return null;
      const { results } = await api.requestJson('get', '/geo/search', { query: { q: query }, signal });
      return results;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
