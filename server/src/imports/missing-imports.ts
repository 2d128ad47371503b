import type { AppContext } from '../context';
import { hasAddresses } from '../modules/geo/address.queries';
import { countTollPoints } from '../modules/toll-points/toll-point.queries';

/** Called once, when the server starts. */
export async function logMissingImports({ database, logger }: AppContext): Promise<void> {
  if (!(await hasAddresses(database))) {
    logger.warn('No addresses are imported, so places are named by the nearest town. Run: npm run import:addresses');
  }
  if ((await countTollPoints(database)) === 0) {
    logger.warn('No toll points are imported, so no tolls or ferries are suggested. Run: npm run import:toll-points');
  }
}
