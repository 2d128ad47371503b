export type NumberErrorCode = 'not_a_number' | 'ambiguous_number' | 'misplaced_separator' | 'too_many_decimals';

/** `value` is null for blank text. */
export type ParsedNumber = { value: number | null; errorCode?: never } | { value?: never; errorCode: NumberErrorCode };

const NOTATIONS: RegExp[] = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234,50 and 1234.50
  /^(\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 234,50
  /^(\d{1,3}(?:\.\d{3})+),(\d*)$/, // 1.234,50
  /^(\d{1,3}(?:,\d{3})+)\.(\d*)$/, // 1,234.50
];

/** `1.234` and `1,234` can each mean 1234 or 1.234. */
const AMBIGUOUS_NOTATION = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parseDecimal(text: string, unitPattern: RegExp, maxDecimalCount: number): ParsedNumber {
  const normalisedText = text.toLowerCase().replace(/\s+/g, ' ').replace(/[−–—]/g, '-').trim();
  if (normalisedText === '') return { value: null };

  // In "45,-" the dash stands for zero øre.
  const signedDigits = normalisedText.replace(unitPattern, '').replace(/([.,])-+$/, '$1');
  const digits = signedDigits.replace(/^-/, '');
  if (!/^[\d., ]+$/.test(digits) || !/\d/.test(digits)) return { errorCode: 'not_a_number' };
  if (AMBIGUOUS_NOTATION.test(digits)) return { errorCode: 'ambiguous_number' };

  const match = NOTATIONS.map((notation) => notation.exec(digits)).find((candidate) => candidate !== null);
  if (!match) return { errorCode: 'misplaced_separator' };
  const [, integerPart = '', decimalPart = ''] = match;
  if (/[1-9]/.test(decimalPart.slice(maxDecimalCount))) return { errorCode: 'too_many_decimals' };

  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${decimalPart}`);
  return { value: signedDigits.startsWith('-') ? -magnitude : magnitude };
}

/** Accepts `45,50`, `45.50`, `1 234,50`, `kr 45,-` and `45 NOK`. */
export function parseNok(text: string): ParsedNumber {
  return parseDecimal(text, /^(?:kr\.?|nok) ?| ?(?:kr\.?|kroner|nok)$/g, 2);
}

/** Accepts `12,3`, `12.3` and `12,3 km`. */
export function parseKm(text: string): ParsedNumber {
  return parseDecimal(text, / ?km\.?$/, 2);
}
