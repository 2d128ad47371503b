import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildTrip } from '@veilogg/domain/test/builders';
import { buildClaim, MAY_2026, previewMay } from '@veilogg/domain/test/report-builders';
import { dropRequest } from '../../../../../dev/fakes/faulty-backend';
import { saveTrips, syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone, type TestPhone } from '../../../../test/support/test-phone';
import { mailThroughServer, queueDelivery } from './delivery.service';
import { loadReportFile } from './report-file.service';
import { countUnclaimedWorkTrips, listQueuedReportIds, readPeriodSource } from './report.queries';
import { discardReports, saveReport } from './report.service';

const trip = buildTrip();

function readMaySource({ account }: TestPhone) {
  return account.database.read((database) => readPeriodSource(database, account, MAY_2026));
}

async function saveClaim(phone: TestPhone) {
  const claim = buildClaim(await readMaySource(phone));
  await saveReport(phone.account, claim);
  return claim;
}

async function reconnectPhone(phone: TestPhone) {
  phone.services.network.setConnected(true);
  await phone.account.sync.run();
}

describe('a report that is shared offline', () => {
  async function shareClaimOffline() {
    const phone = await createTestPhone({ records: { trip: [trip] } });
    const claim = await saveClaim(phone);
    await phone.account.sync.run();
    phone.services.network.setConnected(false);
    await queueDelivery(phone.account, claim);
    return { phone, claim };
  }

  test('ends up sent and flagged when another device changes its trip', async () => {
    const { phone } = await shareClaimOffline();
    phone.serverAccount.pushChanges({
      upserts: tagRecords('trip', [{ ...trip, purpose: 'Kurs', updatedAt: '2026-05-20T09:00:00.000Z' }]),
    });

    await reconnectPhone(phone);

    expect(await phone.listRecords('report')).toMatchObject([{ status: 'sent', isChangedAfterSending: true }]);
    expect(previewMay(await readMaySource(phone)).lines).toEqual([]);
  });

  test('ends up sent when another device discards it', async () => {
    const { phone, claim } = await shareClaimOffline();
    const secondPhone = await phone.addSecondPhone();
    await discardReports(secondPhone.account, [claim]);
    await secondPhone.account.sync.run();

    await reconnectPhone(phone);

    expect(await phone.listRecords('report')).toMatchObject([{ status: 'sent', isDiscarded: false }]);
  });

  test('claims a part that is split from its trip before the sync', async () => {
    const { phone, claim } = await shareClaimOffline();
    await saveTrips(phone, buildTrip({ startedAt: '2026-05-04T06:10:00.000Z', splitFromTripId: trip.id }));

    await reconnectPhone(phone);

    expect(await phone.listRecords('trip')).toMatchObject([{ reportId: claim.id }, { reportId: claim.id }]);
  });

  test('removes its trips from the count of unclaimed trips', async () => {
    const { phone } = await shareClaimOffline();
    await saveTrips(phone, buildTrip());

    expect(await phone.account.database.read((database) => countUnclaimedWorkTrips(database, '2026-05'))).toBe(1);
  });

  test('leaves the queue after a pull has shown it as sent', async () => {
    const { phone } = await shareClaimOffline();

    await reconnectPhone(phone);
    await phone.account.sync.run();

    expect(await phone.account.database.read(listQueuedReportIds)).toEqual([]);
  });
});

describe('mailThroughServer', () => {
  test('holds the trips back although the pull after the mail fails', async () => {
    const phone = await createTestPhone({ records: { trip: [trip] } });
    phone.backend.setFault('/send', (config, forward) => {
      phone.backend.setFault('/sync/pull', dropRequest);
      return forward(config);
    });

    await mailThroughServer(phone.account, await saveClaim(phone));
    await syncUntilFailure(phone);

    expect(previewMay(await readMaySource(phone)).lines).toEqual([]);
  });

  test('queues no mail while offline', async () => {
    const phone = await createTestPhone({ records: { trip: [trip] } });
    phone.services.network.setConnected(false);

    await expect(mailThroughServer(phone.account, await saveClaim(phone))).rejects.toMatchObject({
      code: 'unreachable',
    });

    await reconnectPhone(phone);
    expect(phone.server.state.mails).toEqual([]);
  });
});

describe('loadReportFile', () => {
  const expense = buildExpense({ tripId: trip.id, receiptUri: 'receipt.jpg' });

  function readText({ services }: TestPhone, uri: string) {
    return new TextDecoder().decode(services.files.readUri(uri));
  }

  test('prints offline', async () => {
    const phone = await createTestPhone({ records: { trip: [trip] } });
    phone.services.network.setConnected(false);

    expect(readText(phone, await loadReportFile(phone.account, await saveClaim(phone), 'pdf'))).toContain('44,80');
  });

  test('downloads and inlines a receipt that another device added', async () => {
    const phone = await createTestPhone({ records: { trip: [trip], expense: [expense] } });
    phone.serverAccount.receipts.set(`${expense.id}/receipt.jpg`, new Uint8Array([0xff, 0xd8, 0xff]));

    expect(readText(phone, await loadReportFile(phone.account, await saveClaim(phone), 'pdf'))).toContain(
      'base64,/9j/',
    );
  });

  test('prints no PDF without a receipt that it cannot download', async () => {
    const phone = await createTestPhone({ records: { trip: [trip], expense: [expense] } });

    await expect(loadReportFile(phone.account, await saveClaim(phone), 'pdf')).rejects.toMatchObject({
      code: 'receiptUnavailable',
    });
  });

  test('downloads the file of a report that another device sent', async () => {
    const phone = await createTestPhone({ records: { report: [{ ...buildClaim(), status: 'sent' }] } });

    for (const report of await phone.listRecords('report')) await loadReportFile(phone.account, report, 'csv');

    expect(phone.server.requestLog.at(-1)).toMatch(/^GET \/reports\/.*\/csv$/);
  });
});
