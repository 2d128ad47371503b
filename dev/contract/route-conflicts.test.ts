import { type ChangeSet, tagRecords } from '@veilogg/domain/records';
import { buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import { createVerifiedDriver } from './driver';

const trip = buildTrip({ trackVersion: createTestId() });
const nextTrip = buildTrip({ distanceKm: 5 });

function buildRouteEdit(distanceKm: number, updatedAt = '2026-05-04T10:00:00.000Z') {
  return { ...trip, gpsDistanceKm: distanceKm, distanceKm, trackVersion: createTestId(), updatedAt };
}

const split: ChangeSet = {
  upserts: tagRecords('trip', [buildRouteEdit(4), buildTrip({ distanceKm: 6, splitFromTripId: trip.id })]),
};
const merge: ChangeSet = {
  upserts: tagRecords('trip', [buildRouteEdit(15)]),
  deletions: [{ kind: 'trip', id: nextTrip.id }],
};
const trim: ChangeSet = { upserts: tagRecords('trip', [buildRouteEdit(8)]) };
const laterTrim: ChangeSet = { upserts: tagRecords('trip', [buildRouteEdit(7, '2026-05-04T10:05:00.000Z')]) };
const laterPurposeEdit: ChangeSet = {
  upserts: tagRecords('trip', [{ ...trip, purpose: 'Befaring', updatedAt: '2026-05-04T10:05:00.000Z' }]),
};

describe.each(await startBackends())('$name server', (backend) => {
  describe.each(['first', 'last'])('when the later of two concurrent edits arrives %s', (position) => {
    /** Returns the resulting trips, shortest first. */
    async function pushBoth(earlierEdit: ChangeSet, laterEdit: ChangeSet) {
      const driver = await createVerifiedDriver(backend);
      await driver.push({ upserts: tagRecords('trip', [trip, nextTrip]) });
      for (const edit of position === 'first' ? [laterEdit, earlierEdit] : [earlierEdit, laterEdit])
        await driver.push(edit);
      return (await driver.listRecords('trip')).sort((a, b) => a.distanceKm - b.distanceKm);
    }

    it('counts the kilometres of a split once, and keeps the purpose', async () => {
      expect(await pushBoth(split, laterPurposeEdit)).toMatchObject([
        { distanceKm: 4, amountNok: 17.92, purpose: 'Befaring' },
        { distanceKm: 5 },
        { distanceKm: 6 },
      ]);
    });

    it('loses no kilometre of a merge, and keeps the purpose', async () => {
      expect(await pushBoth(merge, laterPurposeEdit)).toMatchObject([{ distanceKm: 15, purpose: 'Befaring' }]);
    });

    it('keeps the later of two trims', async () => {
      expect(await pushBoth(trim, laterTrim)).toMatchObject([{ distanceKm: 5 }, { distanceKm: 7 }]);
    });
  });
});
