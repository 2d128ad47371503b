import { getPeriodBounds, toInstant } from '@veilogg/domain/format';
import type { Period } from '@veilogg/domain/records';
import { and, asc, gte, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { listRates } from '../rates/rate.queries';
import { agreedRates, favourites, recipients, vehicles } from '../records/account-record.tables';
import { listRecords, listTripChildren } from '../records/record.queries';
import { trips } from '../records/trip-record.tables';
import type { AccountRecords, Logbook } from './logbook.schemas';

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
