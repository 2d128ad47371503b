import type { Recipient, ReportHeader } from '../records';
import { sortByKey } from './sort-by-key';

/** Returns the recipient of the latest claim. */
export function findLastRecipientId(headers: ReportHeader[]): string | null {
  const claims = headers.filter((header) => header.kind === 'claim' && !header.isDiscarded);
  return sortByKey(claims, (claim) => claim.updatedAt).at(-1)?.recipientId ?? null;
}

/** Returns `preferredId` if that recipient exists, else the first employer, else the first recipient. */
export function resolveRecipientId(recipients: Recipient[], preferredId: string | null): string | null {
  const recipient =
    recipients.find(({ id }) => id === preferredId) ??
    recipients.find(({ kind }) => kind === 'employer') ??
    recipients[0];
  return recipient?.id ?? null;
}
