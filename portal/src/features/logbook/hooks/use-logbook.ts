import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Expense, Period, Suggestion, Trip, TripAggregate } from '@veilogg/domain/records';
import { api, readBody } from '../../../api/client';
import { queryClient } from '../../../api/query-client';

export interface Logbook {
  trips: Trip[];
  expenses: Expense[];
  suggestions: Suggestion[];
}

function createLogbookQuery(period: Period): FetchQueryOptions<Logbook> {
  return { queryKey: ['logbook', period], queryFn: () => readBody(api.GET('/logbook', { params: { query: period } })) };
}

export function useLogbook(period: Period): UseQueryResult<Logbook> {
  return useQuery(createLogbookQuery(period));
}

/** Returns the cached records while they are fresh. */
export function loadLogbook(period: Period): Promise<Logbook> {
  return queryClient.fetchQuery(createLogbookQuery(period));
}

export function selectAggregate({ expenses, suggestions }: Logbook, trip: Trip): TripAggregate {
  return {
    trip,
    expenses: expenses.filter(({ tripId }) => tripId === trip.id),
    suggestions: suggestions.filter(({ tripId }) => tripId === trip.id),
  };
}
