import type { UseQueryResult } from '@tanstack/react-query';
import type { TollPoint } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listTollPoints } from '../services/suggestions.queries';

export function useTollPoints(): UseQueryResult<TollPoint[]> {
  return useLocalQuery(['tollPoints'], listTollPoints);
}
