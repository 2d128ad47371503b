import type { Locator, Page } from '@playwright/test';
import type { Language } from '@veilogg/domain/records';
import type { RESOURCES } from '../../mobile/src/i18n/resources';
import type { PreviewOptions } from '../preview/preview-options';

/** The preview in a browser page. A string name must match exactly. */
export interface Phone {
  page: Page;
  language: Language;
  /** The app's texts in `language`, by namespace. */
  texts: typeof RESOURCES.en;
  outputDirectory: string;
  /** Returns the topmost button, tab, switch, checkbox or radio button with this accessible name. */
  getControl: (name: string | RegExp) => Locator;
  pressControl: (name: string | RegExp) => Promise<void>;
  /** Presses the first visible text, such as the title of a row. */
  pressText: (text: string | RegExp) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Saves one picture per colour scheme. */
  captureScreen: (screenName: string) => Promise<void>;
}

/** A visit to one or more screens, on a fresh phone. Each file in scenes/ exports an array named `SCENES`. */
export interface Scene {
  name: string;
  /** Defaults to `demo`. */
  account?: PreviewOptions['account'];
  run: (phone: Phone) => Promise<void>;
}
