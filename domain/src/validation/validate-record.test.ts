import { describe, expect, it } from 'vitest';
import { buildExpense, buildRecipient, buildVehicle } from '../../test/builders';
import { describeFieldError } from './messages';
import { validateExpense, validateRecipient, validateVehicle } from './validate-record';

describe('validateExpense', () => {
  it.each([null, 0, 100_000])('accepts the amount %s', (amountNok) => {
    expect(validateExpense(buildExpense({ amountNok }))).toEqual([]);
  });

  it.each([-0.01, 100_000.01, NaN])('names the limits for the amount %s', (amountNok) => {
    const [issue] = validateExpense(buildExpense({ amountNok }));
    expect(describeFieldError(issue, 'en')).toBe('Enter a number from 0 to 100,000.');
  });
});

describe('validateVehicle', () => {
  it('accepts a registration number of 10 characters', () => {
    expect(validateVehicle(buildVehicle({ regNo: 'A'.repeat(10) }))).toEqual([]);
  });

  it('rejects a registration number of 11 characters', () => {
    expect(validateVehicle(buildVehicle({ regNo: 'A'.repeat(11) }))).toMatchObject([{ code: 'too_long' }]);
  });
});

describe('validateRecipient', () => {
  it.each(['lonn+bil@example.no', 'post@blåbær.example'])('accepts %j', (email) => {
    expect(validateRecipient(buildRecipient({ email }))).toEqual([]);
  });

  it.each(['lonn@example', 'a@example.no, b@example.no', 'a@example.no\nBcc: b@example.no'])('rejects %j', (email) => {
    expect(validateRecipient(buildRecipient({ email }))).toMatchObject([{ field: 'email', code: 'invalid_email' }]);
  });
});
