import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildDemoAccount } from '../../dev/demo/account';
import type { TestAccount } from '../../server/test/test-account';
import { expect, generateReport, getButton, getDialog, getField, getPanel, getTripRows, sendReport } from './fixtures';

/** Called with each page, panel and dialog on screen. */
type Inspect = (viewName: string) => Promise<void>;

async function visitPage(page: Page, path: string) {
  await page.goto(`/portal/${path}`);
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function inspectPages(page: Page, paths: string[], inspect: Inspect) {
  for (const path of paths) {
    await visitPage(page, path);
    await inspect(path);
  }
}

async function inspectDialog(page: Page, viewName: string, inspect: Inspect) {
  await expect(getDialog(page)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(viewName);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function seedDemoAccount(account: TestAccount) {
  return account.seedRecords(
    buildDemoAccount({ userId: account.userId, now: '2026-06-10T10:00:00.000Z', createId: randomUUID }),
  );
}

export async function inspectPublicPages(page: Page, inspect: Inspect) {
  await inspectPages(page, ['help', 'privacy', 'unknown-page', 'sign-in', 'register'], inspect);
  await getButton(page, 'Create account').click();
  await inspect('register with errors');
  await inspectPages(page, ['sign-in/code'], inspect);
  await getField(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await inspect('code entry');
}

export async function inspectLogbook(page: Page, inspect: Inspect) {
  await inspectPages(page, ['logbook?month=2026-01', 'logbook?month=2026-06'], inspect);
  await getButton(page, 'June 2026').click();
  await inspectDialog(page, 'month picker', inspect);
  await getTripRows(page).nth(0).getByRole('checkbox').check();
  await getTripRows(page).nth(1).getByRole('checkbox').check();
  await inspect('selection');
  await getButton(page, 'Change…').click();
  await inspectDialog(page, 'bulk edit', inspect);
  await getButton(page, 'Clear selection').click();

  await page
    .getByRole('link', { name: /Trondheimsveien/ })
    .first()
    .click();
  await expect(getPanel(page).getByRole('img', { name: 'The route of the trip' })).toBeVisible();
  await inspect('trip panel');
  await getButton(page, 'Add expense').click();
  await inspectDialog(page, 'expense editor', inspect);
  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Split the trip' }).click();
  await inspectDialog(page, 'split', inspect);
  await getButton(page, 'Add passenger').click();
  await getField(page, 'Distance (km)').fill('12');
  await getButton(page, 'Save').click();
  await inspect('trip panel with an error');
}

export async function inspectReports(page: Page, inspect: Inspect) {
  await inspectPages(page, ['review?month=2026-05', 'review?month=2026-06'], inspect);
  await getButton(page, /^\d+ trips$/)
    .last()
    .click();
  await inspect('review with trips');
  await inspectPages(page, ['reports?month=2026-01', 'reports?month=2026-06', 'reports?month=2026-05'], inspect);
  await getButton(page, 'Date range').click();
  await inspectDialog(page, 'date range', inspect);
  await getButton(page, 'Generate report').click();
  await inspectDialog(page, 'declaration', inspect);
  await generateReport(page);
  await inspect('unsent report');
  await sendReport(page);
  await inspect('sent report');

  const reportUrl = page.url();
  await visitPage(page, 'logbook?month=2026-05&filter=work');
  await getButton(page, 'Work. Change to private').first().click();
  await expect(getDialog(page)).toBeVisible();
  await inspect('reported trip confirmation');
  await getButton(page, 'Change anyway').click();
  await expect(getButton(page, 'Private. Change to work')).toHaveCount(0);
  await page.goto(reportUrl);
  await expect(page.getByRole('link', { name: /Changed after sending/ })).toBeVisible();
  await inspect('changed report');
  await page.getByRole('link', { name: 'See the correction' }).click();
  await expect(getButton(page, 'Generate correction')).toBeEnabled();
  await inspect('correction');
}

export async function inspectSettings(page: Page, inspect: Inspect) {
  await inspectPages(page, ['help', 'settings/profile', 'settings/display'], inspect);
  const dialogButtons = {
    favourites: /^Edit /,
    'settings/vehicles': 'Add vehicle',
    'settings/recipients': 'Add recipient',
    'settings/rates': 'Add agreed rate',
    'settings/account': 'Delete account',
  };
  for (const [path, buttonName] of Object.entries(dialogButtons)) {
    await inspectPages(page, [path], inspect);
    await getButton(page, buttonName).last().click();
    await inspectDialog(page, `${path} dialog`, inspect);
  }
}
