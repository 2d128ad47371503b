import { type RateTables, resolveRate } from '../allowance';
import {
  type AgreedRate,
  type CalendarDate,
  type ChangeSet,
  type Language,
  type Profile,
  type Recipient,
  tagRecords,
  type Vehicle,
} from '../records';
import { collectIssues, type ValidationIssue } from '../validation';
import {
  type AgreedRateFormValues,
  applyAgreedRateForm,
  createAgreedRate,
  toAgreedRateFormValues,
} from './agreed-rate-form';
import { applyProfileForm, createProfile, type ProfileFormValues, toProfileFormValues } from './profile-form';
import { applyRecipientForm, createRecipient, type RecipientFormValues, toRecipientFormValues } from './recipient-form';
import { applyVehicleForm, createVehicle, toVehicleFormValues, type VehicleFormValues } from './vehicle-form';

export interface OnboardingRecords {
  profile: Profile;
  vehicle: Vehicle;
  recipient: Recipient;
  agreedRate: AgreedRate;
}

export interface OnboardingFormValues {
  profile: ProfileFormValues;
  vehicle: VehicleFormValues;
  recipient: RecipientFormValues;
  hasAgreedRate: boolean;
  agreedRate: AgreedRateFormValues;
}

interface OnboardingContext {
  userId: string;
  today: CalendarDate;
  rateTables: RateTables;
  createId: () => string;
}

/** The agreed rate starts with the table's row, so that it also covers earlier trips that are entered afterwards. */
export function createOnboardingRecords({ userId, today, rateTables, createId }: OnboardingContext): OnboardingRecords {
  return {
    profile: createProfile(userId),
    vehicle: { ...createVehicle(createId()), isDefault: true },
    recipient: createRecipient(createId()),
    agreedRate: {
      ...createAgreedRate(createId(), today, rateTables),
      validFrom: resolveRate(rateTables, today).validFrom,
    },
  };
}

export function toOnboardingFormValues(records: OnboardingRecords, language: Language): OnboardingFormValues {
  return {
    profile: toProfileFormValues(records.profile),
    vehicle: toVehicleFormValues(records.vehicle),
    recipient: toRecipientFormValues(records.recipient),
    hasAgreedRate: false,
    agreedRate: toAgreedRateFormValues(records.agreedRate, language),
  };
}

function prefixIssues(prefix: keyof OnboardingRecords, issues: ValidationIssue[]): ValidationIssue[] {
  return issues.map((issue) => ({ ...issue, field: `${prefix}.${issue.field}` }));
}

/** A recipient whose name and e-mail address are both blank is left out; Reports asks for one later. */
export function applyOnboardingForm(
  records: OnboardingRecords,
  values: OnboardingFormValues,
): { changeSet: ChangeSet; issues: ValidationIssue[] } {
  const recipient = applyRecipientForm(records.recipient, values.recipient);
  const hasRecipient = recipient.record.name !== '' || recipient.record.email !== '';
  const employerName = values.recipient.kind === 'employer' ? values.recipient.name : values.profile.employerName;
  const profile = applyProfileForm(records.profile, { ...values.profile, employerName });
  const vehicle = applyVehicleForm(records.vehicle, values.vehicle);
  const agreedRate = applyAgreedRateForm(records.agreedRate, values.agreedRate);

  const upserts = [
    ...tagRecords('profile', [profile.record]),
    ...tagRecords('vehicle', [vehicle.record]),
    ...tagRecords('recipient', hasRecipient ? [recipient.record] : []),
    ...tagRecords('agreedRate', values.hasAgreedRate ? [agreedRate.record] : []),
  ];
  const issues = [
    ...prefixIssues('profile', profile.issues),
    ...collectIssues({ 'profile.postalAddress': profile.record.postalAddress === '' ? { code: 'required' } : null }),
    ...prefixIssues('vehicle', vehicle.issues),
    ...prefixIssues('recipient', hasRecipient ? recipient.issues : []),
    ...prefixIssues('agreedRate', values.hasAgreedRate ? agreedRate.issues : []),
  ];
  return { changeSet: { upserts }, issues };
}
