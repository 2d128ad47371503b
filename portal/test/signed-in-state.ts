import type { BrowserContext } from '@playwright/test';

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Returns the Playwright storage state of a browser that is signed in to the portal at `origin`. */
export function createSignedInState(origin: string, token: string): StorageState {
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'veilogg.token', value: token }] }] };
}
