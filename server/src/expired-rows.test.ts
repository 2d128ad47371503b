import { DAY_MS } from '@veilogg/domain/format';
import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { expect, it } from 'vitest';
import { useTestServer } from '../test/use-test-server';
import { deleteExpiredRows } from './expired-rows';
import { sessions, signInCodes } from './modules/auth/auth.tables';
import { storedMutations } from './modules/sync/sync.tables';
import { rateLimits } from './rate-limits/rate-limit.tables';

const server = await useTestServer();
const { database } = server.context;

it.each([
  [0, true],
  [91, false],
])('after %i days, sessions, codes, rate limits and mutation ids remain: %s', async (dayCount, isKept) => {
  const account = await server.createAccount();
  await account.seedRecords({ upserts: tagRecords('trip', [buildTrip()]) });
  await server.api.post('/auth/code/request').send({ email: account.email });

  await deleteExpiredRows(database, Date.now() + dayCount * DAY_MS);

  const rowCounts = await Promise.all(
    [sessions, signInCodes, rateLimits, storedMutations].map((table) => database.$count(table)),
  );
  expect(rowCounts.map((rowCount) => rowCount > 0)).toEqual([isKept, isKept, isKept, isKept]);
});
