import { readFile } from 'node:fs/promises';
import { tagRecords } from '@veilogg/domain/records';
import { buildVehicle } from '@veilogg/domain/test/builders';
import { expect, getButton, getField, getFigure, PASSWORD, test } from './fixtures';
import { buildMayTrip, openTrip, seedTrips } from './seeds';

test('the profile is saved with normalised text', async ({ page, account }) => {
  await page.goto('/portal/settings');
  await getField(page, 'Full name').fill('  Test   Sjåfør ');

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Full name')).toHaveValue('Test Sjåfør');
  expect(await account.listRecords('profile')).toMatchObject([{ displayName: 'Test Sjåfør' }]);
});

test('the first vehicle becomes the default', async ({ page, account }) => {
  await page.goto('/portal/settings/vehicles');
  await getButton(page, 'Add vehicle').click();
  await getField(page, 'Registration number').fill('ab 12345');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('listitem')).toContainText('AB12345');
  expect(await account.listRecords('vehicle')).toMatchObject([{ isDefault: true }]);
});

test('a deleted vehicle leaves the list but stays on its trip', async ({ page, account }) => {
  const vehicle = buildVehicle();
  const trip = buildMayTrip(4, { vehicleId: vehicle.id });
  await account.seedRecords({ upserts: [...tagRecords('vehicle', [vehicle]), ...tagRecords('trip', [trip])] });
  await page.goto('/portal/settings/vehicles');

  for (const name of ['Delete AB12345', 'Delete']) await getButton(page, name).click();

  await expect(page.getByText('No vehicles')).toBeVisible();
  await openTrip(page, trip);
  await expect(getField(page, 'Vehicle')).toHaveValue('AB12345');
});

test("a recipient's e-mail domain keeps its Norwegian letters", async ({ page, account }) => {
  await page.goto('/portal/settings/recipients');
  await getButton(page, 'Add recipient').click();
  await getField(page, 'Name').fill('Blåbær AS');
  await getField(page, 'E-mail address').fill(' Lonn@Blåbær.example ');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await account.listRecords('recipient')).toMatchObject([{ email: 'lonn@blåbær.example' }]);
});

test('an agreed rate reprices the trips from its date', async ({ page, account }) => {
  await seedTrips(account, [buildMayTrip(4)]);
  await page.goto('/portal/settings/rates');
  await getButton(page, 'Add agreed rate').click();
  await getField(page, 'Per km (NOK)').fill('5,30');
  await getField(page, 'Valid from').fill('2026-01-01');

  await getButton(page, 'Save').click();

  await expect(getFigure(page, 'Your rate per km today')).toHaveText('NOK 5.30');
  expect(await account.listRecords('trip')).toMatchObject([{ amountNok: 53 }]);
});

test('the language and the appearance survive a reload', async ({ page, account: _account }) => {
  await page.goto('/portal/settings/display');
  await page.getByText('Dark', { exact: true }).click();
  await page.getByText('Norsk').click();

  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Innstillinger');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(8, 19, 32)');
});

test('a new password signs in', async ({ page, account, server }) => {
  await page.goto('/portal/settings/account');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill('battery staple');

  await getButton(page, 'Set password').click();

  await expect(page.getByText('The new password is set')).toBeVisible();
  await server.api.post('/auth/login').send({ email: account.email, password: 'battery staple' }).expect(200);
});

test('the export downloads a ZIP file', async ({ page, account: _account }) => {
  await page.goto('/portal/settings/account');
  const download = page.waitForEvent('download');

  await getButton(page, 'Export all data').click();

  expect((await readFile(await (await download).path())).subarray(0, 2).toString()).toBe('PK');
});

test('deleting the account takes two confirmations and signs out', async ({ page, account }) => {
  await seedTrips(account, [buildMayTrip(4)]);
  await page.goto('/portal/settings/account');

  for (const name of ['Delete account', 'Continue', 'Delete everything']) await getButton(page, name).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
  expect(await account.listRecords('trip')).toEqual([]);
});
