import { type TaggedRecord, tagRecords } from '@veilogg/domain/records';
import { getRecordKey } from '@veilogg/domain/sync';
import { buildExpense, buildRecipient, buildSuggestion, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { decodeJwt, UnsecuredJWT } from 'jose';
import type { Agent } from 'supertest';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json';
import { signToken } from '../src/modules/auth/tokens';
import { createFullAccount, RECEIPT_CONTENT } from './full-account';
import { useTestServer } from './use-test-server';

const server = await useTestServer();
const owner = await createFullAccount(server);
const ownerPage = await owner.account.pullChanges();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, security }]) => ({
    path,
    method,
    operationId,
    isPublic: security.length === 0,
  })),
);

const OWNER_IDS: Record<string, string> = {
  trips: owner.trip.id,
  expenses: owner.expense.id,
  reports: owner.report.id,
};
const MAY = { from: '2026-05-01', to: '2026-05-31' };

/** A route that needs input and has no entry here answers 400, which fails the isolation test. */
const VALID_INPUTS: Record<string, { query?: object; body?: object; type?: string }> = {
  changePassword: { body: { password: 'sample password' } },
  pushMutations: { body: { mutations: [] } },
  getLogbook: { query: MAY },
  getPeriodSource: { query: MAY },
  uploadTrack: { body: { trackVersion: owner.trip.trackVersion, points: [] } },
  uploadReceipt: { query: { receiptUri: owner.expense.receiptUri }, body: RECEIPT_CONTENT, type: 'image/jpeg' },
  sendReport: { body: { deliveryMethod: 'external' } },
  reverseGeocode: { query: { lat: 59.913, lng: 10.748 } },
  searchPlaces: { query: { q: 'Maridalsveien' } },
};

/** Sends a valid request that names the owner's record wherever the path takes an id. */
function sendRequest(api: Agent, { path, method, operationId }: (typeof operations)[number]) {
  const { query = {}, body, type = 'json' } = VALID_INPUTS[operationId] ?? {};
  const url = path.replace('{id}', OWNER_IDS[path.split('/')[1]]);
  return api[method as 'get'](url).query(query).type(type).send(body);
}

async function createRefusedTokens() {
  const { config } = server.context;
  const payload = decodeJwt(owner.account.token);
  const subject = { userId: owner.account.userId, sessionId: String(payload.sid) };
  const signedOutAccount = await server.createAccount();
  await signedOutAccount.api.post('/auth/logout').expect(204);
  return {
    expired: await signToken(config, subject, '2020-01-01T00:00:00.000Z'),
    revoked: signedOutAccount.token,
    'wrongly signed': await signToken({ ...config, JWT_SECRET: 'x'.repeat(32) }, subject, '2099-01-01T00:00:00.000Z'),
    unsigned: new UnsecuredJWT(payload).encode(),
  };
}

const refusedTokens = await createRefusedTokens();

it('has no public route besides health and sign-in', () => {
  expect(operations.filter(({ isPublic }) => isPublic).map(({ path }) => path)).toEqual([
    '/health',
    '/auth/register',
    '/auth/login',
    '/auth/code/request',
    '/auth/code/verify',
  ]);
});

describe.each(operations.filter(({ isPublic }) => !isPublic))('$method $path', (operation) => {
  it('refuses a missing token', async () => {
    expect(await sendRequest(server.api, operation)).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it.each(Object.entries(refusedTokens))('refuses a token that is %s', async (_, token) => {
    const response = await sendRequest(server.api, operation).auth(token, { type: 'bearer' });
    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it('admits an unverified token only to read, sign out of or delete the account', async () => {
    const credentials = { email: `${createTestId()}@example.com`, password: 'sample password' };
    const { body } = await server.api.post('/auth/register').send(credentials);
    const response = await sendRequest(server.api, operation).auth(body.token, { type: 'bearer' });
    const isAdmitted = ['getAccount', 'logout', 'deleteAccount'].includes(operation.operationId);
    expect(response).toMatchObject(isAdmitted ? { ok: true } : { status: 403, body: { code: 'email_unverified' } });
  });

  it("neither returns nor changes another account's records", async () => {
    const otherAccount = await server.createAccount();
    const response = await sendRequest(otherAccount.api, operation).responseType('blob');
    const ownerIds = ownerPage.changes.map((version) => getRecordKey(version).id);
    const returnedIds = response.ok ? ownerIds.filter((id) => String(response.body).includes(id)) : [];

    expect(response).toMatchObject(operation.path.includes('{id}') ? { status: 404 } : { ok: true });
    expect(returnedIds).toEqual([]);
    expect((await owner.account.pullChanges()).changes).toEqual(ownerPage.changes);
  });
});

describe("a push that names another account's ids", () => {
  it('does not overwrite the record', async () => {
    const otherAccount = await server.createAccount();
    await otherAccount.seedRecords({
      upserts: tagRecords('trip', [buildTrip({ id: owner.trip.id, updatedAt: '2026-06-02T00:00:00.000Z' })]),
    });
    expect((await owner.account.pullChanges()).changes).toEqual(ownerPage.changes);
  });

  it('does not delete the record', async () => {
    const otherAccount = await server.createAccount();
    await otherAccount.pushChanges({ deletions: ownerPage.changes.map(getRecordKey) });
    expect((await owner.account.pullChanges()).changes).toEqual(ownerPage.changes);
  });

  it('gives no access to the track or the receipt', async () => {
    const otherAccount = await server.createAccount();
    const trip = { ...owner.trip, vehicleId: null, favouriteId: null };
    await otherAccount.seedRecords({
      upserts: [...tagRecords('trip', [trip]), ...tagRecords('expense', [owner.expense])],
    });
    expect((await otherAccount.api.get(`/trips/${trip.id}/track`)).status).toBe(404);
    expect((await otherAccount.api.get(`/expenses/${owner.expense.id}/receipt`)).status).toBe(404);
  });

  it('inherits no claim from the trip', async () => {
    const otherAccount = await server.createAccount();
    await otherAccount.seedRecords({
      upserts: tagRecords('trip', [buildTrip({ splitFromTripId: owner.trip.id, reportId: owner.report.id })]),
    });
    expect(await otherAccount.listRecords('trip')).toMatchObject([{ reportId: null }]);
  });

  const recipient = buildRecipient();
  const visit = {
    lat: 60,
    lng: 10,
    address: '',
    favouriteId: owner.favourite.id,
    arrivedAt: owner.trip.startedAt,
    durationMinutes: 5,
  };

  it.each<[string, TaggedRecord]>([
    ['vehicleId', { kind: 'trip', record: buildTrip({ vehicleId: owner.vehicle.id }) }],
    ['favouriteId', { kind: 'trip', record: buildTrip({ favouriteId: owner.favourite.id }) }],
    ['visits', { kind: 'trip', record: buildTrip({ visits: [visit] }) }],
    ['tripId', { kind: 'expense', record: buildExpense({ tripId: owner.trip.id }) }],
    ['tripId', { kind: 'suggestion', record: buildSuggestion({ tripId: owner.trip.id }) }],
    ['recipientId', { kind: 'report', record: owner.report }],
    [
      'originalReportId',
      {
        kind: 'report',
        record: { ...owner.report, id: createTestId(), recipientId: recipient.id, originalReportId: owner.report.id },
      },
    ],
  ])('is rejected for a reference in %s', async (field, upsert) => {
    const otherAccount = await server.createAccount();
    await otherAccount.seedRecords({ upserts: tagRecords('recipient', [recipient]) });
    expect(await otherAccount.pushChanges({ upserts: [upsert] })).toMatchObject([
      { status: 'rejected', code: 'unknown_reference', fields: [field] },
    ]);
  });
});
