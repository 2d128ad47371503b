import { expect, it } from 'vitest';
import { normaliseEmail, normaliseLine, normaliseRegNo, normaliseText } from './normalise-text';

it.each([
  ['ab 12345', 'AB12345'],
  ['EL-12 345', 'EL12345'],
  [' blå  bil ', 'BLÅ BIL'],
])('normalises the registration number %j', (text, expected) => {
  expect(normaliseRegNo(text)).toBe(expected);
});

it('trims and lower-cases an e-mail address', () => {
  expect(normaliseEmail(' Lonn@Example.NO ')).toBe('lonn@example.no');
});

it('removes control characters and keeps line breaks', () => {
  expect(normaliseText('Møte\u0000\r\nÅs')).toBe('Møte\nÅs');
});

it('composes a decomposed letter', () => {
  expect(normaliseText('A\u030as')).toBe('Ås');
});

it('joins the lines of a single-line field', () => {
  expect(normaliseLine('Storgata 1\n  Oslo')).toBe('Storgata 1 Oslo');
});
