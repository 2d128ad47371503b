import { test as baseTest } from '@playwright/test';
import { loadDemoGeodata } from '../dev/demo/load-geodata';
import { buildPreviewUrl } from '../dev/preview/preview-options';
import { startTestServer, type TestServer } from '../server/test/test-server';
import { createPhone, type Phone } from './phone';

/** The phone's clock starts here, so that a test's trips fall in one month whenever it runs. */
const PHONE_START_TIME = '2026-05-20T08:00:00.000Z';

async function providePhone({ browser, server }, provide) {
  const page = await browser.newPage({ viewport: { width: 1000, height: 950 } });
  // Keeps a development server from reloading the app when a file changes during the test.
  await page.routeWebSocket('**', () => undefined);
  await page.goto(
    buildPreviewUrl(process.env.PREVIEW_ORIGIN, { api: server.url, language: 'en', now: PHONE_START_TIME }),
  );
  await provide(createPhone(page));
  await page.close();
}

export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ CORS_ORIGINS: process.env.PREVIEW_ORIGIN });
      await loadDemoGeodata(server.context);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  phone: providePhone,
  secondPhone: providePhone,
});

export { expect } from '@playwright/test';
