import type { Page } from '@playwright/test';
import { tagRecords } from '@veilogg/domain/records';
import { buildFavourite } from '@veilogg/domain/test/builders';
import { chooseTripAction, expect, getButton, getDialog, getField, getPanel, getTripRows, test } from './fixtures';
import {
  buildMayDraft,
  buildMayTrip,
  MAY_LOGBOOK_PATH,
  openTrip,
  seedRecordedTrip,
  seedSentClaim,
  seedTrips,
} from './seeds';

async function saveAndWait(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^The trip on .* is saved$/)).toBeVisible();
}

test.describe('a recorded draft of 10.0 km', () => {
  const trip = buildMayDraft(4);

  test.beforeEach(async ({ page, account }) => {
    await seedRecordedTrip(account, trip);
    await account.seedRecords({ upserts: tagRecords('favourite', [buildFavourite()]) });
    await page.goto(MAY_LOGBOOK_PATH);
    await getTripRows(page).getByRole('link').press('Enter');
    await expect(page.getByRole('img', { name: 'The route of the trip' })).toBeVisible();
  });

  test('is completed by a purpose, for NOK 44.80', async ({ page, account }) => {
    await getField(page, 'Purpose').fill('Befaring');

    await saveAndWait(page);

    expect(await account.listRecords('trip')).toMatchObject([
      { state: 'complete', purpose: 'Befaring', amountNok: 44.8 },
    ]);
  });

  test("takes a favourite's default purpose", async ({ page }) => {
    await page.getByRole('combobox', { name: 'Favourite' }).fill('bygg');

    await page.getByRole('option', { name: 'Eksempel Bygg AS' }).click();

    await expect(getField(page, 'Purpose')).toHaveValue('Byggemøte');
  });

  test('adds the passenger and trailer supplements to the amount', async ({ page, account }) => {
    await getButton(page, 'Add passenger').click();
    await page.keyboard.type('Passasjer En');
    await getField(page, 'With trailer (km)').fill('2,5');
    await expect(getField(page, 'Allowance')).toHaveText('NOK 57.30');

    await saveAndWait(page);

    expect(await account.listRecords('trip')).toMatchObject([{ passengerNames: ['Passasjer En'], amountNok: 57.3 }]);
  });

  test('blocks a distance override without a reason', async ({ page }) => {
    await getField(page, 'Distance (km)').fill('12');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Give a reason for changing the distance.');
    await expect(getField(page, 'Reason for the change')).toBeFocused();
  });

  test('moves the end date with the start date', async ({ page }) => {
    await getField(page, 'Start date').fill('9.5.26');

    await expect(getField(page, 'End date')).toHaveValue('09.05.2026');
  });

  test('can be followed to the month that it is moved to', async ({ page }) => {
    await getField(page, 'Start date').fill('2.6.26');
    await saveAndWait(page);

    await getButton(page, 'Show').click();

    await expect(page.getByRole('heading', { name: 'Trip on 2 June 08:00' })).toBeVisible();
  });

  test('rejects a date that does not exist', async ({ page }) => {
    await getField(page, 'Start date').fill('31.04.2026');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Choose a valid date.');
  });

  test('returns the focus to its row on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getTripRows(page).getByRole('link')).toBeFocused();
  });

  test('asks before Escape discards an edit', async ({ page }) => {
    await getField(page, 'Purpose').fill('Befaring');

    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Purpose')).toHaveValue('Befaring');
  });

  test('gets a return trip with the ends swapped', async ({ page }) => {
    await chooseTripAction(page, 'Add the return trip');
    await expect(page.getByRole('heading', { name: 'New manual trip' })).toBeVisible();

    await saveAndWait(page);

    await expect(getTripRows(page).first()).toContainText('Maridalsveien 600, OsloStorgata 1, Oslo');
  });

  test('is deleted after a confirmation', async ({ page }) => {
    await getButton(page, 'Delete').click();

    await getButton(getDialog(page), 'Delete').click();

    await expect(page.getByText('No trips this month')).toBeVisible();
    await expect(getPanel(page)).toBeHidden();
  });
});

test('a manual trip stores the coordinates of a chosen address only', async ({ page, account }) => {
  await page.goto(MAY_LOGBOOK_PATH);
  await getButton(page, 'Add manual trip').click();
  await getField(page, 'From').fill('storgata 1');
  await page.getByRole('option', { name: 'Storgata 1, Oslo' }).click();
  await getField(page, 'To').fill('Hytta');
  await getField(page, 'Distance (km)').fill('12,5 km');

  await saveAndWait(page);

  expect(await account.listRecords('trip')).toMatchObject([
    { startLat: 59.913, endAddress: 'Hytta', endLat: null, gpsDistanceKm: null, amountNok: 56 },
  ]);
});

test('a visit can be renamed', async ({ page, account }) => {
  const visit = {
    lat: 59.95,
    lng: 10.75,
    address: '',
    favouriteId: null,
    arrivedAt: '2026-05-04T06:05:00.000Z',
    durationMinutes: 8,
  };
  const trip = buildMayTrip(4, { visits: [visit] });
  await seedTrips(account, [trip]);
  await openTrip(page, trip);
  await getField(page, 'Visit at 08:05, 8 min').pressSequentially('Lager Nord');

  await saveAndWait(page);

  expect(await account.listRecords('trip')).toMatchObject([{ visits: [{ address: 'Lager Nord' }] }]);
});

test.describe('a reported trip', () => {
  const trip = buildMayTrip(4);

  test.beforeEach(async ({ page, account }) => {
    await seedSentClaim(account, [trip]);
    await openTrip(page, trip);
  });

  test('flags its report once the edit is confirmed', async ({ page, account }) => {
    await getField(page, 'Purpose').fill('Befaring');
    await getButton(page, 'Save').click();

    await getButton(page, 'Change anyway').click();

    await expect(getPanel(page)).toBeHidden();
    expect(await account.listRecords('report')).toMatchObject([{ isChangedAfterSending: true }]);
  });

  test('is unchanged when an edit in the table is cancelled', async ({ page, account }) => {
    await getButton(page, 'Work. Change to private').click();

    await getButton(getDialog(page), 'Cancel').click();

    await expect(getButton(page, 'Work. Change to private')).toBeVisible();
    expect(await account.listRecords('trip')).toMatchObject([{ state: 'reported', type: 'work' }]);
  });

  test('asks before an expense is added', async ({ page }) => {
    await getButton(page, 'Add expense').click();
    await getField(page, 'Amount (NOK)').fill('45');

    await page.keyboard.press('Enter');

    await expect(page.getByRole('dialog', { name: 'Change a reported trip?' })).toBeVisible();
  });
});
