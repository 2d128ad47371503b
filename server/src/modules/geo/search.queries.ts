import { type SQL, sql } from 'drizzle-orm';
import { type Database, type Executor, runSnapshotRead } from '../../database/connection';
import { type AddressParts, type Place, toPlace } from './address';
import { normaliseStreetEnding, toSearchKey } from './address-words';
import { type AddressQuery, isNumeric } from './parse-address-query';

export const MAX_RESULT_COUNT = 8;

/** Bounds the house lookups of a query that matches thousands of streets. */
const MAX_STREET_COUNT = 100;

/** Two swapped letters leave a short name about half of its trigrams; pg_trgm's default threshold is 0.6. */
const MIN_WORD_SIMILARITY = 0.4;

interface StreetFilter {
  condition: SQL;
  /** A higher score is a better match. */
  score: SQL;
}

/** A word is a prefix, since it may be unfinished. Words hold only letters and digits, so none is a tsquery operator. */
function toTextSearchQuery(words: string[]): string {
  const terms = words.map((word, index) => {
    if (isNumeric(word) && index < words.length - 1) return word;
    return `(${word}:* | ${normaliseStreetEnding(word)})`;
  });
  return terms.join(' & ');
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

/** Finds the places whose street and town resemble the words of `query`, for a query with a typo. */
export function findSimilarPlaces(database: Database, query: AddressQuery): Promise<Place[]> {
  const queryText = query.words.map(normaliseStreetEnding).join(' ');
  const streetText = sql`(street_key || ' ' || town_key)`;
  return runSnapshotRead(database, async (transaction) => {
    await transaction.execute(
      sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    return findPlaces(transaction, query, {
      condition: sql`${queryText} <% ${streetText}`,
      score: sql`greatest(similarity(${queryText}, street_key), similarity(${queryText}, ${streetText}))`,
    });
  });
}
