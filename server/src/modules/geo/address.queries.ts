import type { Position } from '@veilogg/domain/records';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { type Place, toPlace } from './address';
import { addresses, streets, toMercatorPoint } from './geo.tables';

export async function hasAddresses(executor: Executor): Promise<boolean> {
  const rows = await executor.select({ id: streets.id }).from(streets).limit(1);
  return rows.length > 0;
}

export async function findNearestAddress(executor: Executor, position: Position): Promise<Place | null> {
  const { houseNumber, houseLetter, lat, lng } = addresses;
  const [row] = await executor
    .select({ streetName: streets.streetName, postalTown: streets.postalTown, houseNumber, houseLetter, lat, lng })
    .from(addresses)
    .innerJoin(streets, eq(streets.id, addresses.streetId))
    .orderBy(sql`${toMercatorPoint(lat, lng)} <-> ${toMercatorPoint(position.lat, position.lng)}`)
    .limit(1);
  return row ? toPlace(row) : null;
}
