import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TollPoint } from '@veilogg/domain/records';
import { api, readBody } from '../../../api/client';

/** Reference data, which no save changes. */
export function useTollPoints(): UseQueryResult<TollPoint[]> {
  return useQuery({ queryKey: ['tollPoints'], queryFn: () => readBody(api.GET('/tollpoints')), staleTime: 'static' });
}
