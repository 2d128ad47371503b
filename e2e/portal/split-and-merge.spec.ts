import type { Page } from '@playwright/test';
import type { TestAccount } from '../../server/test/test-account';
import { chooseTripAction, expect, getButton, getDialog, getField, getFigure, getTripRows, test } from './fixtures';
import { buildMayTrip, openTrip, seedRecordedTrip } from './seeds';

async function mergeAllTrips(page: Page) {
  await getField(page, 'Select all trips').check();
  await getButton(page, 'Merge').click();
  await getButton(getDialog(page), 'Merge').click();
}

async function listTrackLengths(account: TestAccount) {
  const trips = await account.listRecords('trip');
  const responses = await Promise.all(trips.map(({ id }) => account.api.get(`/trips/${id}/track`).expect(200)));
  return responses.map(({ body }) => body.points.length);
}

test.beforeEach(async ({ page, account }) => {
  const trip = buildMayTrip(4);
  await seedRecordedTrip(account, trip);
  await openTrip(page, trip);
});

test('a trip is trimmed at the chosen point', async ({ page }) => {
  await chooseTripAction(page, 'Trim the end');
  await page.getByRole('slider', { name: 'Point on the route' }).press('End');

  await getButton(page, 'End the trip here').click();

  await expect(getFigure(page, 'Work driving')).toHaveText('9.9 km');
});

test.describe('a split trip', () => {
  test.beforeEach(async ({ page }) => {
    await chooseTripAction(page, 'Split the trip');
    await getButton(page, 'Split here').click();
    await expect(getTripRows(page)).toHaveCount(2);
  });

  test('conserves the distance', async ({ page }) => {
    await expect(getFigure(page, 'Work driving')).toHaveText('10.0 km');
  });

  test('has an address at the point of the split', async ({ page }) => {
    await expect(page.getByText('Unknown place')).toHaveCount(0);
  });

  test('gets its whole track back in a merge', async ({ page, account }) => {
    await mergeAllTrips(page);

    await expect(page.getByText('The trips are merged')).toBeVisible();
    expect(await listTrackLengths(account)).toEqual([201]);
  });

  test("gets its whole track back when the merge's upload is retried", async ({ page, account }) => {
    let isUploadBlocked = true;
    await page.route('/trips/*/track', (route) =>
      isUploadBlocked && route.request().method() === 'PUT' ? route.abort() : route.continue(),
    );
    await mergeAllTrips(page);
    await expect(page.getByRole('alert')).toBeVisible();
    isUploadBlocked = false;

    await getButton(page.getByRole('alert'), 'Retry').click();

    await expect(page.getByText('The trips are merged')).toBeVisible();
    expect(await listTrackLengths(account)).toEqual([201]);
  });
});
