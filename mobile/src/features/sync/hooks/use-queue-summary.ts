import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { getQueueSummary, type QueueSummary } from '../services/queue-summary.queries';

export function useQueueSummary(): UseQueryResult<QueueSummary> {
  return useLocalQuery(['sync', 'queueSummary'], getQueueSummary);
}
