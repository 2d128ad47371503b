import { describe, expect, it } from 'vitest';
import { checkPassword, checkSignInCode } from './field-checks';

describe('checkSignInCode', () => {
  it.each(['012345', ' 012 345\n', '012-345'])('accepts %j', (text) => {
    expect(checkSignInCode(text)).toBeNull();
  });

  it.each(['', '12345', '1234567', '12345a'])('rejects %j', (text) => {
    expect(checkSignInCode(text)).toEqual({ code: 'invalid_sign_in_code' });
  });
});

it.each([
  [7, 'too_short'],
  [8, undefined],
  [200, undefined],
  [201, 'too_long'],
])('checkPassword of %i characters gives the code %s', (length, expectedCode) => {
  expect(checkPassword('x'.repeat(length))?.code).toBe(expectedCode);
});
