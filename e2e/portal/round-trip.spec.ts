import { tagRecords } from '@veilogg/domain/records';
import { buildVehicle } from '@veilogg/domain/test/builders';
import { extractPageTexts } from '../../server/test/report-account';
import {
  expect,
  generateReport,
  getButton,
  getDialog,
  getField,
  getTripRows,
  PASSWORD,
  sendReport,
  test,
} from './fixtures';
import { createReceiptFile, MAY_LOGBOOK_PATH, seedClaimant } from './seeds';

test('a trip from the phone is sent from the portal with a receipt, and shows as reported on the phone', async ({
  page,
  phone,
  account,
  server,
}) => {
  const { recipient } = await seedClaimant(account);
  await account.seedRecords({ upserts: tagRecords('vehicle', [buildVehicle()]) });

  await test.step('record on the phone', async () => {
    await phone.signIn({ email: account.email, password: PASSWORD });
    await phone.recordDrive('buildingSite');
    await phone.fillField('Purpose', 'Byggemøte');
    await phone.pressButton('Save');
    await expect
      .poll(() => account.listRecords('trip'))
      .toMatchObject([{ state: 'complete', endAddress: 'Trondheimsveien 450, Oslo' }]);
  });

  await test.step('add parking with a receipt in the portal', async () => {
    await page.goto(MAY_LOGBOOK_PATH);
    await getTripRows(page).getByRole('link', { name: 'Trondheimsveien 450' }).click();
    await expect(page.getByRole('img', { name: 'The route of the trip' })).toBeVisible();
    await page.locator('input[type=file]').setInputFiles(await createReceiptFile(page));
    await getField(page, 'Amount (NOK)').fill('89,50');
    await getButton(getDialog(page), 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('send from the portal', async () => {
    await page.getByRole('link', { name: 'Reports' }).click();
    await generateReport(page);
    await sendReport(page);
    const [mail] = server.mailbox.listMails(recipient.email);
    const pdfText = (await extractPageTexts(mail.attachments[0].content)).join();
    expect(pdfText).toContain('134,30');
    expect(pdfText).toContain('Vedlagt');
  });

  await test.step('sync the phone', async () => {
    await phone.page.getByLabel('Airplane mode').check();
    await phone.page.getByLabel('Airplane mode').uncheck();
    await phone.openTab('Logbook');
    await expect(phone.getText('Reported')).toBeVisible();
  });
});
