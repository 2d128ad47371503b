import { buildProfile, buildRecipient, buildTrip, buildVehicle } from '@veilogg/domain/test/builders';
import { expect, test } from '../fixtures';
import { readReportMail } from './report-mail';

const PASSWORD = 'correct horse';

test('a new driver records 10.0 km and mails a claim for NOK 44.80', async ({ phone, server }) => {
  await test.step('register', async () => {
    await phone.pressButton('Create account');
    await phone.fillField('E-mail', ' New.Driver@example.com ');
    await phone.fillField('Password', PASSWORD);
    await phone.pressButton('Create account');
    await expect(phone.getText('Check your e-mail')).toBeVisible();
    await phone.fillField('Code', server.mailbox.getCode('new.driver@example.com'));
    await phone.pressButton('Confirm address');
  });

  await test.step('onboard', async () => {
    await phone.fillField('Full name', 'Test Sjåfør');
    await phone.fillField('Postal address', 'Eksempelveien 2, 0150 Oslo');
    await phone.fillField('Registration number', 'ab 12345');
    await phone.pressButton('Continue');
    await phone.fillField('Employer’s name', 'Eksempel AS');
    await phone.fillField('E-mail address for reports', 'main-job@example.com');
    await phone.pressButton('Continue');
    await expect(phone.getText('Location and battery')).toBeVisible();
    await phone.pressButton('Continue');
    await expect(phone.getText('Put the phone away')).toBeVisible();
    await phone.pressButton('Continue');
  });

  await test.step('record and save', async () => {
    await phone.recordDrive('buildingSite');
    await phone.fillField('Purpose', 'Byggemøte');
    await expect(phone.getText('NOK 44.80')).toBeVisible();
    await phone.pressButton('Save');
  });

  await phone.openTab('Reports');
  await phone.pressButton('Generate report');
  await phone.signAndMailReport();

  const { pdfText, csvText } = await readReportMail(server, 'main-job@example.com');
  for (const expected of ['44,80', 'Storgata 1', 'Trondheimsveien 450', 'Byggemøte', 'AB12345']) {
    expect(pdfText).toContain(expected);
    expect(csvText).toContain(expected);
  }
});

test.describe('a month of three trips', () => {
  let account;
  let recipientEmail;

  test.beforeEach(async ({ phone, server }) => {
    account = await server.createAccount({ password: PASSWORD });
    recipientEmail = `payroll-${account.userId}@example.com`;
    const vehicle = buildVehicle();
    const trips = ['04', '05', '06'].map((day) =>
      buildTrip({ startedAt: `2026-05-${day}T06:00:00.000Z`, vehicleId: vehicle.id }),
    );
    await account.seedRecords({
      upserts: [
        { kind: 'profile', record: buildProfile({ id: account.userId }) },
        { kind: 'vehicle', record: vehicle },
        { kind: 'recipient', record: buildRecipient({ email: recipientEmail }) },
        ...trips.map((record) => ({ kind: 'trip', record })),
      ],
    });
    await phone.signIn({ email: account.email, password: PASSWORD });
    await phone.openTab('Reports');
    await phone.pressButton('Generate report');
    await phone.signAndMailReport();
    await expect(phone.getText('Sent to Eksempel AS')).toBeVisible();
  });

  test('is mailed, and its trips become reported', async ({ server }) => {
    const { pdfText } = await readReportMail(server, recipientEmail);
    expect(pdfText).toContain('134,40');
    expect((await account.listRecords('trip')).map(({ state }) => state)).toEqual(['reported', 'reported', 'reported']);
  });

  test('gets a correction of NOK 8.96 when a trip grows by 2.0 km', async ({ phone, server }) => {
    await phone.pressButton('Back');
    await phone.openTab('Logbook');
    await phone.pressButton(/^Storgata 1, Oslo →/);
    await phone.fillField('Distance', '12');
    await phone.fillField('Reason for the change', 'Omkjøring');
    await phone.pressButton('Save');
    await phone.pressButton('Change anyway');

    await phone.openTab('Reports');
    await phone.pressButton(/Changed after sending/);
    await phone.pressButton('See the correction');
    await phone.pressButton('Generate correction');
    await phone.signAndMailReport();

    const { pdfText, csvText } = await readReportMail(server, recipientEmail, 1);
    expect(pdfText).toContain('8,96');
    expect(csvText).toContain('53,76');
  });
});
