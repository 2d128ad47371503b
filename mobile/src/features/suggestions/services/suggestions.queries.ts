import type { TollPoint, Trip } from '@veilogg/domain/records';
import { listVisitedFavouriteIds } from '@veilogg/domain/suggestions';
import { and, desc, eq, isNull, like, lt, or, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { tracks, trips } from '../../../database/record.tables';
import { tollPointCache } from '../suggestions.tables';

type TollPointCache = typeof tollPointCache.$inferSelect;

export async function listTollPoints(database: Database): Promise<TollPoint[]> {
  const [cache] = await database.select({ tollPoints: tollPointCache.tollPoints }).from(tollPointCache);
  return cache?.tollPoints ?? [];
}

export async function getCacheState(database: Database): Promise<Omit<TollPointCache, 'tollPoints'>> {
  const { eTag, isBackfilled } = tollPointCache;
  const [state] = await database.select({ eTag, isBackfilled }).from(tollPointCache);
  return state ?? { eTag: null, isBackfilled: false };
}

export async function storeTollPointCache(transaction: Database, cache: TollPointCache): Promise<void> {
  await transaction.delete(tollPointCache);
  await transaction.insert(tollPointCache).values(cache);
}

export async function markCacheBackfilled(transaction: Database): Promise<void> {
  await transaction.update(tollPointCache).set({ isBackfilled: true });
}

/** Lists the unclaimed trips that have a track on this phone. */
export async function listBackfillTripIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: trips.id })
    .from(tracks)
    .innerJoin(trips, eq(trips.id, tracks.tripId))
    .where(isNull(trips.reportId));
  return rows.map(({ id }) => id);
}

/** Returns the latest earlier trip with passengers to one of the trip's favourites, as a list of at most one. */
export async function listPassengerHistory(database: Database, trip: Trip): Promise<Trip[]> {
  // The id is searched in the JSON text, which also covers the favourites of the visits.
  const favouriteConditions = listVisitedFavouriteIds(trip).map((id) => like(trips.record, `%${id}%`));
  if (favouriteConditions.length === 0) return [];
  const hasPassengers = sql`json_extract(${trips.record}, '$.passengerCount') > 0`;
  const rows = await database
    .select({ record: trips.record })
    .from(trips)
    .where(and(lt(trips.startedAt, trip.startedAt), or(...favouriteConditions), hasPassengers))
    .orderBy(desc(trips.startedAt))
    .limit(1);
  return rows.map(({ record }) => record);
}
