import { buildPortal } from '../../portal/test/build-portal';
import { startTestServer } from '../../server/test/test-server';
import { expect, test as portalTest } from './fixtures';
import { buildMayTrip, openTrip, seedRecordedTrip } from './seeds';

const MAPBOX_URL = /^https:\/\/[^/]+\.mapbox\.com\//;
const STYLE_URL = 'https://api.mapbox.com/styles/v1/mapbox/light-v11?*';
const BLANK_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'land', type: 'background', paint: { 'background-color': 'white' } }],
};

const test = portalTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        PORTAL_DIRECTORY: await buildPortal('portal-with-map', { mapboxToken: 'pk.test' }),
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

// One worker runs these tests, because Vite allows one build of the portal at a time.
test.describe.configure({ mode: 'default' });

const trip = buildMayTrip(4);

test.beforeEach(async ({ context, account }) => {
  // No request leaves the browser.
  await context.route(MAPBOX_URL, (route) => route.abort());
  await seedRecordedTrip(account, trip);
});

test('with a token, Mapbox renders the route without an error under the Content-Security-Policy', async ({
  page,
  context,
}) => {
  await context.route(MAPBOX_URL, (route) => route.fulfill({ status: 204 }));
  await context.route(STYLE_URL, (route) => route.fulfill({ json: BLANK_STYLE }));

  await openTrip(page, trip);

  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  expect((await page.consoleMessages()).filter((message) => message.type() === 'error').map(String)).toEqual([]);
});

test('the route stays a drawing when Mapbox is unreachable', async ({ page }) => {
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().includes('/styles/'));

  await openTrip(page, trip);
  await failedRequest;

  await expect(page.getByRole('img', { name: 'The route of the trip' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map' })).toBeHidden();
});
