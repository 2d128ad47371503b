import { buildExpense } from '@veilogg/domain/test/builders';
import { expect, getButton, getDialog, getField, getFigure, getTripRows, test } from './fixtures';
import { buildMayDraft, buildMayTrip, MAY_LOGBOOK_PATH, seedTrips } from './seeds';

test.describe('a month with a work trip, a private trip and two drafts', () => {
  test.beforeEach(async ({ page, account }) => {
    const workTrip = buildMayTrip(4, { purpose: 'Møte på Økern' });
    const trips = [workTrip, buildMayTrip(5, { type: 'private', purpose: '' }), buildMayDraft(6), buildMayDraft(7)];
    await seedTrips(account, trips, { expenses: [buildExpense({ tripId: workTrip.id, amountNok: 45 })] });
    await page.goto(MAY_LOGBOOK_PATH);
    await expect(getTripRows(page)).toHaveCount(4);
  });

  test('totals the work trips and their expenses', async ({ page }) => {
    await expect(getFigure(page, 'Total for May 2026')).toHaveText('NOK 179.40');
    await expect(getFigure(page, 'Work driving')).toHaveText('30.0 km');
  });

  test('keeps the filter across a reload', async ({ page }) => {
    await page.getByText('Incomplete (2)').click();
    await expect(page).toHaveURL(`${MAY_LOGBOOK_PATH}&filter=incomplete`);

    await page.reload();

    await expect(getTripRows(page)).toContainText(['7 May', '6 May']);
  });

  test('searches from the slash key, in any letter case', async ({ page }) => {
    await page.keyboard.type('/');
    await page.keyboard.type('ØKERN');

    await expect(getTripRows(page)).toHaveCount(1);
  });

  test('completes consecutive drafts with typing and Enter', async ({ page, account }) => {
    await getField(page, 'Purpose of the trip on 7 May 08:00').focus();

    await page.keyboard.type('Befaring\nMontering\n');

    await expect(page.getByText('Incomplete (0)')).toBeVisible();
    const purposes = (await account.listRecords('trip')).map(({ purpose }) => purpose);
    expect(purposes.sort()).toEqual(['', 'Befaring', 'Montering', 'Møte på Økern']);
  });

  test('switches the type of the next row with Down and Space', async ({ page }) => {
    await getButton(page, 'Work. Change to private').first().focus();

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Space');

    await expect(getFigure(page, 'Private driving')).toHaveText('20.0 km');
    await expect(getButton(getTripRows(page).nth(1), 'Private. Change to work')).toBeFocused();
  });

  test('stores a purpose and a type that are changed in quick succession', async ({ page, account }) => {
    await getField(page, 'Purpose of the trip on 7 May 08:00').fill('Tannlege');

    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Space');

    await expect(getFigure(page, 'Private driving')).toHaveText('20.0 km');
    expect(await account.listRecords('trip')).toContainEqual(
      expect.objectContaining({ type: 'private', purpose: 'Tannlege' }),
    );
  });

  test('restores the stored purpose on Escape', async ({ page }) => {
    const purposeField = getField(page, 'Purpose of the trip on 4 May 08:00');
    await purposeField.fill('Feil');

    await page.keyboard.press('Escape');

    await expect(purposeField).toHaveValue('Møte på Økern');
  });

  test('keeps a purpose of 201 characters in its cell and names the limit', async ({ page }) => {
    const purposeField = getField(page, 'Purpose of the trip on 7 May 08:00');
    await purposeField.fill('a'.repeat(201));

    await page.keyboard.press('Enter');

    await expect(page.getByRole('alert')).toHaveText('Use at most 200 characters.');
    await expect(purposeField).toHaveValue('a'.repeat(201));
  });

  test('gives the selected trips one purpose by keyboard', async ({ page }) => {
    await getField(page, 'Select the trip on 7 May 08:00').focus();
    for (const key of ['Space', 'ArrowDown', 'Space', 'Enter']) await page.keyboard.press(key);
    await expect(getField(getDialog(page), 'Purpose')).toBeFocused();

    await page.keyboard.type('Befaring\n');

    await expect(page.getByText('Incomplete (0)')).toBeVisible();
    await expect(getField(page, 'Purpose of the trip on 6 May 08:00')).toHaveValue('Befaring');
  });

  test('marks a Shift-selected range as private', async ({ page }) => {
    await getField(page, 'Select the trip on 7 May 08:00').click();
    await getField(page, 'Select the trip on 4 May 08:00').click({ modifiers: ['Shift'] });

    await getButton(page, 'Private').click();

    await expect(getFigure(page, 'Private driving')).toHaveText('40.0 km');
  });

  test('deletes only the selected trips that the filter shows', async ({ page, account }) => {
    await getField(page, 'Select all trips').check();
    await page.getByText('Incomplete (2)').click();
    await expect(page.getByText('2 selected')).toBeVisible();

    await getButton(page, 'Delete').click();
    await getButton(getDialog(page), 'Delete').click();

    await expect(page.getByText('2 trips are deleted')).toBeVisible();
    expect(await account.listRecords('trip')).toHaveLength(2);
  });
});

test('a failed load offers Retry', async ({ page, account }) => {
  await seedTrips(account, [buildMayTrip(4)]);
  await page.route('/logbook?*', (route) => route.abort());
  await page.goto(MAY_LOGBOOK_PATH);
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(getTripRows(page)).toHaveCount(1);
});

test("the table stays on screen when the panel's code cannot be downloaded", async ({ page, context, account }) => {
  await seedTrips(account, [buildMayTrip(4)]);
  await page.goto(MAY_LOGBOOK_PATH);
  await expect(getTripRows(page)).toHaveCount(1);
  await context.setOffline(true);

  await getTripRows(page).getByRole('link').click();

  await expect(page.getByRole('complementary', { name: 'This could not be loaded' })).toBeVisible();
  await expect(getTripRows(page)).toHaveCount(1);
});

test('markup in an address is shown as text', async ({ page, account }) => {
  await seedTrips(account, [buildMayTrip(4, { endAddress: '<b>Lager</b> & {{count}}' })]);

  await page.goto(MAY_LOGBOOK_PATH);

  await expect(getTripRows(page)).toContainText('<b>Lager</b> & {{count}}');
});

test.describe('a browser in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('shows Oslo dates and times', async ({ page, account }) => {
    await seedTrips(account, [buildMayTrip(1)]);

    await page.goto(MAY_LOGBOOK_PATH);

    await expect(getTripRows(page).locator('time')).toHaveText('1 May Fri 08:00');
  });
});
