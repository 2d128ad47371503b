import { FAVOURITE_RADIUS_M } from '@veilogg/domain/favourites';
import type { Favourite, Trip } from '@veilogg/domain/records';
import { addOffset } from '@veilogg/domain/track';
import { and, between, desc, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { trips } from '../../../database/record.tables';

/** Matches a stop that refers to `favourite`, or that has no favourite and lies in the square around its radius. */
function matchStop(favourite: Favourite, stop: Record<'favouriteId' | 'lat' | 'lng', SQL>): SQL | undefined {
  const { id, lat, lng } = favourite;
  if (lat === null || lng === null) return eq(stop.favouriteId, id);
  const southWest = addOffset({ lat, lng }, { eastM: -FAVOURITE_RADIUS_M, northM: -FAVOURITE_RADIUS_M });
  const northEast = addOffset({ lat, lng }, { eastM: FAVOURITE_RADIUS_M, northM: FAVOURITE_RADIUS_M });
  const isNear = and(between(stop.lat, southWest.lat, northEast.lat), between(stop.lng, southWest.lng, northEast.lng));
  return or(eq(stop.favouriteId, id), and(isNull(stop.favouriteId), isNear));
}

/** Returns the latest `limit` trips with an end or a visit at `favourite`. */
export async function listTripsNearFavourite(database: Database, favourite: Favourite, limit: number): Promise<Trip[]> {
  const isEndMatch = matchStop(favourite, {
    favouriteId: sql`${trips.favouriteId}`,
    lat: sql`${trips.record} ->> 'endLat'`,
    lng: sql`${trips.record} ->> 'endLng'`,
  });
  const isVisitMatch = matchStop(favourite, {
    favouriteId: sql`visit.value ->> 'favouriteId'`,
    lat: sql`visit.value ->> 'lat'`,
    lng: sql`visit.value ->> 'lng'`,
  });
  const rows = await database
    .select({ trip: trips.record })
    .from(trips)
    .where(
      or(isEndMatch, sql`exists (select 1 from json_each(${trips.record}, '$.visits') visit where ${isVisitMatch})`),
    )
    .orderBy(desc(trips.startedAt))
    .limit(limit);
  return rows.map((row) => row.trip);
}
