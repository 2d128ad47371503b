/** Norwegian and Sámi letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', ø: 'o', đ: 'd', ŋ: 'n', ŧ: 't' };

/** Returns the words of `text` in lower case, without accents or punctuation: "Østre vei 1" gives ostre, vei, 1. */
export function toSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’]/gu, '')
    .replace(/[æøđŋŧ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
  return foldedText.match(/[\p{L}\d]+/gu) ?? [];
}

/** True when each word of `query` occurs in one of `texts`. A blank query matches everything. */
export function matchesSearch(query: string, texts: string[]): boolean {
  const searchedText = toSearchWords(texts.join(' ')).join(' ');
  return toSearchWords(query).every((word) => searchedText.includes(word));
}
