import { DAY_MS, MINUTE_MS } from '@veilogg/domain/format';
import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildTrip } from '@veilogg/domain/test/builders';
import {
  dropRequest,
  loseReply,
  respondWith,
  respondWithCaptivePortal,
  respondWithProblem,
} from '../../../../../dev/fakes/faulty-backend';
import { readQueue, saveTrips, syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone } from '../../../../test/support/test-phone';
import { commitChanges } from '../../../database/commit-changes';
import { retryFailedEntries } from './failed-entries.service';
import { listFailedTripIds } from './queue-summary.queries';

const EMPTY_QUEUE = { pendingCount: 0, failedRecords: [] };
const buildInvalidTrip = () => buildTrip({ passengerCount: 9, purpose: 'A' });

describe('an unanswered push', () => {
  it('leaves one trip and an empty queue after the retry, when only the reply was lost', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('/sync/push', loseReply);
    await saveTrips(phone, buildTrip());
    await syncUntilFailure(phone);

    phone.backend.clearFaults();
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('trip')).toHaveLength(1);
    expect(await readQueue(phone)).toEqual(EMPTY_QUEUE);
  });

  it.each([
    ['a network error', dropRequest],
    ['a 408', respondWithProblem(408, 'request_timeout')],
    ['a 429', respondWithProblem(429, 'rate_limited')],
    ['a 503', respondWithProblem(503, 'database_unavailable')],
    ['an HTML page with status 200', respondWithCaptivePortal],
    ['an HTML page with status 400', respondWith(400, '<h1>Blocked</h1>', { 'content-type': 'text/html' })],
    ['JSON of another server', respondWith(200, { ok: true })],
  ])('keeps the record queued after %s', async (_, fault) => {
    const phone = await createTestPhone();
    phone.backend.setFault('/sync/push', fault);

    await saveTrips(phone, buildTrip());
    await syncUntilFailure(phone);

    expect(await readQueue(phone)).toEqual({ pendingCount: 1, failedRecords: [] });
  });

  it('keeps the third record queued when the reply acknowledges two of three', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('/sync/push', async (config, forward) => {
      const response = await forward(config);
      const { results, serverTime } = JSON.parse(response.data);
      return { ...response, data: { results: results.slice(0, -1), serverTime } };
    });

    await saveTrips(phone, buildTrip(), buildTrip(), buildTrip());
    await syncUntilFailure(phone);

    expect(await readQueue(phone)).toEqual({ pendingCount: 1, failedRecords: [] });
  });
});

describe('a rejected record', () => {
  it('is marked as failed while the others sync', async () => {
    const phone = await createTestPhone();

    await saveTrips(phone, buildInvalidTrip(), buildTrip({ purpose: 'B' }), buildTrip({ purpose: 'C' }));
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ purpose: 'B' }, { purpose: 'C' }]);
    expect(await readQueue(phone)).toMatchObject({
      pendingCount: 0,
      failedRecords: [{ errorCode: 'invalid_record', version: { record: { purpose: 'A' } } }],
    });
  });

  it('is isolated when it makes the server refuse the whole request', async () => {
    const phone = await createTestPhone();
    const refuseRequest = respondWithProblem(400, 'invalid_request');
    phone.backend.setFault('/sync/push', (config, forward) =>
      config.data.includes('malformed') ? refuseRequest(config, forward) : forward(config),
    );

    await saveTrips(phone, ...['A', 'malformed', 'C'].map((purpose) => buildTrip({ purpose })));
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ purpose: 'A' }, { purpose: 'C' }]);
    expect((await readQueue(phone)).failedRecords).toMatchObject([{ errorCode: 'invalid_request' }]);
  });

  it('is sent again only on Retry', async () => {
    const phone = await createTestPhone();
    await saveTrips(phone, buildInvalidTrip());
    await phone.account.sync.run();
    await phone.account.sync.run();

    await retryFailedEntries(phone.account);
    await phone.account.sync.run();

    expect(phone.server.requestLog.filter((line) => line === 'POST /sync/push')).toHaveLength(2);
  });

  it('syncs with the expense that it blocked once it is fixed', async () => {
    const phone = await createTestPhone();
    const trip = buildInvalidTrip();
    await saveTrips(phone, trip);
    await commitChanges(phone.account, { upserts: tagRecords('expense', [buildExpense({ tripId: trip.id })]) });
    await phone.account.sync.run();

    await saveTrips(phone, { ...trip, passengerCount: 0 });
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('expense')).toHaveLength(1);
    expect(await readQueue(phone)).toEqual(EMPTY_QUEUE);
  });

  it('marks its trip as failed when it is an expense', async () => {
    const trip = buildTrip();
    const { account } = await createTestPhone({ records: { trip: [trip] } });

    await commitChanges(account, {
      upserts: tagRecords('expense', [buildExpense({ tripId: trip.id, amountNok: -1 })]),
    });
    await account.sync.run();

    expect(await account.database.read(listFailedTripIds)).toEqual([trip.id]);
  });
});

describe('push', () => {
  it('keeps an edit that is made while the previous one is in flight', async () => {
    const phone = await createTestPhone();
    const trip = buildTrip();
    phone.backend.setFault('/sync/push', async (config, forward) => {
      phone.backend.setFault('/sync/push', dropRequest);
      await saveTrips(phone, { ...trip, purpose: 'Second' });
      return forward(config);
    });

    await saveTrips(phone, { ...trip, purpose: 'First' });
    await syncUntilFailure(phone);

    expect(await phone.listRecords('trip')).toMatchObject([{ purpose: 'Second' }]);
    expect(await readQueue(phone)).toMatchObject({ pendingCount: 1 });
  });

  it('divides 600 trips into three requests', async () => {
    const phone = await createTestPhone();

    await saveTrips(phone, ...Array.from({ length: 600 }, () => buildTrip()));
    await phone.account.sync.run();

    expect(phone.server.requestLog.filter((line) => line === 'POST /sync/push')).toHaveLength(3);
    expect(phone.serverAccount.listRecords('trip')).toHaveLength(600);
  });

  it.each([DAY_MS, -DAY_MS])("stamps an edit with the server's time when the clock is off by %i ms", async (skewMs) => {
    const trip = buildTrip();
    const firstPhone = await createTestPhone({ now: '2026-05-20T10:00:00.000Z', records: { trip: [trip] } });
    const phone = await firstPhone.addSecondPhone();
    phone.services.clock.advanceBy(skewMs);
    await phone.account.sync.run();
    phone.services.network.setConnected(false);

    phone.services.clock.advanceBy(MINUTE_MS);
    await saveTrips(phone, { ...trip, purpose: 'Kurs' });

    expect(await phone.listRecords('trip')).toMatchObject([{ updatedAt: '2026-05-20T10:01:00.000Z' }]);
  });
});
