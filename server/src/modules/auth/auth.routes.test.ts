import { DAY_MS, MINUTE_MS } from '@veilogg/domain/format';
import { createTestId } from '@veilogg/domain/test/builders';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { signInCodes, users } from './auth.tables';

// dev/contract/auth.test.ts covers the behaviour that the fake server shares.

const PASSWORD = 'sample password';
const server = await useTestServer();
const { database } = server.context;

afterEach(() => {
  vi.useRealTimers();
  server.mailbox.setBehaviour('accept');
});

function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}

async function requestCode(language?: string) {
  const email = `${createTestId()}@example.com`;
  await server.api.post('/auth/code/request').send({ email, language }).expect(204);
  return { email, code: server.mailbox.getCode(email) };
}

describe('passwords', () => {
  it('stores an Argon2id hash', async () => {
    await server.api.post('/auth/register').send({ email: 'hashed@example.com', password: PASSWORD });
    const [user] = await database.select().from(users).where(eq(users.email, 'hashed@example.com'));
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('accepts å as one code point or two', async () => {
    const { email } = await server.createAccount({ password: 'bl\u00e5b\u00e6rtur' });
    expect((await server.api.post('/auth/login').send({ email, password: 'bla\u030ab\u00e6rtur' })).status).toBe(200);
  });

  it('refuses an empty password for an account that has none', async () => {
    const { email } = await server.createAccount();
    expect((await server.api.post('/auth/login').send({ email, password: '' })).status).toBe(401);
  });
});

describe('codes', () => {
  it('stores neither the code nor the address', async () => {
    const { email, code } = await requestCode();
    const storedValues = (await database.select().from(signInCodes)).flatMap((row) => Object.values(row));
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code after %i minutes with %i', async (minuteCount, expectedStatus) => {
    const body = await requestCode();
    advanceClock(minuteCount * MINUTE_MS);
    expect((await server.api.post('/auth/code/verify').send(body)).status).toBe(expectedStatus);
  });

  it.each([
    [undefined, 'er koden din til Veilogg'],
    ['en', 'is your Veilogg code'],
  ])('writes the mail for language %s', async (language, expectedText) => {
    const { email, code } = await requestCode(language);
    expect(server.mailbox.listMails(email)).toMatchObject([{ subject: `${code} ${expectedText}` }]);
  });

  it('creates no account when the registration mail is refused', async () => {
    server.mailbox.setBehaviour('refuse');
    const response = await server.api.post('/auth/register').send({ email: 'refused@example.com', password: PASSWORD });
    expect(response.body).toMatchObject({ status: 502, code: 'mail_failed' });
    expect(await database.$count(users, eq(users.email, 'refused@example.com'))).toBe(0);
  });
});

describe('tokens', () => {
  it.each([
    [29, 200],
    [30, 401],
  ])('answers a token after %i days with %i', async (dayCount, expectedStatus) => {
    const { api } = await server.createAccount();
    advanceClock(dayCount * DAY_MS);
    expect((await api.get('/account')).status).toBe(expectedStatus);
  });

  it('gives a renewed token 30 days from the renewal', async () => {
    const { api } = await server.createAccount();
    advanceClock(29 * DAY_MS);
    const { body } = await api.post('/auth/refresh');
    advanceClock(29 * DAY_MS);
    expect((await server.api.get('/account').auth(body.token, { type: 'bearer' })).status).toBe(200);
  });

  it('answers account_deleted to an expired token of a deleted account', async () => {
    const { api } = await server.createAccount();
    await api.delete('/account');
    advanceClock(100 * DAY_MS);
    expect((await api.get('/account')).body.code).toBe('account_deleted');
  });

  it('does not answer account_deleted for an account that a restored backup lacks', async () => {
    const { api, userId } = await server.createAccount();
    await database.delete(users).where(eq(users.id, userId));
    expect((await api.get('/account')).body.code).toBe('invalid_token');
  });
});
