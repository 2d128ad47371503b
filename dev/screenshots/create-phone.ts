import type { Locator, Page } from '@playwright/test';
import { RESOURCES } from '../../mobile/src/i18n/resources';
import { captureScreen } from './capture-screen';
import type { ScreenshotOptions, Variant } from './options';
import type { Phone } from './scene';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'checkbox', 'radio'] as const;

export function createPhone(page: Page, variant: Variant, options: ScreenshotOptions): Phone {
  function getControl(name: string | RegExp): Locator {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  // Screens in other tabs stay in the document, behind the focused one.
  function findFirstVisible(locator: Locator): Locator {
    return locator.and(page.locator(':visible:not([aria-hidden=true] *)')).first();
  }

  return {
    page,
    language: variant.language,
    texts: RESOURCES[variant.language],
    outputDirectory: options.outputDirectory,
    getControl,
    pressControl: (name) => getControl(name).click(),
    pressText: (text) => findFirstVisible(page.getByText(text, { exact: true })).click(),
    fillField: (label, text) => findFirstVisible(page.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => findFirstVisible(page.getByText(text, { exact: true })).waitFor(),
    captureScreen: (screenName) => captureScreen(page, screenName, variant, options),
  };
}
