import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildRecipient } from '@veilogg/domain/test/builders';
import { extractPageTexts } from '../../server/test/report-account';
import { expect, generateReport, getButton, getDialog, getField, getFigure, sendReport, test } from './fixtures';
import { buildMayTrip, MAY_REPORTS_PATH, seedClaimant, seedSentClaim, seedTrips } from './seeds';

async function downloadFile(page: Page, format: 'PDF' | 'CSV') {
  const download = page.waitForEvent('download');
  await getButton(page, `Download ${format}`).click();
  return readFile(await (await download).path());
}

test.describe('a month with three work trips and a private one', () => {
  const trips = [buildMayTrip(4), buildMayTrip(5), buildMayTrip(6), buildMayTrip(7, { type: 'private' })];
  let recipientEmail: string;

  test.beforeEach(async ({ page, account }) => {
    recipientEmail = (await seedClaimant(account)).recipient.email;
    await seedTrips(account, trips);
    await page.goto(MAY_REPORTS_PATH);
    await expect(getFigure(page, 'To claim')).toHaveText('NOK 134.40');
  });

  test.afterEach(({ server }) => server.mailbox.setBehaviour('accept'));

  test('leaves an unticked trip out of the total', async ({ page }) => {
    await getField(page, 'Include the trip on 5 May 08:00').uncheck();

    await expect(getFigure(page, 'To claim')).toHaveText('NOK 89.60');
  });

  test('shows only the date and distance of an included private trip', async ({ page }) => {
    await getField(page, 'Include private trips').check();

    await expect(page.getByRole('table', { name: /^Private trips/ }).locator('td')).toHaveText(['7 May', '10.0']);
  });

  test('previews a date range', async ({ page }) => {
    await getButton(page, 'Date range').click();
    await getField(page, 'To').fill('2026-05-04');

    await getButton(page, 'Show these dates').click();

    await expect(getFigure(page, 'To claim for 01.05.2026–04.05.2026')).toHaveText('NOK 44.80');
  });

  test('opens the editor of an expense that blocks the report', async ({ page, account }) => {
    await seedTrips(account, [], {
      expenses: [buildExpense({ tripId: trips[0].id, kind: 'toll', amountNok: null, fromSuggestion: true })],
    });
    await page.reload();
    await expect(getButton(page, 'Generate report')).toBeDisabled();

    await page.getByRole('link', { name: 'Toll on 4 May has no amount' }).click();
    await getField(page, 'Amount (NOK)').fill('38');
    await getButton(getDialog(page), 'Save').click();

    await expect(getButton(page, 'Generate report')).toBeEnabled();
  });

  test('downloads a PDF and a CSV with the total of the preview', async ({ page }) => {
    await generateReport(page);

    expect((await extractPageTexts(await downloadFile(page, 'PDF'))).join()).toContain('134,40');
    expect((await downloadFile(page, 'CSV')).toString()).toContain('44,80');
  });

  test('mails the report and marks its trips as reported', async ({ page, server }) => {
    await generateReport(page);

    await sendReport(page);

    expect(server.mailbox.listMails(recipientEmail)).toMatchObject([
      { attachments: [{ contentType: 'application/pdf' }, { contentType: 'text/csv' }] },
    ]);
    await page.goto(MAY_REPORTS_PATH);
    await expect(page.getByText('All reported')).toBeVisible();
  });

  test('marks nothing as sent when the mail server refuses', async ({ page, server, account }) => {
    await generateReport(page);
    server.mailbox.setBehaviour('refuse');

    await getButton(page, 'Send by e-mail').click();

    await expect(page.getByRole('alert')).toContainText('Nothing was sent.');
    expect(await account.listRecords('report')).toMatchObject([{ status: 'generated' }]);
  });

  test('records a delivery by the driver without mailing', async ({ page, server }) => {
    await generateReport(page);

    await getButton(page, 'Mark as sent').click();
    await getButton(page, 'Yes, it is sent').click();

    await expect(page.getByText(/^Sent on /)).toBeVisible();
    expect(server.mailbox.listMails(recipientEmail)).toEqual([]);
  });

  test('replaces an unsent report when the period is generated again', async ({ page }) => {
    await generateReport(page);
    await page.goto(MAY_REPORTS_PATH);

    await generateReport(page);

    await expect(page.getByRole('region', { name: 'Past reports' }).getByRole('link')).toHaveCount(1);
  });

  test('refuses to mail a report whose trip has changed', async ({ page, account }) => {
    await generateReport(page);
    await seedTrips(account, [{ ...trips[0], purpose: 'Befaring', updatedAt: new Date().toISOString() }]);

    await page.reload();

    await expect(page.getByRole('link', { name: 'Generate again' })).toBeVisible();
    await expect(getButton(page, 'Send by e-mail')).toBeDisabled();
  });
});

test('a second recipient gets a marked copy', async ({ page, account, server }) => {
  const { claim } = await seedSentClaim(account, [buildMayTrip(4)]);
  const accountant = buildRecipient({
    name: 'Regnskap AS',
    kind: 'accountant',
    email: `books-${account.userId}@example.com`,
  });
  await account.seedRecords({ upserts: tagRecords('recipient', [accountant]) });
  await page.goto(`/portal/reports/${claim.id}`);

  await getButton(page, 'Send a copy').click();
  await page.getByRole('menuitem', { name: 'Regnskap AS' }).click();
  await sendReport(page);

  expect(server.mailbox.listMails(accountant.email)).toMatchObject([{ subject: expect.stringMatching(/kopi/i) }]);
});

test('a trip that grew by 2.0 km after sending gives a correction of NOK 8.96', async ({ page, account, server }) => {
  const trip = buildMayTrip(4);
  const { claim, recipient } = await seedSentClaim(account, [trip]);
  await seedTrips(account, [
    { ...trip, distanceKm: 12, distanceOverrideReason: 'Omkjøring', updatedAt: new Date().toISOString() },
  ]);
  await page.goto(`/portal/reports/${claim.id}`);

  await page.getByRole('link', { name: 'See the correction' }).click();
  await generateReport(page);
  await sendReport(page);

  await expect(getFigure(page, 'Difference to pay')).toHaveText('NOK 8.96');
  expect(server.mailbox.listMails(recipient.email)).toHaveLength(1);
});
