import { normaliseEmail, normaliseLine } from '../format';
import { type Recipient, type SyncedRecord, UNSAVED } from '../records';
import { validateRecipient } from '../validation';
import type { FormResult } from './form-result';

export type RecipientFormValues = Omit<Recipient, keyof SyncedRecord>;

export function createRecipient(id: string): Recipient {
  return { id, updatedAt: UNSAVED, name: '', email: '', kind: 'employer' };
}

export function toRecipientFormValues({ id, updatedAt, ...values }: Recipient): RecipientFormValues {
  return values;
}

export function applyRecipientForm(recipient: Recipient, values: RecipientFormValues): FormResult<Recipient> {
  const record: Recipient = {
    ...recipient,
    name: normaliseLine(values.name),
    email: normaliseEmail(values.email),
    kind: values.kind,
  };
  return { record, issues: validateRecipient(record) };
}
