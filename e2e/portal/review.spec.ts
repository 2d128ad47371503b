import { buildSuggestion } from '@veilogg/domain/test/builders';
import { expect, getButton, getField, getFigure, test } from './fixtures';
import { buildMayDraft, buildMayTrip, seedTrips } from './seeds';

test.beforeEach(async ({ page, account }) => {
  const tollDraft = buildMayDraft(5);
  const newRouteDraft = buildMayDraft(7, { endAddress: 'Nyveien 2, Oslo', endLat: 59.9, endLng: 10.9 });
  const trips = [buildMayTrip(4, { purpose: 'Byggemøte' }), tollDraft, buildMayDraft(6), newRouteDraft];
  await seedTrips(account, trips, { suggestions: [buildSuggestion({ tripId: tollDraft.id, estimatedNok: 38 })] });
  await page.goto('/portal/review?month=2026-05');
});

test('a known route shows its proposal, the reason and the amount with tolls', async ({ page }) => {
  const proposals = page.getByRole('region', { name: 'Proposed' });

  await expect(getField(proposals, 'Purpose')).toHaveValue('Byggemøte');
  await expect(proposals).toContainText('As on 4 May');
  await expect(getFigure(page, 'Ready to confirm')).toHaveText('NOK 127.60');
});

test('confirming the ready trips leaves the new route a draft', async ({ page, account }) => {
  await getButton(page, 'Confirm 2 trips').click();

  await expect(page.getByText('2 trips confirmed')).toBeVisible();
  const drafts = (await account.listRecords('trip')).filter(({ state }) => state === 'draft');
  expect(drafts).toMatchObject([{ endAddress: 'Nyveien 2, Oslo' }]);
  expect(await account.listRecords('expense')).toMatchObject([{ kind: 'toll', amountNok: 38 }]);
});

test('a typed purpose lets Confirm all finish the month', async ({ page }) => {
  await getField(page.getByRole('region', { name: 'Needs your answer' }), 'Purpose').fill('Befaring');

  await getButton(page, 'Confirm all').click();

  await expect(page.getByText('Nothing left to review')).toBeVisible();
});

test('Undo restores the drafts and removes the added tolls', async ({ page, account }) => {
  await getButton(page, 'Confirm 2 trips').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Confirm 2 trips')).toBeEnabled();
  expect(await account.listRecords('expense')).toEqual([]);
});
