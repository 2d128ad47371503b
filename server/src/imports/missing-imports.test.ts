import { expect, it } from 'vitest';
import { useTestServer } from '../../test/use-test-server';

const server = await useTestServer();
const { api } = await server.createAccount();

it('names the nearest town before any import', async () => {
  expect((await api.get('/geo/reverse?lat=60.88&lng=11.56')).body).toEqual({ address: 'Nær Elverum' });
});

it.each(['import:addresses', 'import:toll-points'])('logs once that %s has not run', async (scriptName) => {
  await Promise.all([api.get('/geo/reverse?lat=60&lng=11'), api.get('/tollpoints')]);
  expect(server.logLines.filter((line) => line.includes(scriptName))).toHaveLength(1);
});
