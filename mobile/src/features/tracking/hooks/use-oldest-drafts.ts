import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { findOldestDrafts, type MonthDrafts } from '../services/oldest-drafts.queries';

export function useOldestDrafts(): UseQueryResult<MonthDrafts | null> {
  return useLocalQuery(['oldestDrafts'], findOldestDrafts);
}
