import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { rateLimits } from '../../rate-limits/rate-limit.tables';

const PASSWORD = 'sample password';
const server = await useTestServer({ TRUSTED_PROXY_COUNT: '1', AUTH_REQUESTS_PER_ADDRESS: '20' });
const directServer = await useTestServer({ AUTH_REQUESTS_PER_ADDRESS: '1' });

beforeEach(async () => {
  await server.context.database.delete(rateLimits);
});

function postLogin(email: string, password: string, clientAddress = '192.0.2.1') {
  return server.api.post('/auth/login').set('X-Forwarded-For', clientAddress).send({ email, password });
}

function postWrongCode(clientAddress: string, api = server.api) {
  return api
    .post('/auth/code/verify')
    .set('X-Forwarded-For', clientAddress)
    .send({ email: 'driver@example.com', code: '000000' });
}

async function repeatRequest(requestCount: number, sendRequest: (index: number) => Promise<unknown>) {
  for (let index = 0; index < requestCount; index++) await sendRequest(index);
}

describe('passwords', () => {
  it('refuses the right password after 10 wrong ones, whatever the case of the address', async () => {
    const { email } = await server.createAccount({ password: PASSWORD });
    await repeatRequest(10, () => postLogin(email.toUpperCase(), 'wrong'));
    expect(await postLogin(email, PASSWORD)).toMatchObject({
      body: { status: 429, code: 'rate_limited' },
      headers: { 'retry-after': expect.stringMatching(/^\d{3}$/) },
    });
  });

  it('admits the owner while another client address is blocked', async () => {
    const { email } = await server.createAccount({ password: PASSWORD });
    await repeatRequest(40, () => postLogin(email, 'wrong'));
    expect((await postLogin(email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  it('refuses an account after 30 wrong passwords from different client addresses', async () => {
    await repeatRequest(30, (index) => postLogin('driver@example.com', 'wrong', `192.0.2.${index}`));
    expect((await postLogin('driver@example.com', 'wrong', '192.0.2.200')).status).toBe(429);
  });

  it('resets the count on a successful sign-in', async () => {
    const { email } = await server.createAccount({ password: PASSWORD });
    await repeatRequest(9, () => postLogin(email, 'wrong'));
    await postLogin(email, PASSWORD);
    expect((await postLogin(email, PASSWORD)).status).toBe(200);
  });
});

it('mails at most 5 codes to an address in 15 minutes', async () => {
  const email = 'flooded@example.com';
  await repeatRequest(5, () => server.api.post('/auth/code/request').send({ email }));
  expect((await server.api.post('/auth/register').send({ email, password: PASSWORD })).status).toBe(429);
  expect(server.mailbox.listMails(email)).toHaveLength(5);
});

describe('client addresses', () => {
  it('counts an IPv6 /64 prefix as one client', async () => {
    await repeatRequest(20, (index) => postWrongCode(`2001:db8:0:1::${index}`));
    expect((await postWrongCode('2001:db8:0:1::ffff')).status).toBe(429);
    expect((await postWrongCode('2001:db8:0:2::1')).status).toBe(400);
  });

  it('ignores the entries that a client adds before those of the trusted proxy', async () => {
    await repeatRequest(20, (index) => postWrongCode(`198.51.100.${index}, 192.0.2.1`));
    expect((await postWrongCode('192.0.2.1')).status).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await postWrongCode('192.0.2.1', directServer.api);
    expect((await postWrongCode('192.0.2.2', directServer.api)).status).toBe(429);
  });
});
