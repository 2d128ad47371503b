import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../test/use-test-server';

const server = await useTestServer();

/** Omits the fields whose digits could equal a code by chance. */
function readLog() {
  return server.logLines
    .map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }))
    .join('\n');
}

it('logs a route without its token, code, e-mail address or coordinates', async () => {
  const { api, email, token } = await server.createAccount();
  await api.post('/auth/code/request').send({ email });
  const code = server.mailbox.getCode(email);
  await api.post('/auth/code/verify').send({ email, code });
  await api.get(`/unknown/${email}`);
  await api.get('/geo/reverse?lat=59.91234&lng=10.74567');

  await expect.poll(readLog).toContain('"method":"GET","route":"/geo/reverse","status":200');
  expect([token, code, email, '59.91234', '10.74567'].filter((secret) => readLog().includes(secret))).toEqual([]);
});

it('logs an SMTP refusal without the recipient', async () => {
  server.mailbox.setBehaviour('refuse');
  onTestFinished(() => server.mailbox.setBehaviour('accept'));
  await server.api.post('/auth/code/request').send({ email: 'refused@example.com' });
  expect(readLog()).toContain('"code":"EENVELOPE"');
  expect(readLog()).not.toContain('refused@example.com');
});

it('logs a failed query without its parameters', async () => {
  const { database, logger } = server.context;
  await database
    .execute(sql`select ${'Møte\n    at Storgata 1'}::integer`)
    .catch((err) => logger.error({ err }, 'Query failed'));
  expect(readLog()).toContain('"code":"22P02"');
  expect(readLog()).not.toContain('Storgata');
});
