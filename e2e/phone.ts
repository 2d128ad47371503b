import { expect, type Page } from '@playwright/test';
import type { DEMO_DRIVES } from '../dev/demo/drives';

export type Phone = ReturnType<typeof createPhone>;

/** The driver's actions in the app's preview. Screens below the top one stay in the page, hence `visible`. */
export function createPhone(page: Page) {
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  const pressButton = (name: string | RegExp) => getButton(name).click();
  const fillField = (label: string, text: string) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  async function signIn({ email, password }: { email: string; password: string }) {
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Sign in');
  }

  /** Ends on Trip detail. */
  async function recordDrive(driveName: keyof typeof DEMO_DRIVES) {
    await pressButton('Start');
    await expect(getButton('Stop')).toBeEnabled();
    await pressButton(`Drive ${driveName}`);
    await expect(getButton(`Drive ${driveName}`)).toBeEnabled();
    await pressButton('Stop');
  }

  /** Starts from the declaration. */
  async function signAndMailReport() {
    await pressButton('Sign and generate');
    await pressButton('Send');
    await pressButton(/^E-mail from Veilogg/);
  }

  return { page, getText, pressButton, fillField, openTab, signIn, recordDrive, signAndMailReport };
}
