import type { UseQueryResult } from '@tanstack/react-query';
import type { CalendarMonth } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { getReview, type Review } from '../services/review.queries';

export function useReview(month: CalendarMonth): UseQueryResult<Review> {
  return useLocalQuery(['review', month], (database) => getReview(database, month));
}
