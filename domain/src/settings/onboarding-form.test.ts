import { describe, expect, it } from 'vitest';
import { createTestId, RATE_TABLES } from '../../test/builders';
import {
  applyOnboardingForm,
  createOnboardingRecords,
  type OnboardingFormValues,
  toOnboardingFormValues,
} from './onboarding-form';

const records = createOnboardingRecords({
  userId: 'user',
  today: '2026-05-20',
  rateTables: RATE_TABLES,
  createId: createTestId,
});
const blankValues = toOnboardingFormValues(records, 'nb');
const values: OnboardingFormValues = {
  ...blankValues,
  profile: { ...blankValues.profile, displayName: 'Test Sjåfør', postalAddress: 'Storgata 1, 0155 Oslo' },
  vehicle: { ...blankValues.vehicle, regNo: 'ab 12345' },
  recipient: { kind: 'employer', name: 'Eksempel AS', email: ' Lonn@Example.com ' },
};

function applyValues(overrides: Partial<OnboardingFormValues>) {
  const { changeSet, issues } = applyOnboardingForm(records, { ...values, ...overrides });
  return { issues, ...Object.fromEntries((changeSet.upserts ?? []).map(({ kind, record }) => [kind, record])) };
}

describe('applyOnboardingForm', () => {
  it('creates the profile, the default vehicle and the recipient', () => {
    expect(applyValues({})).toMatchObject({
      issues: [],
      profile: { id: 'user', displayName: 'Test Sjåfør', employerName: 'Eksempel AS' },
      vehicle: { regNo: 'AB12345', isDefault: true },
      recipient: { name: 'Eksempel AS', email: 'lonn@example.com' },
    });
  });

  it('requires the name, the postal address and the registration number', () => {
    expect(applyValues(blankValues).issues.map(({ field }) => field)).toEqual([
      'profile.displayName',
      'profile.postalAddress',
      'vehicle.regNo',
    ]);
  });

  it('omits a blank recipient', () => {
    expect(applyValues({ recipient: blankValues.recipient })).not.toHaveProperty('recipient');
  });

  it('requires the e-mail address of a named recipient', () => {
    expect(applyValues({ recipient: { ...values.recipient, email: '' } }).issues).toEqual([
      { field: 'recipient.email', code: 'required' },
    ]);
  });

  it("does not store an accountant's name as the employer", () => {
    expect(applyValues({ recipient: { ...values.recipient, kind: 'accountant' } })).toMatchObject({
      profile: { employerName: '' },
    });
  });

  it('omits the agreed rate unless hasAgreedRate is set', () => {
    expect(applyValues({ agreedRate: { ...values.agreedRate, perKmNok: '5,30' } })).not.toHaveProperty('agreedRate');
  });

  it("starts the agreed rate with the rate table's row", () => {
    expect(applyValues({ hasAgreedRate: true, agreedRate: { ...values.agreedRate, perKmNok: '5,30' } })).toMatchObject({
      agreedRate: { validFrom: '2023-01-01', perKmNok: 5.3, passengerPerKmNok: 1 },
    });
  });
});
