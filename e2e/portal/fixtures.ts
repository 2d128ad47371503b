import type { Page } from '@playwright/test';
import { createSignedInState } from '../../portal/test/signed-in-state';
import type { TestAccount } from '../../server/test/test-account';
import { test as baseTest, expect } from '../fixtures';

export const PASSWORD = 'correct horse';

interface PortalFixtures {
  /** An empty, verified account that the browser is signed in to. */
  account: TestAccount;
  /** Fails every test in which the page throws or violates the Content-Security-Policy. */
  pageErrors: string[];
}

export const test = baseTest.extend<PortalFixtures>({
  viewport: { width: 1440, height: 900 },

  account: async ({ context, server }, provide) => {
    const account = await server.createAccount({ password: PASSWORD });
    await context.setStorageState(createSignedInState(server.url, account.token));
    await provide(account);
  },

  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      await page.addInitScript(() => {
        document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
          throw new Error(`The Content-Security-Policy directive ${violatedDirective} blocked ${blockedURI}.`);
        });
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export function getButton(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Pick<Page, 'getByLabel'>, label: string | RegExp) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getPanel(page: Page) {
  return page.getByRole('complementary');
}

/** Returns the topmost dialog. */
export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export function getTripRows(page: Page) {
  return page.getByRole('table', { name: 'Trips', exact: true }).locator('tbody tr');
}

/** Returns the value beside `label` in a summary card. */
export function getFigure(page: Page, label: string) {
  return page.locator('dt', { hasText: label }).locator('+ dd');
}

export async function chooseTripAction(page: Page, name: string) {
  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Signs and generates the report that the page previews, and waits for the report's page. */
export async function generateReport(page: Page) {
  await getButton(page, /^Generate (report|correction)$/).click();
  await getButton(page, 'Sign and generate').click();
  await expect(getButton(page, 'Send by e-mail')).toBeEnabled();
}

export async function sendReport(page: Page) {
  await getButton(page, 'Send by e-mail').click();
  await expect(page.getByText(/^Sent on /)).toBeVisible();
}
