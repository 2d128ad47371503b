import { expect, it } from 'vitest';
import { formatKm, formatNok, formatPlainDecimal } from './format-number';

it.each([
  [1234567.5, 'nb', 'kr\u00a01\u00a0234\u00a0567,50'],
  [1234.5, 'en', 'NOK\u00a01,234.50'],
  [-448, 'nb', 'kr\u00a0-448,00'],
])('formats NOK %d in %s', (amountNok, language, expected) => {
  expect(formatNok(amountNok, language)).toBe(expected);
});

it('formats a distance with one decimal', () => {
  expect(formatKm(10, 'nb')).toBe('10,0\u00a0km');
});

it('omits group separators from a plain decimal', () => {
  expect(formatPlainDecimal(3306, 2, 'nb')).toBe('3306,00');
});
