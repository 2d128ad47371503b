import { tagRecords } from '@veilogg/domain/records';
import { selectRecords } from '@veilogg/domain/sync';
import { buildTrip } from '@veilogg/domain/test/builders';
import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { withAccountLock, writeVersions } from '../records/write-records';

const server = await useTestServer();

it('does not move the cursor past a write that is not yet committed', async () => {
  const account = await server.createAccount();
  const trip = buildTrip();
  const { cursor } = await withAccountLock(server.context.database, account.userId, async (transaction) => {
    await writeVersions(transaction, account.userId, tagRecords('trip', [trip]));
    return account.pullChanges();
  });
  expect((await account.pullChanges(cursor)).changes).toEqual([{ kind: 'trip', record: trip }]);
});

it('returns each change of three overlapping writers once', async () => {
  const account = await server.createAccount();
  const pulledIds: string[] = [];
  let cursor: string | undefined;

  async function pullOnce() {
    const page = await account.pullChanges(cursor);
    pulledIds.push(...selectRecords(page.changes, 'trip').map((trip) => trip.id));
    cursor = page.cursor;
  }

  const trips = Array.from({ length: 60 }, () => buildTrip());
  for (let index = 0; index < trips.length; index += 3) {
    const pushes = trips
      .slice(index, index + 3)
      .map((trip) => account.seedRecords({ upserts: tagRecords('trip', [trip]) }));
    await Promise.race(pushes);
    await Promise.all([pullOnce(), ...pushes]);
  }
  await pullOnce();

  expect(pulledIds.sort()).toEqual(trips.map((trip) => trip.id).sort());
});
