import type { Page } from '@playwright/test';
import { tagRecords } from '@veilogg/domain/records';
import { expect, getButton, getField, getPanel, getTripRows, test } from './fixtures';
import { buildMayTrip, MAY_LOGBOOK_PATH, openTrip, seedTrips } from './seeds';

const trip = buildMayTrip(4);

test.beforeEach(({ account }) => seedTrips(account, [trip]));

function failNextPush(page: Page) {
  return page.route('/sync/push', (route) => route.abort(), { times: 1 });
}

async function savePurposeInPanel(page: Page, purpose: string) {
  await getField(getPanel(page), 'Purpose').fill(purpose);
  await getButton(page, 'Save').click();
}

test('a failed save in the panel keeps the text, and Retry stores it', async ({ page, account }) => {
  await openTrip(page, trip);
  await failNextPush(page);
  await savePurposeInPanel(page, 'Befaring');
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');

  await getButton(page, 'Retry').click();

  await expect(getPanel(page)).toBeHidden();
  expect(await account.listRecords('trip')).toMatchObject([{ purpose: 'Befaring' }]);
});

test('a failed save in the table keeps the text, and Retry stores it', async ({ page, account }) => {
  await page.goto(MAY_LOGBOOK_PATH);
  await failNextPush(page);
  await getField(page, /^Purpose of/).fill('Befaring');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');
  await expect(getField(page, /^Purpose of/)).toHaveValue('Befaring');

  await getButton(getTripRows(page), 'Retry').click();

  await expect.poll(() => account.listRecords('trip')).toMatchObject([{ purpose: 'Befaring' }]);
});

test('a retry after a lost response stores one expense', async ({ page, account }) => {
  await openTrip(page, trip);
  await page.route('/sync/push', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount (NOK)').fill('45');
  await page.keyboard.press('Enter');

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await account.listRecords('expense')).toHaveLength(1);
});

test('a save that loses to a newer edit says so', async ({ page, account }) => {
  await openTrip(page, trip);
  await page.route('/sync/push', async (route) => {
    const newerTrip = { ...trip, purpose: 'Fra telefonen', updatedAt: new Date(Date.now() + 1000).toISOString() };
    await account.seedRecords({ upserts: tagRecords('trip', [newerTrip]) });
    await route.continue();
  });

  await savePurposeInPanel(page, 'Befaring');

  await expect(page.getByRole('alert')).toContainText('Not saved: a newer edit was made on another device.');
  await expect(getField(getPanel(page), 'Purpose')).toHaveValue('Befaring');
  await expect(getField(page, /^Purpose of/)).toHaveValue('Fra telefonen');
});

test('a save keeps a field that another device changed while the panel was open', async ({ page, account }) => {
  await openTrip(page, trip);
  await expect(getPanel(page)).toBeVisible();
  await account.seedRecords({
    upserts: tagRecords('trip', [{ ...trip, routeNote: 'Omkjøring', updatedAt: new Date().toISOString() }]),
  });

  await savePurposeInPanel(page, 'Befaring');

  await expect(getPanel(page)).toBeHidden();
  expect(await account.listRecords('trip')).toMatchObject([{ purpose: 'Befaring', routeNote: 'Omkjøring' }]);
});

test('an edit in the table keeps a field that another device changed', async ({ page, account }) => {
  await page.goto(MAY_LOGBOOK_PATH);
  await getField(page, /^Purpose of/).fill('Befaring');
  await account.seedRecords({
    upserts: tagRecords('trip', [{ ...trip, routeNote: 'Omkjøring', updatedAt: new Date().toISOString() }]),
  });

  await page.keyboard.press('Enter');

  await expect.poll(() => account.listRecords('trip')).toMatchObject([{ purpose: 'Befaring', routeNote: 'Omkjøring' }]);
});

test('a save of a trip that another device deleted says so', async ({ page, account }) => {
  await openTrip(page, trip);
  await expect(getPanel(page)).toBeVisible();
  await account.seedRecords({ deletions: [{ kind: 'trip', id: trip.id }] });

  await savePurposeInPanel(page, 'Befaring');

  await expect(page.getByRole('alert')).toContainText('Not saved: this was deleted on another device.');
});

test("an edit is stamped with the server's time when the computer's clock is a year behind", async ({
  page,
  account,
}) => {
  const startedAtMs = Date.now();
  await page.clock.setSystemTime(startedAtMs - 365 * 86_400_000);
  await openTrip(page, trip);

  await savePurposeInPanel(page, 'Befaring');

  await expect(getPanel(page)).toBeHidden();
  const [storedTrip] = await account.listRecords('trip');
  expect(Date.parse(storedTrip.updatedAt)).toBeGreaterThan(startedAtMs);
});
