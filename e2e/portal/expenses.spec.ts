import type { Page } from '@playwright/test';
import { buildExpense, buildSuggestion } from '@veilogg/domain/test/builders';
import { expect, getButton, getDialog, getField, getFigure, getPanel, test } from './fixtures';
import { buildMayTrip, createReceiptFile, openTrip, seedTrips } from './seeds';

const trip = buildMayTrip(4);

async function submitAmount(page: Page, amount: string) {
  await getField(page, 'Amount (NOK)').fill(amount);
  await getButton(getDialog(page), 'Save').click();
}

test.describe('a new expense', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedTrips(account, [trip]);
    await openTrip(page, trip);
  });

  test('accepts an amount in Norwegian notation', async ({ page }) => {
    await getButton(page, 'Add expense').click();

    await submitAmount(page, 'kr 1 234,50');

    await expect(getFigure(page, 'Expenses')).toHaveText('NOK 1,234.50');
  });

  test('names the cause of an ambiguous amount', async ({ page }) => {
    await getButton(page, 'Add expense').click();

    await submitAmount(page, '1.234');

    await expect(page.getByRole('alert')).toContainText('The separator could mean thousands or decimals.');
  });

  test('leaves the edits of the trip form unsaved and intact', async ({ page, account }) => {
    await getField(page, 'Purpose').fill('Befaring');
    await getButton(page, 'Add expense').click();

    await submitAmount(page, '45');

    await expect(getFigure(page, 'Expenses')).toHaveText('NOK 45.00');
    await expect(getField(page, 'Purpose')).toHaveValue('Befaring');
    expect(await account.listRecords('trip')).toMatchObject([{ purpose: 'Kundemøte' }]);
  });

  test('stores a dropped receipt of 3000 by 4000 pixels at 1350 by 1800', async ({ page }) => {
    const file = await createReceiptFile(page, { width: 3000, height: 4000 });
    await getButton(page, 'Drop a receipt to add an expense').drop({ files: file });
    await submitAmount(page, '89,50');
    await expect(page.getByRole('img', { name: 'Has a receipt' })).toBeVisible();

    await page.reload();
    await getButton(page, 'Edit Parking').click();

    await expect(page.getByAltText('Receipt')).toHaveJSProperty('naturalWidth', 1350);
    await expect(page.getByAltText('Receipt')).toHaveJSProperty('naturalHeight', 1800);
  });

  test('names no receipt until a failed upload is retried', async ({ page, account }) => {
    await page.route('/expenses/*/receipt?*', (route) => route.abort(), { times: 1 });
    await page.locator('input[type=file]').setInputFiles(await createReceiptFile(page));
    await submitAmount(page, '89,50');
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await account.listRecords('expense')).toMatchObject([{ receiptUri: null }]);

    await getButton(page, 'Retry').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    const [expense] = await account.listRecords('expense');
    await account.api.get(`/expenses/${expense.id}/receipt`).expect(200);
  });

  for (const mimeType of ['application/pdf', 'image/jpeg']) {
    test(`rejects an unreadable receipt of type ${mimeType}`, async ({ page }) => {
      await page.locator('input[type=file]').setInputFiles({ name: 'receipt', mimeType, buffer: Buffer.from('%PDF') });

      await expect(page.getByRole('alert')).toContainText('The file is not a picture that can be read.');
    });
  }
});

test('an expense is deleted after a confirmation', async ({ page, account }) => {
  await seedTrips(account, [trip], { expenses: [buildExpense({ tripId: trip.id })] });
  await openTrip(page, trip);

  await getButton(page, 'Delete Parking').click();
  await getButton(getDialog(page), 'Delete').click();

  await expect(getFigure(page, 'Expenses')).toHaveText('NOK 0.00');
});

test("an expense follows a change of its trip's date", async ({ page, account }) => {
  await seedTrips(account, [trip], { expenses: [buildExpense({ tripId: trip.id, date: '2026-05-04' })] });
  await openTrip(page, trip);
  await getField(page, 'Start date').fill('9.5.26');

  await getButton(page, 'Save').click();

  await expect.poll(() => account.listRecords('expense')).toMatchObject([{ date: '2026-05-09' }]);
});

test.describe('a toll suggestion', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedTrips(account, [trip], { suggestions: [buildSuggestion({ tripId: trip.id })] });
    await openTrip(page, trip);
  });

  test('becomes an expense with a blank amount when accepted', async ({ page, account }) => {
    await getButton(page, 'Accept Ring 1 Nord').click();

    await expect(getPanel(page).getByText('No amount')).toBeVisible();
    expect(await account.listRecords('expense')).toMatchObject([
      { kind: 'toll', amountNok: null, fromSuggestion: true },
    ]);
  });

  test('offers its list price in the expense editor', async ({ page }) => {
    await getButton(page, 'Accept Ring 1 Nord').click();
    await getButton(page, 'Edit Toll').click();

    await getButton(page, /^List price/).click();

    await expect(getField(page, 'Amount (NOK)')).toHaveValue('38.00');
  });

  test('can be dismissed', async ({ page, account }) => {
    await getButton(page, 'Dismiss Ring 1 Nord').click();

    await expect(page.getByRole('heading', { name: 'Suggestions' })).toBeHidden();
    expect(await account.listRecords('suggestion')).toMatchObject([{ status: 'dismissed' }]);
  });
});

test('"I did not take a ferry" restores the distance in the open form', async ({ page, account }) => {
  const ferryTrip = buildMayTrip(4, { gpsDistanceKm: 18, ferryKm: 8, distanceKm: 10 });
  await seedTrips(account, [ferryTrip], {
    suggestions: [buildSuggestion({ tripId: ferryTrip.id, kind: 'ferry', ferryKm: 8 })],
  });
  await openTrip(page, ferryTrip);

  await getButton(page, 'I did not take a ferry').click();

  await expect(getField(page, 'Distance (km)')).toHaveValue('18.0');
});
