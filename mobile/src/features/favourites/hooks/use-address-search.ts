import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Place } from '@veilogg/domain/favourites';
import { normaliseLine } from '@veilogg/domain/format';
import { useDebounce } from 'use-debounce';
import { useAccount } from '../../../providers/account-context';
import { searchAddresses } from '../services/address-search.service';

const DEBOUNCE_MS = 250;

export function useAddressSearch(text: string): UseQueryResult<Place[] | null> {
  const account = useAccount();
  const [query] = useDebounce(normaliseLine(text), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['addressSearch', query],
    queryFn: ({ signal }) => searchAddresses(account, query, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
