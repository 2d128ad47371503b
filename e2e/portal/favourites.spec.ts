import { tagRecords } from '@veilogg/domain/records';
import { buildFavourite, buildTrip } from '@veilogg/domain/test/builders';
import { expect, getButton, getDialog, getField, test } from './fixtures';
import { seedTrips } from './seeds';

test('a new favourite gets the coordinates of the address that is chosen by keyboard', async ({ page, account }) => {
  await page.goto('/portal/favourites');
  await getButton(page, 'Add favourite').click();
  await getField(page, 'Name').fill('Kontoret');
  await getField(page, 'Address').fill('storgata 1');
  await expect(page.getByRole('option', { name: 'Storgata 1, Oslo' })).toBeVisible();

  for (const key of ['ArrowDown', 'Enter', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await account.listRecords('favourite')).toMatchObject([
    { name: 'Kontoret', address: 'Storgata 1, Oslo', lat: 59.913 },
  ]);
});

test.describe('a stored favourite', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seedRecords({ upserts: tagRecords('favourite', [buildFavourite()]) });
    await seedTrips(account, [buildTrip({ startedAt: new Date(Date.now() - 86_400_000).toISOString() })]);
    await page.goto('/portal/favourites');
  });

  test('lists its visits in the editor', async ({ page }) => {
    await getButton(page, 'Edit Eksempel Bygg AS').click();

    await expect(page.getByRole('region', { name: '1 visit in the past year' })).toContainText('Kundemøte');
  });

  test('keeps an edit when the discard question is closed with Escape', async ({ page }) => {
    await getButton(page, 'Edit Eksempel Bygg AS').click();
    await getField(page, 'Name').fill('Nytt navn');
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Keep editing')).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Keep editing')).toBeHidden();
    await expect(getField(page, 'Name')).toHaveValue('Nytt navn');
  });

  test('is deleted after a confirmation', async ({ page }) => {
    await getButton(page, 'Delete Eksempel Bygg AS').click();

    await getButton(getDialog(page), 'Delete').click();

    await expect(page.getByText('No favourites yet')).toBeVisible();
  });
});
