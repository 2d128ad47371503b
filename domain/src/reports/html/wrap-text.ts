/** Glyph widths in em, rounded up from Helvetica's metrics. The first matching class applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ijl'|]/, 0.23],
  [/[ftI.,:;!/[\]\s]/, 0.28],
  [/[r()"*-]/, 0.36],
  [/[ckszvxyJ]/, 0.5],
  [/[mæM%]/, 0.89],
  [/[WÆ@]/, 1.02],
  [/[wA-ZÀ-Þ&]/, 0.73],
  [/[ -~ß-ÿ–]/, 0.57],
  [/\p{Script=Latin}/u, 0.73],
];

/** For other scripts and emoji, which come from a fallback font. */
const FALLBACK_WIDTH_EM = 1.25;

/** Leaves room for a device that substitutes a wider font, such as DejaVu Sans. */
const SAFETY_FACTOR = 1.12;

const widthsByCharacter = new Map<string, number>();

function getGlyphWidthEm(character: string): number {
  const widthEm =
    widthsByCharacter.get(character) ??
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    FALLBACK_WIDTH_EM;
  widthsByCharacter.set(character, widthEm);
  return widthEm;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((totalEm, character) => totalEm + getGlyphWidthEm(character), 0) * SAFETY_FACTOR;
}

/** Splits after spaces. A word that is wider than a line is split into its characters. */
function splitIntoSegments(paragraph: string, maxWidthEm: number): string[] {
  const words = paragraph.match(/[^ ]+ ?/g) ?? [];
  return words.flatMap((word) => (estimateWidthEm(word.trimEnd()) > maxWidthEm ? [...word] : [word]));
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of splitIntoSegments(paragraph, maxWidthEm)) {
    if (estimateWidthEm((line + segment).trimEnd()) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return line === '' ? lines : [...lines, line.trimEnd()];
}

/** Breaks `text` into lines here, not in the print engine, so that every engine gives a row the same height. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  return text.split(/[\r\n]/).flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}
