import { getPeriodBounds, toInstant } from '@veilogg/domain/format';
import type { Expense, Instant, Period, Trip } from '@veilogg/domain/records';
import { and, asc, count, desc, eq, gte, isNull, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { listRates } from '../rates/rate.queries';
import { agreedRates, favourites, recipients, vehicles } from '../records/account-record.tables';
import { listRecords, listTripChildren } from '../records/record.queries';
import { expenses, trips } from '../records/trip-record.tables';
import { type AccountRecords, type Logbook, MAX_OLDER_TRIP_COUNT } from './logbook.schemas';

const FAVOURITE_TRIP_COUNT = 20;
const TOLL_POINT_EXPENSE_COUNT = 100;

async function countUnclaimedTrips(executor: Executor, userId: string, before: Instant): Promise<number> {
  const unclaimedTrips = executor
    .select({ startedAt: trips.startedAt })
    .from(trips)
    .where(and(eq(trips.userId, userId), isNull(trips.reportId), eq(trips.type, 'work'), lt(trips.startedAt, before)))
    .limit(MAX_OLDER_TRIP_COUNT);
  const [row] = await executor.select({ tripCount: count() }).from(unclaimedTrips.as('unclaimed_trips'));
  return row?.tripCount ?? 0;
}

export async function readLogbook(executor: Executor, userId: string, period: Period): Promise<Logbook> {
  const { start, end } = getPeriodBounds(period);
  const periodTrips = await listRecords(executor, userId, 'trip', {
    where: and(gte(trips.startedAt, start), lt(trips.startedAt, end)),
    orderBy: asc(trips.startedAt),
  });
  const tripIds = periodTrips.map((trip) => trip.id);
  return {
    trips: periodTrips,
    expenses: await listTripChildren(executor, userId, 'expense', tripIds),
    suggestions: await listTripChildren(executor, userId, 'suggestion', tripIds),
    olderUnclaimedTripCount: await countUnclaimedTrips(executor, userId, start),
  };
}

export async function readAccountRecords(executor: Executor, userId: string): Promise<AccountRecords> {
  const [profile = null] = await listRecords(executor, userId, 'profile');
  return {
    profile,
    vehicles: await listRecords(executor, userId, 'vehicle', { orderBy: asc(vehicles.regNo) }),
    recipients: await listRecords(executor, userId, 'recipient', { orderBy: asc(recipients.name) }),
    favourites: await listRecords(executor, userId, 'favourite', { orderBy: asc(favourites.name) }),
    agreedRates: await listRecords(executor, userId, 'agreedRate', { orderBy: asc(agreedRates.validFrom) }),
    rates: await listRates(executor),
    serverTime: toInstant(Date.now()),
  };
}

export function listFavouriteTrips(executor: Executor, userId: string, favouriteId: string): Promise<Trip[]> {
  return listRecords(executor, userId, 'trip', {
    where: eq(trips.favouriteId, favouriteId),
    orderBy: desc(trips.startedAt),
    limit: FAVOURITE_TRIP_COUNT,
  });
}

export function listTollPointExpenses(executor: Executor, userId: string, tollPointId: string): Promise<Expense[]> {
  return listRecords(executor, userId, 'expense', {
    where: eq(expenses.tollPointId, tollPointId),
    orderBy: desc(expenses.passedAt),
    limit: TOLL_POINT_EXPENSE_COUNT,
  });
}
