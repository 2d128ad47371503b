import { normaliseLine, normaliseText } from '../format';
import { type Profile, type SyncedRecord, UNSAVED } from '../records';
import { validateProfile } from '../validation';
import type { FormResult } from './form-result';

export type ProfileFormValues = Omit<Profile, keyof SyncedRecord>;

export function createProfile(userId: string): Profile {
  return { id: userId, updatedAt: UNSAVED, displayName: '', postalAddress: '', employeeNumber: '', employerName: '' };
}

export function toProfileFormValues({ id, updatedAt, ...values }: Profile): ProfileFormValues {
  return values;
}

/** Joins the lines of a pasted or autofilled address with commas. */
function normalisePostalAddress(text: string): string {
  const lines = normaliseText(text).split('\n').map(normaliseLine).filter(Boolean);
  return lines.map((line) => line.replace(/,$/, '')).join(', ');
}

export function applyProfileForm(profile: Profile, values: ProfileFormValues): FormResult<Profile> {
  const record: Profile = {
    ...profile,
    displayName: normaliseLine(values.displayName),
    postalAddress: normalisePostalAddress(values.postalAddress),
    employeeNumber: normaliseLine(values.employeeNumber),
    employerName: normaliseLine(values.employerName),
  };
  return { record, issues: validateProfile(record) };
}
