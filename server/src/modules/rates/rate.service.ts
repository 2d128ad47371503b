import { type Rate, tagRecords } from '@veilogg/domain/records';
import { listRepricedTrips } from '@veilogg/domain/sync';
import { isNull } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { users } from '../auth/auth.tables';
import { listRecords } from '../records/record.queries';
import { trips } from '../records/trip-record.tables';
import { withAccountLock, writeVersions } from '../records/write-records';
import { listRates } from './rate.queries';
import { rates } from './rate.tables';

function repriceAccount(database: Database, userId: string): Promise<number> {
  return withAccountLock(database, userId, async (transaction) => {
    const rateTables = {
      rates: await listRates(transaction),
      agreedRates: await listRecords(transaction, userId, 'agreedRate'),
    };
    const unclaimedTrips = await listRecords(transaction, userId, 'trip', { where: isNull(trips.reportId) });
    const repricedTrips = listRepricedTrips(unclaimedTrips, rateTables);
    await writeVersions(transaction, userId, tagRecords('trip', repricedTrips));
    return repricedTrips.length;
  });
}

/** Adds a row, or replaces the one with the same `validFrom`, and returns the number of trips that it repriced. */
export async function saveRate(database: Database, rate: Omit<Rate, 'id'>): Promise<number> {
  await database.insert(rates).values(rate).onConflictDoUpdate({ target: rates.validFrom, set: rate });
  let repricedCount = 0;
  for (const { id } of await database.select({ id: users.id }).from(users)) {
    repricedCount += await repriceAccount(database, id);
  }
  return repricedCount;
}
