import type { Expense, Period, Suggestion, Trip, TripAggregate } from '@veilogg/domain/records';
import { api, readBody } from '../../../api/client';

export interface Logbook {
  trips: Trip[];
  expenses: Expense[];
  suggestions: Suggestion[];
}

export function fetchLogbook(period: Period): Promise<Logbook> {
  return readBody(api.GET('/logbook', { params: { query: period } }));
}

export function selectAggregate({ expenses, suggestions }: Logbook, trip: Trip): TripAggregate {
  return {
    trip,
    expenses: expenses.filter(({ tripId }) => tripId === trip.id),
    suggestions: suggestions.filter(({ tripId }) => tripId === trip.id),
  };
}
