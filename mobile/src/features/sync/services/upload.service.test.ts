import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { dropRequest, respondWithCaptivePortal, respondWithProblem } from '../../../../../dev/fakes/faulty-backend';
import { readQueue, syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone, type TestPhone } from '../../../../test/support/test-phone';
import { commitChanges } from '../../../database/commit-changes';
import { getReceiptPath } from '../../../session/account-paths';
import { loadReceipt } from './receipt.service';
import { loadTrack } from './track.service';

const trackVersion = createTestId();
const trip = buildTrip({ trackVersion });
const points = [{ lat: 59.9, lng: 10.7, timestampMs: 1000, accuracyM: null, isAfterGap: false }];
const expense = buildExpense({ tripId: trip.id });
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0x00, 0x80];

function saveTrackedTrip({ account }: TestPhone) {
  return commitChanges(account, {
    upserts: tagRecords('trip', [trip]),
    tracks: [{ tripId: trip.id, trackVersion, points }],
  });
}

async function attachReceipt({ account }: TestPhone, receiptUri: string) {
  await account.services.files.writeFile(getReceiptPath(account, receiptUri), new Uint8Array(JPEG_BYTES));
  await commitChanges(account, { upserts: tagRecords('expense', [{ ...expense, receiptUri }]) });
}

describe('a track', () => {
  it('is downloaded once by a second phone, and then loads offline', async () => {
    const phone = await createTestPhone();
    await saveTrackedTrip(phone);
    await phone.account.sync.run();
    const secondPhone = await phone.addSecondPhone();

    await loadTrack(secondPhone.account, trip);
    secondPhone.services.network.setConnected(false);

    expect(await loadTrack(secondPhone.account, trip)).toEqual(points);
  });

  it('stays queued when a captive portal answers its upload with 200', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('/track', respondWithCaptivePortal);

    await saveTrackedTrip(phone);
    await syncUntilFailure(phone);

    expect(await readQueue(phone)).toMatchObject({ pendingCount: 1 });
  });

  it("is not returned for another version of the trip than the server's", async () => {
    const phone = await createTestPhone({
      records: { trip: [trip] },
      tracks: [{ tripId: trip.id, trackVersion, points }],
    });

    await expect(loadTrack(phone.account, { id: trip.id, trackVersion: createTestId() })).rejects.toThrow('not_found');
  });
});

describe('a receipt', () => {
  const createPhone = () => createTestPhone({ records: { trip: [trip] } });

  it('reaches a second phone byte for byte, although the documents directory moved before its upload', async () => {
    const phone = await createPhone();
    phone.services.network.setConnected(false);
    await attachReceipt(phone, 'a.jpg');
    await syncUntilFailure(phone);
    phone.services.files.moveDocumentsDirectory();
    phone.services.network.setConnected(true);
    await phone.account.sync.run();

    const { account, services } = await phone.addSecondPhone();
    const path = await loadReceipt(account, expense.id, 'a.jpg');

    expect([...(await services.files.readBytes(path))]).toEqual(JPEG_BYTES);
  });

  it('is marked as failed when it is too large', async () => {
    const phone = await createPhone();
    phone.backend.setFault('/receipt', respondWithProblem(413, 'body_too_large'));

    await attachReceipt(phone, 'a.jpg');
    await phone.account.sync.run();

    expect((await readQueue(phone)).failedRecords).toMatchObject([{ kind: 'expense', errorCode: 'body_too_large' }]);
  });

  it("is uploaded when another device's edit names it after it was replaced", async () => {
    const phone = await createPhone();
    phone.backend.setFault('/receipt', dropRequest);
    await attachReceipt(phone, 'a.jpg');
    await attachReceipt(phone, 'b.jpg');
    await syncUntilFailure(phone);
    phone.backend.clearFaults();
    const staleEdit = { ...expense, receiptUri: 'a.jpg', updatedAt: '2099-01-01T00:00:00.000Z' };
    phone.serverAccount.pushChanges({ upserts: tagRecords('expense', [staleEdit]) });

    await phone.account.sync.run();
    await phone.account.sync.run();

    expect([...phone.serverAccount.receipts.keys()]).toContain(`${expense.id}/a.jpg`);
  });

  it('is uploaded although the upload of an earlier track keeps failing', async () => {
    const phone = await createPhone();
    phone.backend.setFault('/track', dropRequest);
    await saveTrackedTrip(phone);
    await attachReceipt(phone, 'a.jpg');

    await syncUntilFailure(phone);
    await syncUntilFailure(phone);

    expect([...phone.serverAccount.receipts.keys()]).toEqual([`${expense.id}/a.jpg`]);
  });

  it('is deleted from the phone with its trip, also when replaced and offline', async () => {
    const phone = await createPhone();
    phone.services.network.setConnected(false);
    await attachReceipt(phone, 'a.jpg');
    await attachReceipt(phone, 'b.jpg');

    await commitChanges(phone.account, { deletions: [{ kind: 'trip', id: trip.id }] });
    await syncUntilFailure(phone);

    expect(phone.services.files.listPaths()).toEqual([]);
  });
});
