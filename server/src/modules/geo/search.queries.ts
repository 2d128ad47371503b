import { type SQL, sql } from 'drizzle-orm';
import { type Database, type Executor, runSnapshotRead } from '../../database/connection';
import { type AddressParts, type Place, toPlace } from './address';
import { normaliseStreetEnding, toSearchKey } from './address-words';
import type { AddressQuery } from './parse-address-query';
import { toTextSearchQuery } from './text-search-query';

export const MAX_RESULT_COUNT = 8;

/** Bounds the house lookups of a query that matches thousands of streets. */
const MAX_STREET_COUNT = 100;

/** One wrong letter leaves a short name about half of its trigrams; pg_trgm's default threshold is 0.6. */
const MIN_WORD_SIMILARITY = 0.4;

/** The expression of `streets_trigram_index`. */
const STREET_AND_TOWN = sql`(street_key || ' ' || town_key)`;

interface StreetFilter {
  condition: SQL;
  /** A higher score is a better match. */
  score: SQL;
}

async function findPlaces(
  executor: Executor,
  query: AddressQuery,
  { condition, score }: StreetFilter,
): Promise<Place[]> {
  const ranking = sql`score desc, town_address_count desc, address_count desc, id`;
  const streetQuery = sql`
    select street_name as "streetName", postal_town as "postalTown", null as "houseNumber", '' as "houseLetter", lat, lng,
      ${score} as score
    from streets where ${condition} order by ${ranking} limit ${MAX_RESULT_COUNT}`;
  const houseQuery = sql`
    select street_name as "streetName", postal_town as "postalTown", house_number as "houseNumber",
      house_letter as "houseLetter", addresses.lat, addresses.lng
    from (select *, ${score} as score from streets where ${condition} order by ${ranking} limit ${MAX_STREET_COUNT}) streets
    join addresses on street_id = streets.id and house_number = ${query.houseNumber}
    order by score desc, house_letter = ${query.houseLetter} desc, ${ranking}, house_letter
    limit ${MAX_RESULT_COUNT}`;
  const { rows } = await executor.execute<AddressParts>(query.houseNumber === null ? streetQuery : houseQuery);
  return rows.map(toPlace);
}

/** Finds the places that have every word of `query`, and its house number if it has one. */
export function findPlacesByWords(executor: Executor, query: AddressQuery): Promise<Place[]> {
  const queryKey = toSearchKey(query.words);
  return findPlaces(executor, query, {
    condition: sql`lexemes @@ ${toTextSearchQuery(query.words)}::tsquery`,
    // Arrays compare element by element: the whole name was typed, then the whole town, then the name's beginning.
    score: sql`array[
      strpos(${queryKey}, street_key) > 0, strpos(${queryKey}, town_key) > 0, starts_with(street_key, ${query.words[0]})
    ]`,
  });
}

function toTrigramText({ words }: AddressQuery): string {
  return words.map(normaliseStreetEnding).join(' ');
}

/** The name counts beside its key, because an ending with a typo is not normalised. */
function scoreSimilarity(query: AddressQuery): SQL {
  const candidates = [sql`street_key`, STREET_AND_TOWN, sql`street_name`, sql`street_name || ' ' || town_key`];
  const similarities = candidates.map((candidate) => sql`similarity(${toTrigramText(query)}, ${candidate})`);
  return sql`greatest(${sql.join(similarities, sql`, `)})`;
}

/** As `findPlacesByWords`, but a word may have two adjacent letters swapped. */
export function findPlacesByTransposedWords(executor: Executor, query: AddressQuery): Promise<Place[]> {
  return findPlaces(executor, query, {
    condition: sql`lexemes @@ ${toTextSearchQuery(query.words, { allowsTranspositions: true })}::tsquery`,
    score: scoreSimilarity(query),
  });
}

/** Finds the places whose street and town resemble the words of `query`, which may have a wrong or missing letter. */
export function findSimilarPlaces(database: Database, query: AddressQuery): Promise<Place[]> {
  return runSnapshotRead(database, async (transaction) => {
    await transaction.execute(
      sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    const condition = sql`${toTrigramText(query)} <% ${STREET_AND_TOWN}`;
    return findPlaces(transaction, query, { condition, score: scoreSimilarity(query) });
  });
}
