import { RECORD_KINDS, tagRecords } from '@veilogg/domain/records';
import { buildExpense } from '@veilogg/domain/test/builders';
import { afterAll, assert, describe, expect, it } from 'vitest';
import { commitChanges } from '../../mobile/src/database/commit-changes';
import { mailThroughServer } from '../../mobile/src/features/reports/services/delivery.service';
import { getQueueSummary } from '../../mobile/src/features/sync/services/queue-summary.queries';
import { getReceiptPath } from '../../mobile/src/session/account-paths';
import type { Account } from '../../mobile/src/session/account.types';
import { createBackup } from '../../server/test/database-backup';
import { RECEIPT_BYTES } from './marked-records';
import { generateClaim, generateCorrection } from './report-actions';
import { SimulatedDevice, sortById, syncUntilConverged } from './simulated-device';
import { createDriverAccount, startSimulationServer } from './simulation-server';
import { buildDrive, cutAtIndex, listTrips, mergeWithNext } from './trip-actions';

const server = await startSimulationServer();
afterAll(() => server.close());

async function getTrip(account: Account, index: number) {
  const trip = (await listTrips(account)).at(index);
  assert(trip);
  return trip;
}

/** Records a drive, merges two trips, splits one, mails a claim, adds an expense with a receipt, and mails a correction. */
async function makeChanges(account: Account) {
  await commitChanges(account, buildDrive(3));
  await mergeWithNext(account, await getTrip(account, 0));
  await cutAtIndex(account, await getTrip(account, 1), 'split', 10);
  await account.sync.run();
  const claim = await generateClaim(account, 2);
  assert(claim);
  await mailThroughServer(account, claim);

  const expense = buildExpense({ tripId: (await getTrip(account, 0)).id, receiptUri: 'a.jpg' });
  await account.services.files.writeFile(getReceiptPath(account, 'a.jpg'), RECEIPT_BYTES);
  await commitChanges(account, { upserts: tagRecords('expense', [expense]) });
  await account.sync.run();
  const correction = await generateCorrection(account);
  assert(correction);
  await mailThroughServer(account, correction);
  await account.sync.run();
}

describe.each(['first', 'last'])('after a restore, when an outdated phone syncs %s', async (position) => {
  const user = await createDriverAccount(server, [0, 1, 2].map(buildDrive));
  const phone = await SimulatedDevice.create(server.url, user);
  const outdatedPhone = await SimulatedDevice.create(server.url, user);
  const devices = position === 'first' ? [outdatedPhone, phone] : [phone, outdatedPhone];

  /** A report's `sentAt` becomes the time at which the phone repeats its delivery. */
  async function listServerRecords() {
    const recordsByKind = await Promise.all(
      RECORD_KINDS.map(async (kind) => tagRecords(kind, await user.listRecords(kind))),
    );
    return sortById(recordsByKind.flat()).map(({ record }) => ({ ...record, sentAt: undefined }));
  }

  await syncUntilConverged(devices);
  const backup = await createBackup(server.context.database);
  await makeChanges(phone.account);
  const expectedRecords = await listServerRecords();
  await backup.restore();
  const restoredReports = await user.listRecords('report');
  await syncUntilConverged(devices);

  it('has every record, deletion and claim again', async () => {
    expect(restoredReports).toEqual([]);
    expect(await listServerRecords()).toEqual(expectedRecords);
  });

  it('has every track and receipt again', async () => {
    const trackPaths = (await user.listRecords('trip')).map(({ id }) => `/trips/${id}/track`);
    const receiptPaths = (await user.listRecords('expense')).map(({ id }) => `/expenses/${id}/receipt`);
    const responses = await Promise.all([...trackPaths, ...receiptPaths].map((path) => user.api.get(path)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  });

  it('mails no report again', () => {
    expect(server.mailbox.listMails(user.email)).toHaveLength(2);
  });

  it("empties the phone's queue", async () => {
    expect(await phone.account.database.read(getQueueSummary)).toEqual({ pendingCount: 0, failedRecords: [] });
  });
});
