import { buildProfile, buildRecipient, buildVehicle } from '@veilogg/domain/test/builders';
import { expect, test } from '../fixtures';
import type { Phone } from '../phone';
import { readReportMail } from './report-mail';

const PASSWORD = 'correct horse';
const RECIPIENT_EMAIL = 'month@example.com';

async function addTypedFavourite(phone: Phone) {
  await phone.pressButton('Favourites');
  await phone.pressButton('Add favourite');
  await phone.fillField('Name', 'Eksempel Bygg AS');
  await phone.fillField('Address', 'trondheimsvn. 450 oslo');
  await phone.fillField('Default purpose', 'Byggemøte');
  await phone.pressButton('Save');
  await expect(phone.getText('Customers')).toBeVisible();
  await expect(phone.getText('Not found on the map yet')).toBeHidden();
  await phone.pressButton('Back');
}

async function driveThroughToll(phone: Phone) {
  await phone.recordDrive('buildingSite');
  await phone.pressButton('1 suggestion');
  await expect(phone.getText('Ring Nord')).toBeInViewport();
  await phone.pressButton('Accept: Ring Nord');
  await phone.pressButton(/^List price/);
  await expect(phone.getText('NOK 82.80')).toBeVisible();
  await phone.pressButton('Save');
}

async function recordDraftsOffline(phone: Phone) {
  await phone.page.getByLabel('Airplane mode').check();
  for (const driveName of ['warehouse', 'gym'] as const) {
    await phone.recordDrive(driveName);
    await expect(phone.getText('Unknown place → Unknown place')).toBeVisible();
    await phone.pressButton('Back');
  }
  await phone.page.getByLabel('Airplane mode').uncheck();
}

async function reviewDrafts(phone: Phone) {
  await phone.pressButton('2 trips to review');
  await expect(phone.getText('Storgata 1, Oslo → Østensjøveien 40, Oslo')).toBeVisible();
  await phone.page.getByRole('radio', { name: 'Private' }).last().click();
  await phone.fillField('Purpose', 'Hente materiell');
  await phone.pressButton('Confirm all');
  await expect(phone.getText('Nothing left to review')).toBeVisible();
  await phone.pressButton('Back');
}

async function addManualTripWithMistakes(phone: Phone) {
  await phone.pressButton('Add trip');
  await phone.fillField('Purpose', 'Kurs');
  await phone.fillField('From', 'Hjemme');
  await phone.fillField('To', 'Kurssenteret');
  await phone.fillField('Distance', '12,3,4');
  await phone.pressButton('Save');
  await expect(phone.getText('Not saved. Check: Distance')).toBeVisible();
  await phone.fillField('Distance', '12,3');
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', 'kr 45,-');
  await phone.pressButton('Save');
  await phone.pressButton('Start date');
  await phone.fillField('YYYY-MM-DD', '2026-05-12');
  await phone.pressButton('OK');
  await phone.pressButton('Save');
}

async function deleteVehicle(phone: Phone) {
  await phone.openTab('Settings');
  await phone.pressButton(/^Vehicles/);
  await phone.pressButton(/^AB12345/);
  await phone.pressButton('Delete');
  await expect(phone.getText('Delete AB12345?')).toBeVisible();
  await phone.pressButton('Delete');
  await expect(phone.getText('No vehicles')).toBeVisible();
}

async function listConsoleProblems({ page }: Phone) {
  const messages = (await page.consoleMessages()).filter((message) => ['warning', 'error'].includes(message.type()));
  // A browser has no native animation driver, which react-native-web warns about.
  const texts = messages.map((message) => message.text()).filter((text) => !text.includes('useNativeDriver'));
  return [...texts, ...(await page.pageErrors())];
}

test('a month with mistakes, offline drives and two phones is claimed in full', async ({
  phone,
  secondPhone,
  server,
}) => {
  test.slow();
  const account = await server.createAccount({ password: PASSWORD });
  await account.seedRecords({
    upserts: [
      { kind: 'profile', record: buildProfile({ id: account.userId }) },
      { kind: 'vehicle', record: buildVehicle() },
      { kind: 'recipient', record: buildRecipient({ email: RECIPIENT_EMAIL }) },
    ],
  });
  for (const device of [phone, secondPhone]) await device.signIn({ email: account.email, password: PASSWORD });

  await addTypedFavourite(phone);
  await driveThroughToll(phone);
  await recordDraftsOffline(phone);
  await reviewDrafts(phone);
  await secondPhone.page.getByLabel('Airplane mode').check();
  await addManualTripWithMistakes(secondPhone);
  await deleteVehicle(phone);
  await expect.poll(() => account.listRecords('vehicle')).toMatchObject([{ isArchived: true }]);
  await secondPhone.page.getByLabel('Airplane mode').uncheck();
  await secondPhone.openTab('Reports');
  // 44.80 + 38.00 toll + 23.74 + 55.10 + 45.00 parking
  await expect(secondPhone.page.getByTestId('report-total')).toHaveText('NOK 206.64');
  await secondPhone.pressButton('Generate report');
  await secondPhone.signAndMailReport();

  const { pdfText, csvText } = await readReportMail(server, RECIPIENT_EMAIL);
  expect(pdfText).toContain('206,64');
  expect(pdfText).toContain('AB12345');
  expect(pdfText).not.toContain('Sandakerveien');
  expect(csvText.split('\r\n').find((row) => row.includes('Parkering'))).toContain('12.05.2026');
  expect(await listConsoleProblems(phone)).toEqual([]);
  expect(await listConsoleProblems(secondPhone)).toEqual([]);
});
