import { screen } from '@testing-library/react-native';
import { tagRecords } from '@veilogg/domain/records';
import { buildRecipient, buildTrip } from '@veilogg/domain/test/builders';
import { loseReply } from '../../../../../dev/fakes/faulty-backend';
import { pressButton, pressDialogButton } from '../../../../test/support/actions';
import { expectReportTotal, generateReport, renderReports, sendReport } from '../../../../test/support/report-actions';
import { saveTrips } from '../../../../test/support/sync-actions';
import type { TestPhone } from '../../../../test/support/test-phone';
import { buildReportedRecords, pressRadio } from '../../../../test/support/trip-actions';

const trip = buildTrip({ gpsDistanceKm: null });

describe('a generated report', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await renderReports({ records: { trip: [trip] } });
    await generateReport();
  });

  test('stays unsent when SMTP refuses, and a retry sends it', async () => {
    phone.server.state.isMailRefused = true;
    await sendReport();
    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();

    phone.server.state.isMailRefused = false;
    await sendReport();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('becomes sent through the next pull when the reply is lost', async () => {
    phone.backend.setFault('/send', loseReply);

    await sendReport();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByText(/No answer came/)).toBeNull();
  });

  test('is mailed again only after a confirmation when its delivery is uncertain', async () => {
    await phone.account.sync.run();
    const reports = phone.serverAccount
      .listRecords('report')
      .map((report) => ({ ...report, isDeliveryUncertain: true }));
    phone.serverAccount.writeVersions(tagRecords('report', reports));
    await phone.account.sync.run();
    await screen.findByText('May have been sent');

    await sendReport();
    await pressDialogButton('Send again');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('goes to the mail composer with both files, and the server mails nothing', async () => {
    await sendReport(/^Your mail app/);
    await pressDialogButton('Yes, it is sent');

    await screen.findByText('Sent');
    expect(phone.services.mailComposer.drafts).toMatchObject([
      {
        recipient: 'lonn@example.com',
        attachmentUris: [expect.stringMatching(/\.pdf$/), expect.stringMatching(/\.csv$/)],
      },
    ]);
    expect(phone.server.state.mails).toEqual([]);
  });

  test('explains a phone without a mail account', async () => {
    phone.services.mailComposer.hasMailAccount = false;

    await sendReport(/^Your mail app/);

    expect(await screen.findByText(/no mail account/)).toBeOnTheScreen();
  });

  test('stays unsent when the driver answers "Not yet" after sharing', async () => {
    await sendReport(/^Share the PDF/);
    await pressDialogButton('Not yet');
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('report')).toMatchObject([{ status: 'generated' }]);
  });

  test('holds its trips back from the preview when it is shared offline', async () => {
    phone.services.network.setConnected(false);

    await sendReport(/^Share the PDF/);
    await pressDialogButton('Yes, it is sent');
    await screen.findByText('Waiting for sync');
    await pressButton('Back');

    expect(await screen.findByText('Every complete work trip in this period is reported.')).toBeOnTheScreen();
  });

  test('must be generated again after its trip changes, which discards the stale one', async () => {
    await saveTrips(phone, { ...trip, distanceKm: 12 });

    await pressButton('Generate again');
    await generateReport();

    expect(await phone.listRecords('report')).toMatchObject([
      { totalNok: 44.8, isDiscarded: true },
      { totalNok: 53.76, isDiscarded: false },
    ]);
  });

  test('loses its files when it is discarded', async () => {
    await pressButton('Discard report');
    await pressDialogButton('Discard');

    await screen.findByRole('button', { name: 'Generate report' });
    expect(phone.services.files.listPaths()).toEqual([]);
  });
});

describe('a sent report', () => {
  test('offers a correction of NOK 8.96 when 10.0 km becomes 12.0 km', async () => {
    const phone = await renderReports({ records: buildReportedRecords([trip]) });
    await saveTrips(phone, { ...trip, distanceKm: 12 });

    await pressButton(/Changed after sending$/);
    await pressButton('See the correction');
    await expectReportTotal('NOK 8.96');
    await generateReport('Generate correction');
    await sendReport();

    await screen.findByText('Sent');
    expect(phone.server.state.mails).toMatchObject([{ subject: 'Korrigert reiseregning, mai 2026 – Test Sjåfør' }]);
  });

  test('sends a marked copy to a second recipient', async () => {
    const records = buildReportedRecords([trip]);
    const accountant = buildRecipient({ name: 'Eksempel Regnskap AS', email: 'regnskap@example.com' });
    const phone = await renderReports({ records: { ...records, recipient: [...records.recipient, accountant] } });

    await pressButton(/^May 2026/);
    await pressButton('Send a copy');
    await pressRadio('Eksempel Regnskap AS');
    await sendReport();

    await screen.findByText('Sent to Eksempel Regnskap AS');
    expect(phone.server.state.mails).toMatchObject([
      { to: 'regnskap@example.com', subject: expect.stringMatching(/^Kopi: /) },
    ]);
  });
});
