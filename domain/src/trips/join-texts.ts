/** Joins the distinct, non-empty members of `texts` with "; ". */
export function joinTexts(texts: (string | null)[]): string {
  return [...new Set(texts)].filter((text) => text !== null && text !== '').join('; ');
}
