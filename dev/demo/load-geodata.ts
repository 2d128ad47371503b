import type { AppContext } from '../../server/src/context';
import { hasAddresses } from '../../server/src/modules/geo/address.queries';
import { replaceAddresses } from '../../server/src/modules/geo/import/replace-addresses';
import { countTollPoints, replaceTollPoints } from '../../server/src/modules/toll-points/toll-point.queries';
import { DEMO_PLACES } from './drives';
import { DEMO_TOLL_POINTS } from './toll-points';

/** Loads the demo addresses and toll points into empty tables. Imported data is left as it is. */
export async function loadDemoGeodata({ config, database }: AppContext): Promise<void> {
  const addresses = DEMO_PLACES.map(({ street, town, postcode, ...place }) => ({
    ...place,
    streetName: street,
    houseLetter: '',
    postalTown: town,
    keywords: postcode,
  }));
  if (!(await hasAddresses(database))) await replaceAddresses(config.DATABASE_URL, [addresses]);
  if ((await countTollPoints(database)) === 0) await replaceTollPoints(database, DEMO_TOLL_POINTS);
}
