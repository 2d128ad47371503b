import { FAVOURITE_RADIUS_M } from '@veilogg/domain/favourites';
import type { Favourite, Trip } from '@veilogg/domain/records';
import { addOffset } from '@veilogg/domain/track';
import { eq, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { listRecords } from '../../../database/record.queries';
import { trips } from '../../../database/record.tables';

function isInBoundingBox({ lat, lng }: Favourite, latExpression: SQL, lngExpression: SQL): SQL | undefined {
  if (lat === null || lng === null) return undefined;
  const southWest = addOffset({ lat, lng }, { eastM: -FAVOURITE_RADIUS_M, northM: -FAVOURITE_RADIUS_M });
  const northEast = addOffset({ lat, lng }, { eastM: FAVOURITE_RADIUS_M, northM: FAVOURITE_RADIUS_M });
  return sql`(${latExpression} between ${southWest.lat} and ${northEast.lat}
    and ${lngExpression} between ${southWest.lng} and ${northEast.lng})`;
}

/** Returns the trips with an end or a visit that refers to `favourite` or lies in the square around its radius. */
export function listTripsNearFavourite(database: Database, favourite: Favourite): Promise<Trip[]> {
  const isEndNear = isInBoundingBox(favourite, sql`${trips.record} ->> 'endLat'`, sql`${trips.record} ->> 'endLng'`);
  const isVisitNear = isInBoundingBox(favourite, sql`visit.value ->> 'lat'`, sql`visit.value ->> 'lng'`);
  const hasVisit = sql`exists (select 1 from json_each(${trips.record}, '$.visits') as visit
    where ${or(eq(sql`visit.value ->> 'favouriteId'`, favourite.id), isVisitNear)})`;
  return listRecords(database, 'trip', or(eq(trips.favouriteId, favourite.id), isEndNear, hasVisit));
}
