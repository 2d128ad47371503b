import { findUniqueAddress, type Place } from '@veilogg/domain/favourites';
import { type Favourite, tagRecords } from '@veilogg/domain/records';
import { commitChanges } from '../../../database/commit-changes';
import { findRecord, listRecords } from '../../../database/record.queries';
import type { Account } from '../../../session/account.types';
import { searchAddresses } from './address-search.service';

function savePosition(account: Account, { id, address }: Favourite, { lat, lng }: Place): Promise<void> {
  return commitChanges(account, async (transaction) => {
    const favourite = await findRecord(transaction, 'favourite', id);
    // The driver can edit or delete the favourite during the search.
    if (favourite?.address !== address || favourite.lat !== null) return {};
    return { upserts: tagRecords('favourite', [{ ...favourite, lat, lng }]) };
  });
}

/** Gives coordinates to each favourite whose typed address identifies one house, so that trips are attached to it. */
export async function locateFavourites(account: Account): Promise<void> {
  const favourites = await account.database.read((database) => listRecords(database, 'favourite'));
  for (const favourite of favourites.filter(({ lat, address }) => lat === null && /\d/.test(address))) {
    const place = findUniqueAddress(favourite.address, (await searchAddresses(account, favourite.address)) ?? []);
    if (place) await savePosition(account, favourite, place);
  }
}
