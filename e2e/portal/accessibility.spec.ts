import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { seedDemoAccount, inspectLogbook, inspectPublicPages, inspectReports, inspectSettings } from './inspect-pages';

async function expectNoViolations(page: Page, viewName: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, impact, nodes }) => nodes.map(({ html }) => `${impact} ${id}: ${html}`));
  expect.soft(findings, viewName).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    test('finds no violation on the public pages', async ({ page }) => {
      await inspectPublicPages(page, (viewName) => expectNoViolations(page, viewName));
    });

    for (const [area, inspectArea] of Object.entries({
      logbook: inspectLogbook,
      reports: inspectReports,
      settings: inspectSettings,
    })) {
      test(`finds no violation in the ${area} pages`, async ({ page, account }) => {
        await seedDemoAccount(account);
        await inspectArea(page, (viewName) => expectNoViolations(page, viewName));
      });
    }
  });
}
