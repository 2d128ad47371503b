import { type ChangeSet, tagRecords } from '@veilogg/domain/records';
import { selectRecords } from '@veilogg/domain/sync';
import { buildAgreedRate, buildExpense, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createFullAccount } from '../../../test/full-account';
import { useTestServer } from '../../../test/use-test-server';
import { receipts, tracks } from '../files/file.tables';

// domain tests the merge rules. These tests show that the server loads what the rules need, and stores what they decide.

const server = await useTestServer();
const updatedAt = '2026-05-20T10:00:00.000Z';

type FullAccount = Awaited<ReturnType<typeof createFullAccount>>;

describe('a sent report', () => {
  it.each<[string, (fullAccount: FullAccount) => ChangeSet]>([
    [
      'its trip is edited',
      ({ trip }) => ({ upserts: tagRecords('trip', [{ ...trip, purpose: 'Befaring', updatedAt }]) }),
    ],
    ['its trip is deleted', ({ trip }) => ({ deletions: [{ kind: 'trip', id: trip.id }] })],
    ['its trip is split', ({ trip }) => ({ upserts: tagRecords('trip', [buildTrip({ splitFromTripId: trip.id })]) })],
    ['an expense is added', ({ trip }) => ({ upserts: tagRecords('expense', [buildExpense({ tripId: trip.id })]) })],
    [
      'an expense is edited',
      ({ expense }) => ({ upserts: tagRecords('expense', [{ ...expense, amountNok: 50, updatedAt }]) }),
    ],
    ['an expense is deleted', ({ expense }) => ({ deletions: [{ kind: 'expense', id: expense.id }] })],
  ])('is flagged in the next pull when %s', async (_, buildChangeSet) => {
    const fullAccount = await createFullAccount(server);
    const { account } = fullAccount;
    const [report] = await account.listRecords('report');
    const { cursor } = await account.pullChanges();
    await account.seedRecords(buildChangeSet(fullAccount));
    expect(selectRecords((await account.pullChanges(cursor)).changes, 'report')).toEqual([
      { ...report, isChangedAfterSending: true },
    ]);
  });

  it('keeps both parts of a trip that was split offline before it was sent', async () => {
    const { account, trip, report } = await createFullAccount(server);
    const parts = [
      { ...trip, gpsDistanceKm: 4, distanceKm: 4, updatedAt },
      buildTrip({ distanceKm: 6, splitFromTripId: trip.id }),
    ];
    await account.seedRecords({ upserts: tagRecords('trip', parts) });
    expect(await account.listRecords('trip')).toMatchObject([{ reportId: report.id }, { reportId: report.id }]);
  });

  it('is not affected by a new agreed rate', async () => {
    const { account } = await createFullAccount(server);
    const { cursor } = await account.pullChanges();
    await account.seedRecords({ upserts: tagRecords('agreedRate', [buildAgreedRate()]) });
    expect((await account.pullChanges(cursor)).changes).toMatchObject([{ kind: 'agreedRate' }]);
  });
});

it("purges a deleted trip's track and receipts", async () => {
  const { account, trip } = await createFullAccount(server);
  await account.seedRecords({ deletions: [{ kind: 'trip', id: trip.id }] });
  const rowCounts = [tracks, receipts].map((table) =>
    server.context.database.$count(table, eq(table.userId, account.userId)),
  );
  expect(await Promise.all(rowCounts)).toEqual([0, 0]);
});

it('purges the points of a replaced track', async () => {
  const { account, trip } = await createFullAccount(server);
  const trimmedTrip = { ...trip, gpsDistanceKm: 4, distanceKm: 4, trackVersion: createTestId(), updatedAt };
  await account.seedRecords({ upserts: tagRecords('trip', [trimmedTrip]) });
  expect(await server.context.database.$count(tracks, eq(tracks.userId, account.userId))).toBe(0);
});

it.each([
  ['purpose', 'Møte\0'],
  ['purpose', '\ud83d'],
  ['state', 'recording'],
  ['distanceKm', '10'],
  ['startLat', 91],
  ['passengerCount', 1.5],
  ['updatedAt', '0000-01-01T00:00:00.000Z'],
  ['id', 'A18A1BA8-40A9-4B70-828A-2FA857BD801C'],
])('rejects a trip whose %s is %j, and stores the next one', async (field, value) => {
  const account = await server.createAccount();
  const validTrip = buildTrip();
  const results = await account.pushChanges({
    upserts: tagRecords('trip', [{ ...buildTrip(), [field]: value }, validTrip]),
  });
  expect(results).toContainEqual(
    expect.objectContaining({ status: 'rejected', code: 'invalid_record', fields: [field] }),
  );
  expect(await account.listRecords('trip')).toEqual([validTrip]);
});

it('rejects a trip with a million malformed visits', async () => {
  const account = await server.createAccount();
  const trip = buildTrip({ visits: Array(1_000_000).fill({}) });
  expect(await account.pushChanges({ upserts: tagRecords('trip', [trip]) })).toMatchObject([
    { status: 'rejected', fields: ['visits'] },
  ]);
});

it('keeps the latest of 10 concurrent edits', async () => {
  const account = await server.createAccount();
  const trip = buildTrip();
  const edits = [3, 7, 9, 0, 5, 1, 8, 2, 6, 4].map((hour) => ({
    ...trip,
    purpose: `Møte ${hour}`,
    updatedAt: `2026-05-05T0${hour}:00:00.000Z`,
  }));
  await Promise.all(edits.map((edit) => account.pushChanges({ upserts: tagRecords('trip', [edit]) })));
  expect(await account.listRecords('trip')).toMatchObject([{ purpose: 'Møte 9' }]);
});
