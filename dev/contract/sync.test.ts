import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { DAY_MS, toInstant } from '@veilogg/domain/format';
import { tagRecords, type Trip } from '@veilogg/domain/records';
import { createMutations, createStamp } from '@veilogg/domain/sync';
import {
  buildAgreedRate,
  buildExpense,
  buildFavourite,
  buildProfile,
  buildRecipient,
  buildSuggestion,
  buildTrip,
  buildVehicle,
  createTestId,
} from '@veilogg/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import { buildProblem, createVerifiedDriver, type Driver } from './driver';

const LATER_STAMP = '2026-05-04T10:00:00.000Z';

describe.each(await startBackends())('$name server', (backend) => {
  let driver: Driver;

  beforeEach(async () => {
    driver = await createVerifiedDriver(backend);
  });

  function pushTrips(...trips: Trip[]) {
    return driver.pushChanges({ upserts: tagRecords('trip', trips) });
  }

  describe('POST /sync/push', () => {
    it('stores each kind of record unchanged, in any order', async () => {
      const [vehicle, favourite] = [buildVehicle(), buildFavourite()];
      const trip = buildTrip({
        vehicleId: vehicle.id,
        purpose: `Møte; "Ås" '); drop table trips; --\n\\ 🚗`,
        passengerNames: ['NULL', '{a,b}'],
        signalWarnings: ['weak_signal'],
        visits: [
          {
            lat: 69.471_900_000_000_01,
            lng: 25.5,
            address: 'Kárášjohka',
            favouriteId: favourite.id,
            arrivedAt: '2026-05-04T06:05:00.000Z',
            durationMinutes: 6,
          },
        ],
      });
      const upserts = [
        ...tagRecords('expense', [buildExpense({ tripId: trip.id, amountNok: null })]),
        ...tagRecords('suggestion', [buildSuggestion({ tripId: trip.id })]),
        ...tagRecords('trip', [trip]),
        ...tagRecords('agreedRate', [buildAgreedRate({ validFrom: '2026-06-01' })]),
        ...tagRecords('favourite', [favourite]),
        ...tagRecords('recipient', [buildRecipient()]),
        ...tagRecords('vehicle', [vehicle]),
        ...tagRecords('profile', [buildProfile({ id: driver.userId })]),
      ];
      await driver.pushChanges({ upserts });
      expect(new Set((await driver.pullChanges()).changes)).toEqual(new Set(upserts));
    });

    it('recomputes the amount and ignores a claim that the client sets', async () => {
      const [result] = await pushTrips(
        buildTrip({ amountNok: 999, perKmNok: 99, state: 'reported', reportId: createTestId() }),
      );
      expect(result).toMatchObject({ current: { record: { amountNok: 44.8, state: 'complete', reportId: null } } });
    });

    it('acknowledges the retry of a push whose reply was lost, and changes nothing', async () => {
      const mutations = createMutations({ upserts: tagRecords('trip', [buildTrip()]) }, createTestId);
      const firstResults = await driver.pushMutations(mutations);
      const { cursor } = await driver.pullChanges();
      expect(await driver.pushMutations(mutations)).toEqual(firstResults);
      expect((await driver.pullChanges(cursor)).changes).toEqual([]);
    });

    it('stores the other records when one is rejected', async () => {
      expect(await pushTrips(buildTrip({ purpose: 'x'.repeat(201) }), buildTrip(), buildTrip())).toMatchObject([
        { status: 'rejected', code: 'invalid_record', fields: ['purpose'] },
        { status: 'stored' },
        { status: 'stored' },
      ]);
      expect(await driver.listRecords('trip')).toHaveLength(2);
    });

    it('answers an older edit with the winner', async () => {
      const trip = buildTrip();
      const winner = { ...trip, purpose: 'Befaring', updatedAt: LATER_STAMP };
      await pushTrips(winner);
      expect(await pushTrips(trip)).toMatchObject([{ status: 'superseded', current: { record: winner } }]);
    });

    it('lets another device edit after a stamp from tomorrow, even if that push is retried', async () => {
      const futureTrip = buildTrip({ updatedAt: toInstant(Date.now() + DAY_MS) });
      const futureMutations = createMutations({ upserts: tagRecords('trip', [futureTrip]) }, createTestId);
      await driver.pushMutations(futureMutations);
      const [{ updatedAt }] = await driver.listRecords('trip');
      expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());

      await pushTrips({ ...futureTrip, purpose: 'Befaring', updatedAt: createStamp(Date.now(), updatedAt) });
      await driver.pushMutations(futureMutations);
      expect(await driver.listRecords('trip')).toMatchObject([{ purpose: 'Befaring' }]);
    });

    it('keeps a trip deleted when an edit from 19 days before arrives', async () => {
      const trip = buildTrip();
      await pushTrips(trip);
      await driver.pushChanges({ deletions: [{ kind: 'trip', id: trip.id }] });
      const results = await pushTrips({ ...trip, updatedAt: toInstant(Date.now() - 19 * DAY_MS) });
      expect(results).toMatchObject([{ status: 'superseded', current: { id: trip.id, deleted: true } }]);
      expect(await driver.listRecords('trip')).toEqual([]);
    });

    it("deletes a trip's expenses and suggestions with it", async () => {
      const trip = buildTrip();
      await pushTrips(trip);
      const children = [
        ...tagRecords('expense', [buildExpense({ tripId: trip.id })]),
        ...tagRecords('suggestion', [buildSuggestion({ tripId: trip.id })]),
      ];
      await driver.pushChanges({ upserts: children });
      await driver.pushChanges({ deletions: [{ kind: 'trip', id: trip.id }] });
      expect((await driver.pullChanges()).changes).toMatchObject([
        { deleted: true },
        { deleted: true },
        { deleted: true },
      ]);
    });

    it('keeps an expense that a merge moves away from the deleted trip', async () => {
      const [keptTrip, deletedTrip] = [buildTrip(), buildTrip()];
      const expense = buildExpense({ tripId: deletedTrip.id });
      await driver.pushChanges({
        upserts: [...tagRecords('trip', [keptTrip, deletedTrip]), ...tagRecords('expense', [expense])],
      });
      const movedExpense = { ...expense, tripId: keptTrip.id, updatedAt: LATER_STAMP };
      await driver.pushChanges({
        upserts: tagRecords('expense', [movedExpense]),
        deletions: [{ kind: 'trip', id: deletedTrip.id }],
      });
      expect(await driver.listRecords('expense')).toEqual([movedExpense]);
    });

    it('accepts a reference to a deleted favourite', async () => {
      const favouriteId = createTestId();
      await driver.pushChanges({ deletions: [{ kind: 'favourite', id: favouriteId }] });
      expect(await pushTrips(buildTrip({ favouriteId }))).toMatchObject([{ status: 'stored' }]);
    });

    it('fills a late address without undoing a purpose that was typed meanwhile', async () => {
      const trip = buildTrip({ endAddress: '', purpose: 'Befaring', updatedAt: LATER_STAMP });
      await pushTrips(trip);
      const addresses = [{ lat: 60.003, lng: 10.748, address: 'Kirkeveien 2, Oslo' }];
      await driver.pushMutations([
        { mutationId: createTestId(), operation: 'fillAddresses', kind: 'trip', id: trip.id, addresses },
      ]);
      expect(await driver.listRecords('trip')).toEqual([{ ...trip, endAddress: 'Kirkeveien 2, Oslo' }]);
    });

    it('reprices stored trips for an agreed rate, and keeps their stamps', async () => {
      const trip = buildTrip();
      await pushTrips(trip);
      await driver.pushChanges({ upserts: tagRecords('agreedRate', [buildAgreedRate({ perKmNok: 5.3 })]) });
      expect(await driver.listRecords('trip')).toMatchObject([{ amountNok: 53, updatedAt: trip.updatedAt }]);
    });

    it('refuses more than 2,000 mutations', async () => {
      const deletions = Array.from({ length: 2001 }, () => ({ kind: 'trip' as const, id: createTestId() }));
      const response = await driver.api.post('/sync/push', { mutations: createMutations({ deletions }, createTestId) });
      expect(response).toMatchObject(buildProblem(400, 'invalid_request'));
    });
  });

  describe('GET /sync/pull', () => {
    it('returns the rate that the app ships with', async () => {
      expect((await driver.pullChanges()).rates).toEqual([BUNDLED_RATE]);
    });

    it('returns an edit that was made before the previous pull and pushed after it', async () => {
      const trip = buildTrip();
      await pushTrips(trip, buildTrip());
      const { cursor } = await driver.pullChanges();
      const offlineEdit = { ...trip, purpose: 'Befaring', updatedAt: LATER_STAMP };
      await pushTrips(offlineEdit);
      expect((await driver.pullChanges(cursor)).changes).toEqual([{ kind: 'trip', record: offlineEdit }]);
    });

    it('pages 502 changes of several kinds as 500 and 2', async () => {
      const vehicles = Array.from({ length: 499 }, () => buildVehicle());
      await driver.pushChanges({
        upserts: [...tagRecords('vehicle', vehicles), ...tagRecords('trip', [buildTrip(), buildTrip()])],
        deletions: [{ kind: 'trip', id: createTestId() }],
      });
      const firstPage = await driver.pullChanges();
      expect([firstPage.changes.length, firstPage.remainingCount]).toEqual([500, 2]);
      expect(await driver.pullChanges(firstPage.cursor)).toMatchObject({
        changes: [{ kind: 'trip' }, { deleted: true }],
        remainingCount: 0,
      });
    });

    it.each([
      ['is beyond the latest change', (cursor: string) => `${cursor}9`],
      ['has another epoch', () => `${createTestId()}_0`],
    ])('answers 410 to a cursor that %s', async (_name, alterCursor) => {
      const since = alterCursor((await driver.pullChanges()).cursor);
      expect(await driver.api.get('/sync/pull', { params: { since } })).toMatchObject(
        buildProblem(410, 'cursor_expired'),
      );
    });
  });
});
