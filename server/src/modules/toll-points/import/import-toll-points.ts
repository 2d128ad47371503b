import type { TollPoint } from '@veilogg/domain/records';
import { z } from 'zod';
import { openDatabase } from '../../../database/connection';
import type { ImportOptions } from '../../../imports/import-options';
import { replaceTollPoints } from '../toll-point.queries';
import { tollPointSchema } from '../toll-point.schemas';
import { fetchTollPoints } from './fetch-toll-points';

/** A name or a price outside the limits would make the server reject the suggestions that copy it. */
function assertValidTollPoint(tollPoint: TollPoint): void {
  const { error } = tollPointSchema.safeParse(tollPoint);
  if (error) throw new Error(`NVDB object ${tollPoint.id} is invalid: ${z.prettifyError(error)}`);
}

/** Replaces the toll points with those of the NVDB API at `baseUrl`, and returns them. */
export async function importTollPoints(
  databaseUrl: string,
  baseUrl: string,
  options: ImportOptions = {},
): Promise<TollPoint[]> {
  const tollPoints = await fetchTollPoints(baseUrl, options);
  tollPoints.forEach(assertValidTollPoint);
  const database = openDatabase(databaseUrl);
  try {
    await replaceTollPoints(database, tollPoints, options);
    return tollPoints;
  } finally {
    await database.$client.end();
  }
}
