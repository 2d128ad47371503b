import type { UseQueryResult } from '@tanstack/react-query';
import type { RateTables } from '@veilogg/domain/allowance';
import type { Period, Profile, RecordKind, RecordsByKind, TripAggregate } from '@veilogg/domain/records';
import { useAccount } from '../../providers/account-context';
import { findRecord, findTripAggregate, getRateTables, listPeriodTrips, listRecords } from '../record.queries';
import { useLocalQuery } from './use-local-query';

/** Trips and their children are too many to list without a period. */
type ListableKind = Exclude<RecordKind, 'trip' | 'expense' | 'suggestion'>;

export function useRecords<Kind extends ListableKind>(kind: Kind): UseQueryResult<RecordsByKind[Kind][]> {
  return useLocalQuery(['records', kind], (database) => listRecords(database, kind));
}

/** The data is null for a null `id` and for a deleted record. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): UseQueryResult<RecordsByKind[Kind] | null> {
  return useLocalQuery(['record', kind, id], async (database) => (id === null ? null : findRecord(database, kind, id)));
}

/** The data is null until the driver has completed Onboarding. */
export function useProfile(): UseQueryResult<Profile | null> {
  return useRecord('profile', useAccount().userId);
}

export function useRateTables(): UseQueryResult<RateTables> {
  return useLocalQuery(['rateTables'], getRateTables);
}

export function usePeriodTrips(period: Period): UseQueryResult<TripAggregate[]> {
  return useLocalQuery(['periodTrips', period], (database) => listPeriodTrips(database, period));
}

export function useTripAggregate(tripId: string): UseQueryResult<TripAggregate | null> {
  return useLocalQuery(['tripAggregate', tripId], (database) => findTripAggregate(database, tripId));
}
