import { toSearchKey } from './address-words';
import { isNumeric } from './parse-address-query';

/** Lists the spellings of `word` with two adjacent letters swapped, a typo that trigrams recognise poorly. */
function listTranspositions(word: string): string[] {
  const letters = [...word];
  return letters.slice(1).map((letter, index) =>
    letters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, letter)
      .join(''),
  );
}

/**
 * Returns a tsquery that requires every word: as a prefix, with another spelling of its ending, or joined to a
 * neighbour, as in "stor gata". Words hold only letters and digits, so none of them is an operator.
 */
export function toTextSearchQuery(words: string[], { allowsTranspositions = false } = {}): string {
  const terms = words.map((word, index) => {
    if (isNumeric(word)) return index === words.length - 1 ? `${word}:*` : word;
    const spellings = [[word], [words[index - 1] ?? '', word], [word, words[index + 1] ?? '']];
    if (allowsTranspositions) spellings.push(...listTranspositions(word).map((spelling) => [spelling]));
    return `(${[`${word}:*`, ...new Set(spellings.map(toSearchKey))].join(' | ')})`;
  });
  return terms.join(' & ');
}
