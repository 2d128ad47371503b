import { create } from 'axios';
import { expect, it } from 'vitest';
import { createFakeServer } from './fake-server';

it('receives a request only while it is online', async () => {
  const server = createFakeServer();
  const api = create({ adapter: server.adapter });
  const body = { email: 'driver@example.com' };

  server.setOnline(false);
  await expect(api.post('/auth/code/request', body)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  server.setOnline(true);
  await api.post('/auth/code/request', body);

  expect(server.requestLog).toEqual(['POST /auth/code/request']);
});
