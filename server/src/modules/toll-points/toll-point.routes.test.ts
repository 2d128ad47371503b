import { buildStation } from '@veilogg/domain/test/route-builder';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { replaceTollPoints } from './toll-point.queries';

const server = await useTestServer();
const { api } = await server.createAccount();
const STATION = buildStation({ northM: 0 }, { priceNok: 30.4, rushHours: [{ from: '06:30', to: '08:59' }] });

beforeEach(() => replaceTollPoints(server.context.database, [STATION]));

async function fetchETag() {
  return (await api.get('/tollpoints')).get('ETag') ?? '';
}

it('lists the stored points', async () => {
  expect((await api.get('/tollpoints')).body).toMatchObject([STATION]);
});

it('answers 304 to the current ETag', async () => {
  expect((await api.get('/tollpoints').set('If-None-Match', await fetchETag())).status).toBe(304);
});

it('sends the new points after an import', async () => {
  const eTag = await fetchETag();
  await replaceTollPoints(server.context.database, [{ ...STATION, priceNok: 32 }]);
  expect((await api.get('/tollpoints').set('If-None-Match', eTag)).body).toMatchObject([{ priceNok: 32 }]);
});
