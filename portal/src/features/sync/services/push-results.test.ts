import type { PushResult } from '@veilogg/domain/sync';
import { buildTrip } from '@veilogg/domain/test/builders';
import { describe, expect, it } from 'vitest';
import { findPushFailure } from './push-results';

const trip = buildTrip();
const STORED: PushResult = { mutationId: '1', status: 'stored', current: { kind: 'trip', record: trip } };

describe('findPushFailure', () => {
  it('returns null when every mutation is stored', () => {
    expect(findPushFailure([STORED, STORED])).toBeNull();
  });

  it('reports one superseded mutation among stored ones', () => {
    expect(findPushFailure([STORED, { ...STORED, status: 'superseded' }])).toBe('superseded');
  });

  it('reports a deletion when a tombstone wins', () => {
    const current = { kind: 'trip', id: trip.id, updatedAt: trip.updatedAt, deleted: true } as const;

    expect(findPushFailure([{ mutationId: '1', status: 'superseded', current }])).toBe('record_deleted');
  });

  it('reports a rejected mutation', () => {
    expect(findPushFailure([{ mutationId: '1', status: 'rejected', code: 'invalid_record', fields: [] }])).toBe(
      'rejected',
    );
  });
});
