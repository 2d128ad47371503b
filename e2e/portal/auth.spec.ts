import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, getButton, getField, getTripRows, PASSWORD, test } from './fixtures';
import { buildMayTrip, MAY_LOGBOOK_PATH, seedTrips } from './seeds';

async function submitCredentials(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

async function submitCode(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Continue').click();
}

function getTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

test('registration asks for the mailed code before it opens the logbook', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/portal/register');
  await submitCredentials(page, ` ${email.toUpperCase()} `);
  await expect(getTitle(page)).toHaveText('Check your e-mail');

  await submitCode(page, server.mailbox.getCode(email));

  await expect(page.getByText('No trips this month')).toBeVisible();
  await server.api.post('/auth/login').send({ email, password: PASSWORD }).expect(200);
});

test('signing in to an unverified account mails a new code', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await server.api.post('/auth/register').send({ email, password: PASSWORD }).expect(200);
  await page.goto('/');

  await submitCredentials(page, email);

  await expect(getTitle(page)).toHaveText('Check your e-mail');
  expect(server.mailbox.listMails(email)).toHaveLength(2);
});

test('a code that is pasted with spaces signs in', async ({ page, server }) => {
  const { email } = await server.createAccount();
  await page.goto('/portal/sign-in/code');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTitle(page)).toHaveText('Check your e-mail');

  await submitCode(page, server.mailbox.getCode(email).replace(/\d{3}/g, ' $& '));

  await expect(getTitle(page)).toHaveText('Logbook');
});

test('a wrong password shows the cause and keeps the e-mail address', async ({ page, server }) => {
  const { email } = await server.createAccount({ password: PASSWORD });
  await page.goto('/');

  await submitCredentials(page, email, 'wrong password');

  await expect(page.getByRole('alert')).toHaveText('The e-mail address or the password is wrong.');
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('a 401 returns to Sign in, and then to the same page', async ({ page, account }) => {
  await page.goto('/portal/logbook?month=2026-06&filter=work');
  await expect(page.getByText('No trips this month')).toBeVisible();
  await account.api.post('/auth/logout').expect(204);

  await getButton(page, 'Previous month').click();
  await expect(getTitle(page)).toHaveText('Sign in');
  await submitCredentials(page, account.email);

  await expect(page).toHaveURL('/portal/logbook?month=2026-05&filter=work');
});

test('signing out revokes the token', async ({ page, account }) => {
  await page.goto('/');

  await getButton(page, 'Sign out').click();

  await expect(getTitle(page)).toHaveText('Sign in');
  await account.api.get('/account').expect(401);
});

test('signing out also signs out the other tabs', async ({ page, context, account: _account }) => {
  const otherTab = await context.newPage();
  await Promise.all([page.goto('/'), otherTab.goto('/')]);
  await expect(getTitle(otherTab)).toHaveText('Logbook');

  await getButton(page, 'Sign out').click();

  await expect(getTitle(otherTab)).toHaveText('Sign in');
});

test('the next account sees no cached trip of the previous one', async ({ page, account, server }) => {
  const nextAccount = await server.createAccount({ password: PASSWORD });
  await seedTrips(account, [buildMayTrip(4)]);
  await page.goto(MAY_LOGBOOK_PATH);
  await expect(getTripRows(page)).toHaveCount(1);

  await getButton(page, 'Sign out').click();
  await submitCredentials(page, nextAccount.email);

  await expect(page.getByText('No trips this month')).toBeVisible();
});

test('a token that is older than a day is renewed', async ({ page, account: _account }) => {
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  const renewal = page.waitForResponse('**/auth/refresh');

  await page.goto('/');

  expect((await renewal).status()).toBe(200);
});

test('Help and Privacy open without signing in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Help' }).click();
  await expect(getTitle(page)).toHaveText('Help');

  await page.getByRole('link', { name: 'Privacy' }).click();

  await expect(page.getByRole('article').getByRole('heading', { level: 2 })).toHaveText('Privacy');
});

test.describe('a browser in Nynorsk', () => {
  test.use({ locale: 'nn-NO' });

  test('gets the portal in Bokmål', async ({ page }) => {
    await page.goto('/');

    await expect(getTitle(page)).toHaveText('Logg inn');
    await expect(page.locator('html')).toHaveAttribute('lang', 'nb');
  });
});
