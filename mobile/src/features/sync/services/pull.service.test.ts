import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { DAY_MS, MINUTE_MS } from '@veilogg/domain/format';
import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildTrip } from '@veilogg/domain/test/builders';
import { interruptRestore, readQueue, saveTrips, syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone } from '../../../../test/support/test-phone';
import { commitChanges } from '../../../database/commit-changes';

describe('two devices', () => {
  const trip = buildTrip();

  async function createPhones() {
    const onlinePhone = await createTestPhone({ records: { trip: [trip] } });
    const offlinePhone = await onlinePhone.addSecondPhone();
    offlinePhone.services.network.setConnected(false);
    return { onlinePhone, offlinePhone };
  }

  it('pulls an edit that was made before the previous pull and pushed after it', async () => {
    const { onlinePhone, offlinePhone } = await createPhones();
    await saveTrips(offlinePhone, { ...trip, purpose: 'Edited at 10:00' });
    onlinePhone.services.clock.advanceBy(5 * MINUTE_MS);
    await onlinePhone.account.sync.run();
    onlinePhone.services.clock.advanceBy(5 * MINUTE_MS);
    offlinePhone.services.network.setConnected(true);
    await offlinePhone.account.sync.run();

    await onlinePhone.account.sync.run();

    expect(await onlinePhone.listRecords('trip')).toMatchObject([{ purpose: 'Edited at 10:00' }]);
  });

  it('keeps a trip deleted when an older edit is pushed 19 days later', async () => {
    const { onlinePhone, offlinePhone } = await createPhones();
    await saveTrips(offlinePhone, { ...trip, purpose: 'Kurs' });
    await commitChanges(onlinePhone.account, { deletions: [{ kind: 'trip', id: trip.id }] });
    await onlinePhone.account.sync.run();
    onlinePhone.services.clock.advanceBy(19 * DAY_MS);

    offlinePhone.services.network.setConnected(true);
    await offlinePhone.account.sync.run();

    expect(offlinePhone.serverAccount.listRecords('trip')).toEqual([]);
    expect(await offlinePhone.listRecords('trip')).toEqual([]);
  });
});

describe('pull', () => {
  it('clears a failed edit of a trip that was deleted elsewhere', async () => {
    const trip = buildTrip();
    const phone = await createTestPhone({ records: { trip: [trip] } });
    await saveTrips(phone, { ...trip, passengerCount: 9 });
    await phone.account.sync.run();

    phone.serverAccount.pushChanges({ deletions: [{ kind: 'trip', id: trip.id }] });
    await phone.account.sync.run();

    expect(await readQueue(phone)).toEqual({ pendingCount: 0, failedRecords: [] });
  });

  it('gives a trip with a failed edit the claim of a report that was sent elsewhere', async () => {
    const trip = buildTrip();
    const phone = await createTestPhone({ records: { trip: [trip] } });
    await saveTrips(phone, { ...trip, passengerCount: 9 });

    phone.serverAccount.writeVersions(tagRecords('trip', [{ ...trip, state: 'reported', reportId: 'report' }]));
    await phone.account.sync.run();

    expect(await phone.listRecords('trip')).toMatchObject([{ passengerCount: 9, reportId: 'report' }]);
  });

  it('returns a trip to reported when the expense edit that changed it is superseded', async () => {
    const trip = buildTrip({ state: 'reported', reportId: 'report' });
    const expense = buildExpense({ tripId: trip.id });
    const phone = await createTestPhone({ records: { trip: [trip], expense: [expense] } });
    phone.serverAccount.writeVersions(tagRecords('expense', [{ ...expense, updatedAt: '2026-05-20T11:00:00.000Z' }]));

    await commitChanges(phone.account, { upserts: tagRecords('expense', [{ ...expense, amountNok: 99 }]) });
    await phone.account.sync.run();

    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'reported' }]);
  });

  it('reprices trips when the rate table has a new row', async () => {
    const phone = await createTestPhone({ records: { trip: [buildTrip()] } });
    phone.server.state.rates.push({ ...BUNDLED_RATE, id: 'new', validFrom: '2026-01-01', perKmNok: 5 });

    await phone.account.sync.run();

    expect(await phone.listRecords('trip')).toMatchObject([{ amountNok: 50 }]);
  });
});

describe('restore', () => {
  it('keeps its progress across failed attempts', async () => {
    const phone = await interruptRestore();

    await syncUntilFailure(phone);

    expect(phone.session.state.getState().status).toBe('restoring');
    expect(phone.account.sync.status.getState().restoreProgress).toEqual({ pulledCount: 500, remainingCount: 200 });
  });

  it('completes after a restart', async () => {
    const phone = await interruptRestore();
    phone.backend.clearFaults();

    await phone.restartProcess();
    await phone.account.sync.run();

    expect(phone.session.state.getState().status).toBe('signedIn');
    expect(await phone.listRecords('trip')).toHaveLength(697);
  });
});
