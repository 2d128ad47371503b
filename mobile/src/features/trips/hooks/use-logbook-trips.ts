import type { UseQueryResult } from '@tanstack/react-query';
import { addMonths, getMonthPeriod } from '@veilogg/domain/format';
import type { Period, Trip, TripAggregate } from '@veilogg/domain/records';
import { filterTrips, searchTrips } from '@veilogg/domain/trips';
import { useDeferredValue, useMemo } from 'react';
import { usePeriodTrips, useRecords } from '../../../database/hooks/use-records';
import type { LogbookView } from './use-logbook-view';

const ALL_YEARS: Period = { from: '2000-01-01', to: '2099-12-31' };

export interface LogbookSearch {
  text: string;
  /** A search reads the last 12 months until the driver asks for more. */
  includesAllYears: boolean;
}

function getPeriod({ month, currentMonth }: LogbookView, search: LogbookSearch | null): Period {
  if (!search) return getMonthPeriod(month);
  return search.includesAllYears ? ALL_YEARS : { ...ALL_YEARS, from: `${addMonths(currentMonth, -12)}-01` };
}

/** `query` has every trip of the month or of the searched period; `trips` are those to list. */
export function useLogbookTrips(
  view: LogbookView,
  search: LogbookSearch | null,
): { query: UseQueryResult<TripAggregate[]>; trips: Trip[] } {
  const query = usePeriodTrips(getPeriod(view, search));
  const { data: favourites } = useRecords('favourite');
  const searchText = useDeferredValue(search?.text ?? '');
  const trips = useMemo(() => {
    const filteredTrips = filterTrips(query.data?.map(({ trip }) => trip) ?? [], view.filter);
    return searchText === '' ? filteredTrips : searchTrips(filteredTrips, searchText, favourites ?? []);
  }, [query.data, view.filter, searchText, favourites]);
  return { query, trips };
}
