import { toSearchWords } from '@veilogg/domain/search';

/** Spellings and abbreviations of a street name's ending, which people use interchangeably. */
const STREET_ENDINGS: [RegExp, string][] = [
  [/(?:gata|gaten|gt)$/, 'gate'],
  [/(?:veien|vegen|veg|vn)$/, 'vei'],
  [/(?:plassen|pl)$/, 'plass'],
];

/** Splits digits from letters, and folds "ae", "oe" and "aa" like the æ, ø and å that they are typed for. */
export function toAddressWords(text: string): string[] {
  return toSearchWords(text)
    .flatMap((word) => word.match(/\d+|\D+/g) ?? [])
    .map((word) => word.replace(/a[ae]+/g, 'a').replace(/oe+/g, 'o'));
}

/** Returns "storgate" for "storgata", "storgaten" and "storgt". */
export function normaliseStreetEnding(word: string): string {
  return STREET_ENDINGS.reduce((result, [pattern, ending]) => result.replace(pattern, ending), word);
}

/** Returns one key for "Karl Johans gate" and "Karl Johansgt.". */
export function toSearchKey(words: string[]): string {
  return words.map(normaliseStreetEnding).join('');
}

/** Lists the words of a street name, and each run of its last words written as one word. */
export function listStreetLexemes(words: string[]): string[] {
  return words.flatMap((word, index) => [word, toSearchKey(words.slice(index))]);
}
