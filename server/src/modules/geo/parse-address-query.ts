import { toAddressWords } from './address-words';

const MAX_WORD_COUNT = 12;

/** A flat number such as H0101, a country prefix such as NO-0155, and the country at the end. */
const IGNORED_PARTS = /\b[HKLU]0\d{3}\b|\bNO?-(?=\d{4})|[\s,](?:Norge|Noreg|Norway)\W*$/gi;

/** One way to read a query. */
export interface AddressQuery {
  /** Words of the street, the town or the postcode. */
  words: string[];
  houseNumber: number | null;
  houseLetter: string;
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}

function extractHouse(words: string[], numberIndex: number): AddressQuery {
  const nextWord = words[numberIndex + 1] ?? '';
  const houseLetter = /^[a-z]$/.test(nextWord) ? nextWord.toUpperCase() : '';
  return {
    words: words.toSpliced(numberIndex, houseLetter ? 2 : 1),
    houseNumber: Number(words[numberIndex]),
    houseLetter,
  };
}

/** A street name may hold a number, as "Tverrvei 2 5" does, so the last one comes first. Four digits are more often a postcode. */
function listHouseNumberIndexes(words: string[]): number[] {
  function listIndexes(pattern: RegExp): number[] {
    return words.flatMap((word, index) => (pattern.test(word) ? [index] : []));
  }
  return [...listIndexes(/^[1-9]\d{0,2}$/).reverse(), ...listIndexes(/^[1-9]\d{3}$/)].slice(0, 2);
}

/** Lists the readings of `text`, the most likely one first. The last one has no house number. */
export function parseAddressQuery(text: string): AddressQuery[] {
  const words = toAddressWords(text.replace(IGNORED_PARTS, ' ')).slice(0, MAX_WORD_COUNT);
  const houseQueries = listHouseNumberIndexes(words).map((numberIndex) => extractHouse(words, numberIndex));
  return [...houseQueries, { words, houseNumber: null, houseLetter: '' }].filter((query) => query.words.length > 0);
}
