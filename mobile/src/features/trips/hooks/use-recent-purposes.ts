import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { getRecentPurposes } from '../services/trip.queries';

export function useRecentPurposes(): UseQueryResult<string[]> {
  return useLocalQuery(['recentPurposes'], getRecentPurposes);
}
