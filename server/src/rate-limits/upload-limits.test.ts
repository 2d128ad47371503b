import { tagRecords } from '@veilogg/domain/records';
import { buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { expect, it } from 'vitest';
import { useTestServer } from '../../test/use-test-server';
import { PULL_LIMIT } from '../modules/sync/pull.service';
import { consumeRateLimit, type RateLimit } from './rate-limit';
import { getUploadLimits } from './upload-limits';

const server = await useTestServer();

async function createLimitedAccount(limit: RateLimit, remainingCount = 0) {
  const account = await server.createAccount();
  await consumeRateLimit(server.context, limit, account.userId, limit.maxCount - remainingCount);
  return account;
}

it('refuses a push above the request limit, with Retry-After', async () => {
  const { api } = await createLimitedAccount(getUploadLimits('pushMutations').requests);
  expect(await api.post('/sync/push').send({ mutations: [] })).toMatchObject({
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { status: 429, code: 'rate_limited' },
  });
});

it.each([
  [2000, 415],
  [2001, 429],
])('answers a receipt of %i bytes with %i when 2 kB of the daily quota remain', async (byteCount, expectedStatus) => {
  const { api } = await createLimitedAccount(getUploadLimits('uploadReceipt').kilobytes, 2);
  const request = api.put(`/expenses/${createTestId()}/receipt`).query({ receiptUri: 'a.jpg' }).type('image/jpeg');
  expect((await request.send(Buffer.alloc(byteCount))).status).toBe(expectedStatus);
});

it('stores a push when the quota for receipts is used', async () => {
  const account = await createLimitedAccount(getUploadLimits('uploadReceipt').kilobytes);
  expect(await account.pushChanges({ upserts: tagRecords('trip', [buildTrip()]) })).toMatchObject([
    { status: 'stored' },
  ]);
});

it('refuses a pull with changes above the request limit', async () => {
  const account = await createLimitedAccount(PULL_LIMIT);
  await account.seedRecords({ upserts: tagRecords('trip', [buildTrip()]) });
  expect((await account.api.get('/sync/pull')).status).toBe(429);
});
