import type { Favourite } from '../records';
import { matchesSearch } from '../search';

const norwegianCollator = new Intl.Collator('nb');

/** Matches name, address and default purpose, and sorts by name with æ, ø and å last. A blank query matches all. */
export function searchFavourites(favourites: Favourite[], query: string): Favourite[] {
  return favourites
    .filter(({ name, address, defaultPurpose }) => matchesSearch(query, [name, address, defaultPurpose]))
    .sort((a, b) => norwegianCollator.compare(a.name, b.name));
}
