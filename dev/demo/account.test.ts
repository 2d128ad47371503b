import { randomUUID } from 'node:crypto';
import { validateRecord } from '@veilogg/domain/validation';
import { expect, it } from 'vitest';
import { buildDemoAccount } from './account';

const { upserts } = buildDemoAccount({ userId: randomUUID(), now: '2026-06-10T10:00:00.000Z', createId: randomUUID });
const trips = upserts.flatMap(({ kind, record }) => (kind === 'trip' ? [record] : []));

it('holds only valid records', () => {
  expect(upserts.flatMap(validateRecord)).toEqual([]);
});

it('has the stated length for each demo drive', () => {
  expect(new Set(trips.map((trip) => trip.distanceKm))).toEqual(new Set([2, 5.3, 10, 13.2, 14.6, 60]));
});

it('leaves the last three days as drafts', () => {
  expect(trips.filter((trip) => trip.state === 'draft')).toHaveLength(6);
});
