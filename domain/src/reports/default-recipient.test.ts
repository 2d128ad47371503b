import { describe, expect, it } from 'vitest';
import { buildRecipient } from '../../test/builders';
import { buildClaim } from '../../test/report-builders';
import { findLastRecipientId, resolveRecipientId } from './default-recipient';

describe('findLastRecipientId', () => {
  it('takes the latest claim, not a later copy', () => {
    const latestClaim = { ...buildClaim(), updatedAt: '2026-06-01T00:00:00.000Z' };
    const copy = { ...buildClaim(), kind: 'copy', updatedAt: '2026-06-02T00:00:00.000Z' } as const;

    expect(findLastRecipientId([latestClaim, buildClaim(), copy])).toBe(latestClaim.recipientId);
  });
});

describe('resolveRecipientId', () => {
  it('falls back to an employer when the preferred recipient is deleted', () => {
    const employer = buildRecipient();

    expect(resolveRecipientId([buildRecipient({ kind: 'accountant' }), employer], 'deleted')).toBe(employer.id);
  });
});
