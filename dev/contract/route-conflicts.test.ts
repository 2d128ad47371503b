import { type ChangeSet, tagRecords, type Trip } from '@veilogg/domain/records';
import { buildExpense, buildTrip, createTestId, RATE_TABLES } from '@veilogg/domain/test/builders';
import { mergeTrips } from '@veilogg/domain/trips';
import { describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import { createVerifiedDriver } from './driver';

const EARLIER = '2026-05-04T10:00:00.000Z';
const LATER = '2026-05-04T10:05:00.000Z';

const previousTrip = buildTrip({ distanceKm: 1, startedAt: '2026-05-04T05:00:00.000Z' });
const trip = buildTrip({ trackVersion: createTestId() });
const nextTrip = buildTrip({ distanceKm: 5, startedAt: '2026-05-04T07:00:00.000Z' });

function buildTrim(distanceKm: number, updatedAt = EARLIER) {
  const route = { gpsDistanceKm: distanceKm, distanceKm, trackVersion: createTestId() };
  return { upserts: tagRecords('trip', [{ ...trip, ...route, updatedAt }]) };
}

function buildMerge(first: Trip, second: Trip) {
  const content = { expenses: [], suggestions: [], points: [] };
  return mergeTrips({
    tripId: createTestId(),
    first: { trip: first, ...content },
    second: { trip: second, ...content },
    rateTables: RATE_TABLES,
    createId: createTestId,
  });
}

const split = {
  upserts: [...buildTrim(4).upserts, ...tagRecords('trip', [buildTrip({ distanceKm: 6, splitFromTripId: trip.id })])],
};
const merge = buildMerge(trip, nextTrip);
const purposeEdit = { upserts: tagRecords('trip', [{ ...trip, purpose: 'Befaring', updatedAt: LATER }]) };

describe.each(await startBackends())('$name server', (backend) => {
  describe.each(['first', 'last'])('when the later of two concurrent edits arrives %s', (position) => {
    async function pushBoth(earlierEdit: ChangeSet, laterEdit: ChangeSet) {
      const driver = await createVerifiedDriver(backend);
      await driver.pushChanges({ upserts: tagRecords('trip', [previousTrip, trip, nextTrip]) });
      const edits = position === 'first' ? [laterEdit, earlierEdit] : [earlierEdit, laterEdit];
      for (const edit of edits) await driver.pushChanges(edit);
      return driver;
    }

    it.each<[string, number[], ChangeSet, ChangeSet]>([
      ['a split and an edit', [1, 4, 5, 6], split, purposeEdit],
      ['a merge and an edit', [1, 15], merge, purposeEdit],
      ['two trims', [1, 5, 7], buildTrim(7), buildTrim(8, LATER)],
      ['a merge and a trim', [1, 15], merge, buildTrim(8, LATER)],
      ['a merge and a split', [1, 6, 15], merge, split],
      ['merges with both neighbours', [11, 15], merge, buildMerge(previousTrip, trip)],
    ])('resolves %s to the distances %j', async (_name, expectedDistancesKm, earlierEdit, laterEdit) => {
      const trips = await (await pushBoth(earlierEdit, laterEdit)).listRecords('trip');
      expect(trips.map(({ distanceKm }) => distanceKm).sort((a, b) => a - b)).toEqual(expectedDistancesKm);
    });

    it('keeps the purpose of a trip that was split', async () => {
      const trips = await (await pushBoth(split, purposeEdit)).listRecords('trip');
      expect(trips.find(({ id }) => id === trip.id)).toMatchObject({ amountNok: 17.92, purpose: 'Befaring' });
    });

    it('moves a new expense of a trip that was merged to the merged trip', async () => {
      const driver = await pushBoth(merge, { upserts: tagRecords('expense', [buildExpense({ tripId: nextTrip.id })]) });
      expect(await driver.listRecords('expense')).toMatchObject([{ tripId: merge.upserts?.[0]?.record.id }]);
    });
  });
});
