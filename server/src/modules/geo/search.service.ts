import type { Database } from '../../database/connection';
import type { Place } from './address';
import { type AddressQuery, isNumeric, parseAddressQuery } from './parse-address-query';
import { findPlacesByTransposedWords, findPlacesByWords, findSimilarPlaces, MAX_RESULT_COUNT } from './search.queries';
import { searchTowns } from './towns';

type Search = () => Promise<Place[]>;

/** Lists the searches from the strictest to the most forgiving. */
function listSearches(database: Database, text: string): Search[] {
  const queries = parseAddressQuery(text);
  const searches = queries.map((query) => () => findPlacesByWords(database, query));
  const [likeliestQuery] = queries;
  const nameWords = likeliestQuery?.words.filter((word) => !isNumeric(word)) ?? [];
  if (!likeliestQuery || nameWords.length === 0) return searches;

  const withoutPostcode: AddressQuery = { ...likeliestQuery, words: nameWords };
  const withoutNumbers: AddressQuery = { words: nameWords, houseNumber: null, houseLetter: '' };
  const relaxedQueries = likeliestQuery.houseNumber === null ? [withoutNumbers] : [withoutPostcode, withoutNumbers];
  return [
    ...searches,
    ...relaxedQueries.map((query) => () => findPlacesByWords(database, query)),
    () => searchTowns(text, 'prefix'),
    ...relaxedQueries.map((query) => () => findPlacesByTransposedWords(database, query)),
    ...relaxedQueries.map((query) => () => findSimilarPlaces(database, query)),
  ];
}

async function runUntilFound(searches: Search[]): Promise<Place[]> {
  for (const search of searches) {
    const places = await search();
    if (places.length > 0) return places;
  }
  return [];
}

/** A town with exactly the typed name comes before the streets. */
export async function searchPlaces(database: Database, text: string): Promise<Place[]> {
  const towns = await searchTowns(text, 'exact');
  const places = await runUntilFound(listSearches(database, text));
  return [...new Set([...towns, ...places])].slice(0, MAX_RESULT_COUNT);
}
