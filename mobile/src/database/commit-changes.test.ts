import { tagRecords } from '@veilogg/domain/records';
import {
  buildAgreedRate,
  buildExpense,
  buildFavourite,
  buildSuggestion,
  buildTrip,
} from '@veilogg/domain/test/builders';
import { createTestPhone, type TestPhoneOptions } from '../../test/support/test-phone';
import { getQueueSummary } from '../features/sync/services/queue-summary.queries';
import { commitChanges } from './commit-changes';
import { geocodingQueue } from './sync.tables';

async function createOfflinePhone(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  phone.services.network.setConnected(false);
  return phone;
}

describe('commitChanges', () => {
  it('stamps a record with the current time', async () => {
    const phone = await createOfflinePhone({ now: '2026-05-20T10:00:00.000Z' });

    await commitChanges(phone.account, { upserts: tagRecords('trip', [buildTrip()]) });

    expect(await phone.listRecords('trip')).toMatchObject([{ updatedAt: '2026-05-20T10:00:00.000Z' }]);
  });

  it('stamps an edit later than the version that it replaces', async () => {
    const trip = buildTrip({ updatedAt: '2026-05-21T00:00:00.000Z' });
    const phone = await createOfflinePhone({ now: '2026-05-20T10:00:00.000Z', records: { trip: [trip] } });

    await commitChanges(phone.account, { upserts: tagRecords('trip', [{ ...trip, purpose: 'Kurs' }]) });

    expect(await phone.listRecords('trip')).toMatchObject([{ purpose: 'Kurs', updatedAt: '2026-05-21T00:00:00.001Z' }]);
  });

  it('stores new records that refer to each other', async () => {
    const phone = await createOfflinePhone();
    const favourite = buildFavourite();
    const trip = buildTrip({ favouriteId: favourite.id });
    const suggestion = buildSuggestion({ tripId: trip.id });
    const upserts = [
      ...tagRecords('favourite', [favourite]),
      ...tagRecords('trip', [trip]),
      ...tagRecords('suggestion', [suggestion]),
    ];

    await commitChanges(phone.account, { upserts });

    for (const { kind, record } of upserts) expect(await phone.listRecords(kind)).toMatchObject([{ id: record.id }]);
  });

  it('queues one entry for several edits of a record', async () => {
    const phone = await createOfflinePhone();
    const trip = buildTrip();

    await commitChanges(phone.account, { upserts: tagRecords('trip', [trip]) });
    await commitChanges(phone.account, { upserts: tagRecords('trip', [{ ...trip, purpose: 'Kurs' }]) });

    expect(await phone.account.database.read(getQueueSummary)).toMatchObject({ pendingCount: 1 });
  });

  it("rolls back a feature's own write when its function rejects", async () => {
    const { account } = await createOfflinePhone();

    const commit = commitChanges(account, async (transaction) => {
      await transaction.insert(geocodingQueue).values({ tripId: 'a' });
      throw new Error('The change set could not be built.');
    });

    await expect(commit).rejects.toThrow('The change set could not be built.');
    expect(await account.database.read((database) => database.$count(geocodingQueue))).toBe(0);
  });

  it('deletes the expenses and suggestions of a deleted trip', async () => {
    const trip = buildTrip();
    const phone = await createOfflinePhone({
      records: {
        trip: [trip],
        expense: [buildExpense({ tripId: trip.id })],
        suggestion: [buildSuggestion({ tripId: trip.id })],
      },
    });

    await commitChanges(phone.account, { deletions: [{ kind: 'trip', id: trip.id }] });

    expect([await phone.listRecords('expense'), await phone.listRecords('suggestion')]).toEqual([[], []]);
  });

  it('keeps an expense that moves off the trip that the same change set deletes', async () => {
    const [keptTrip, deletedTrip] = [buildTrip(), buildTrip()];
    const expense = buildExpense({ tripId: deletedTrip.id });
    const phone = await createOfflinePhone({ records: { trip: [keptTrip, deletedTrip], expense: [expense] } });

    await commitChanges(phone.account, {
      upserts: tagRecords('expense', [{ ...expense, tripId: keptTrip.id }]),
      deletions: [{ kind: 'trip', id: deletedTrip.id }],
    });

    expect(await phone.listRecords('expense')).toMatchObject([{ tripId: keptTrip.id }]);
  });

  it('prices a trip whose vehicle has been deleted', async () => {
    const phone = await createOfflinePhone();

    await commitChanges(phone.account, {
      upserts: tagRecords('trip', [buildTrip({ vehicleId: 'deleted', distanceKm: 20 })]),
    });

    expect(await phone.listRecords('trip')).toMatchObject([{ amountNok: 89.6 }]);
  });

  it('reprices only unclaimed trips when an agreed rate is added', async () => {
    const phone = await createOfflinePhone({
      records: { trip: [buildTrip(), buildTrip({ state: 'reported', reportId: 'report' })] },
    });

    await commitChanges(phone.account, { upserts: tagRecords('agreedRate', [buildAgreedRate({ perKmNok: 5.3 })]) });

    expect(await phone.listRecords('trip')).toMatchObject([{ amountNok: 53 }, { amountNok: 44.8 }]);
  });

  it('keeps the claim of a trip that is saved from a form opened before it was reported', async () => {
    const formTrip = buildTrip();
    const phone = await createOfflinePhone({
      records: { trip: [{ ...formTrip, state: 'reported', reportId: 'report' }] },
    });

    await commitChanges(phone.account, { upserts: tagRecords('trip', [{ ...formTrip, purpose: 'Kurs' }]) });

    expect(await phone.listRecords('trip')).toMatchObject([{ purpose: 'Kurs', state: 'complete', reportId: 'report' }]);
  });

  it('stores an invalid record as entered', async () => {
    const phone = await createOfflinePhone();

    await commitChanges(phone.account, { upserts: tagRecords('trip', [buildTrip({ passengerCount: 9 })]) });

    expect(await phone.listRecords('trip')).toMatchObject([{ passengerCount: 9 }]);
  });
});
