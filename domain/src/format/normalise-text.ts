/** Composes letters such as å, removes control characters other than line breaks, and trims. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/[^\P{Cc}\n]/gu, '')
    .trim();
}

/** As `normaliseText`, with each run of white space as one space. */
export function normaliseLine(text: string): string {
  return normaliseText(text).replace(/\s+/g, ' ');
}

export function normaliseEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** `123 456` and `123-456` become `123456`. */
export function normaliseSignInCode(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

/** `ab 12345` and `AB-12345` become `AB12345`; a personalised plate keeps its spaces. */
export function normaliseRegNo(text: string): string {
  const regNo = normaliseLine(text).toUpperCase();
  const compactRegNo = regNo.replace(/[ -]/g, '');
  return /^[A-Z]{2}\d{4,5}$/.test(compactRegNo) ? compactRegNo : regNo;
}

export function capitaliseFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
