import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import { buildProblem, createVerifiedDriver, type Driver } from './driver';

const TRACK = {
  trackVersion: createTestId(),
  points: [
    [59.913, 10.748, 1_777_874_400_000.5, 5, false],
    [60.003, 10.748, 1_777_875_600_000, null, true],
  ],
};
const TRIP = buildTrip({ trackVersion: TRACK.trackVersion });
const EXPENSE = buildExpense({ tripId: TRIP.id, receiptUri: `${createTestId()}.jpg` });
const TRACK_PATH = `/trips/${TRIP.id}/track`;
const RECEIPT_PATH = `/expenses/${EXPENSE.id}/receipt`;
const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x80]);

describe.each(await startBackends())('$name server', (backend) => {
  let driver: Driver;

  beforeEach(async () => {
    driver = await createVerifiedDriver(backend);
    await driver.pushChanges({ upserts: [...tagRecords('trip', [TRIP]), ...tagRecords('expense', [EXPENSE])] });
  });

  describe('tracks', () => {
    async function setRoute(trackVersion: string, distanceKm: number, updatedAt: string) {
      const trip = { ...TRIP, trackVersion, gpsDistanceKm: distanceKm, distanceKm, updatedAt };
      await driver.pushChanges({ upserts: tagRecords('trip', [trip]) });
    }

    it('returns a track that was uploaded twice', async () => {
      await driver.api.put(TRACK_PATH, TRACK);
      expect((await driver.api.put(TRACK_PATH, TRACK)).status).toBe(204);
      expect((await driver.api.get(TRACK_PATH)).data).toEqual(TRACK);
    });

    it('answers 404 until the current version is uploaded', async () => {
      await driver.api.put(TRACK_PATH, TRACK);
      await setRoute(createTestId(), 8, '2026-05-05T10:00:00.000Z');
      expect(await driver.api.get(TRACK_PATH)).toMatchObject(buildProblem(404, 'not_found'));
    });

    it('keeps a trimmed track when a later edit names the version before the trim', async () => {
      const trimmedTrack = { trackVersion: createTestId(), points: [] };
      await driver.api.put(TRACK_PATH, TRACK);
      await setRoute(trimmedTrack.trackVersion, 8, '2026-05-05T10:00:00.000Z');
      await driver.api.put(TRACK_PATH, trimmedTrack);
      await setRoute(TRACK.trackVersion, 10, '2026-05-06T10:00:00.000Z');
      expect((await driver.api.get(TRACK_PATH)).data).toEqual(trimmedTrack);
    });

    it('refuses the track of a deleted trip', async () => {
      await driver.pushChanges({ deletions: [{ kind: 'trip', id: TRIP.id }] });
      expect(await driver.api.put(TRACK_PATH, TRACK)).toMatchObject(buildProblem(404, 'not_found'));
    });
  });

  describe('receipts', () => {
    function uploadReceipt(content: Uint8Array, contentType = 'image/jpeg') {
      const config = { params: { receiptUri: EXPENSE.receiptUri }, headers: { 'Content-Type': contentType } };
      return driver.api.put(RECEIPT_PATH, content.buffer, config);
    }

    it('returns the uploaded bytes', async () => {
      await uploadReceipt(JPEG);
      const { data, headers } = await driver.api.get(RECEIPT_PATH, { responseType: 'arraybuffer' });
      expect([headers['content-type'], new Uint8Array(data)]).toEqual(['image/jpeg', JPEG]);
    });

    it('refuses another content type', async () => {
      expect(await uploadReceipt(JPEG, 'image/svg+xml')).toMatchObject(buildProblem(415, 'unsupported_media_type'));
    });

    it('refuses content that is not JPEG', async () => {
      const response = await uploadReceipt(new TextEncoder().encode('<html></html>'));
      expect(response).toMatchObject(buildProblem(415, 'unsupported_media_type'));
    });

    it('refuses more than 5 MB', async () => {
      expect(await uploadReceipt(new Uint8Array(5_000_001))).toMatchObject(buildProblem(413, 'body_too_large'));
    });

    it('answers 404 once the trip is deleted', async () => {
      await uploadReceipt(JPEG);
      await driver.pushChanges({ deletions: [{ kind: 'trip', id: TRIP.id }] });
      expect(await driver.api.get(RECEIPT_PATH)).toMatchObject(buildProblem(404, 'not_found'));
    });
  });
});
