import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Place } from '@veilogg/domain/favourites';
import { normaliseLine } from '@veilogg/domain/format';
import { LIMITS } from '@veilogg/domain/validation';
import { api, readBody } from '../../../api/client';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

async function searchAddresses(query: string): Promise<Place[]> {
  if (query.length < MIN_QUERY_LENGTH || query.length > LIMITS.maxAddressLength) return [];
  const { results } = await readBody(api.GET('/geo/search', { params: { query: { q: query } } }));
  return results;
}

export function useAddressSearch(text: string): UseQueryResult<Place[]> {
  const [query] = useDebouncedValue(normaliseLine(text), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['addresses', query],
    queryFn: () => searchAddresses(query),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}
