import { describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import {
  buildProblem,
  createEmail,
  createVerifiedDriver,
  PASSWORD,
  registerDriver,
  signInWithCode,
  signInWithPassword,
} from './driver';

describe.each(await startBackends())('$name server', (backend) => {
  const api = backend.createClient();

  function postLogin(email: string, password = PASSWORD) {
    return api.post('/auth/login', { email, password });
  }

  describe('registration', () => {
    it('gives a token that cannot sync before the address is verified', async () => {
      const driver = await registerDriver(backend);
      expect(await driver.api.get('/sync/pull')).toMatchObject(buildProblem(403, 'email_unverified'));
    });

    it('keeps the password when the registration token verifies the code', async () => {
      const { email } = await createVerifiedDriver(backend);
      expect((await postLogin(email)).data.account).toMatchObject({ email, isEmailVerified: true, hasPassword: true });
    });

    it("revokes a stranger's password and token when the owner of the address signs in by code", async () => {
      const stranger = await registerDriver(backend);
      await signInWithCode(backend, stranger.email);
      expect(await stranger.api.get('/account')).toMatchObject(buildProblem(401, 'invalid_token'));
      expect(await postLogin(stranger.email)).toMatchObject(buildProblem(401, 'invalid_credentials'));
    });

    it("revokes the password of a stranger who registered between the owner's registration and code", async () => {
      const { api: ownerApi, email } = await registerDriver(backend);
      await registerDriver(backend, email, 'password of a stranger');
      await ownerApi.post('/auth/code/verify', { email, code: backend.getCode(email) });
      expect(await postLogin(email, 'password of a stranger')).toMatchObject(buildProblem(401, 'invalid_credentials'));
    });

    it('refuses the address of a verified account', async () => {
      const { email } = await createVerifiedDriver(backend);
      const response = await api.post('/auth/register', { email, password: 'another password' });
      expect(response).toMatchObject(buildProblem(409, 'email_taken'));
    });

    it.each([
      { email: 'driver@example.com', password: '1234567' },
      { email: 'driver@example.com, other@example.com', password: PASSWORD },
      { email: 'driver@example.com\r\nBcc: other@example.com', password: PASSWORD },
    ])('refuses %j', async (body) => {
      expect(await api.post('/auth/register', body)).toMatchObject(buildProblem(400, 'invalid_request'));
    });
  });

  describe('sign-in by password', () => {
    it('accepts the address in upper case and with spaces around it', async () => {
      const { email, userId } = await createVerifiedDriver(backend);
      expect((await postLogin(` ${email.toUpperCase()} `)).data.account.id).toBe(userId);
    });

    it('answers a wrong password and an unknown address alike', async () => {
      const { email } = await createVerifiedDriver(backend);
      const wrongPasswordResponse = await postLogin(email, 'wrong password');
      expect(wrongPasswordResponse).toMatchObject(buildProblem(401, 'invalid_credentials'));
      expect((await postLogin(createEmail())).data).toEqual(wrongPasswordResponse.data);
    });
  });

  describe('sign-in by code', () => {
    async function requestCode() {
      const email = createEmail();
      await api.post('/auth/code/request', { email });
      return { email, code: backend.getCode(email) };
    }

    it('creates an account without a password for a new address', async () => {
      const { data } = await api.post('/auth/code/verify', await requestCode());
      expect(data.account).toMatchObject({ isEmailVerified: true, hasPassword: false });
    });

    it('accepts a code with a space in it', async () => {
      const { email, code } = await requestCode();
      expect(
        (await api.post('/auth/code/verify', { email, code: `${code.slice(0, 3)} ${code.slice(3)}` })).status,
      ).toBe(200);
    });

    it('accepts a code once', async () => {
      const body = await requestCode();
      const responses = await Promise.all([api.post('/auth/code/verify', body), api.post('/auth/code/verify', body)]);
      expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
    });

    it.each([
      [4, 200],
      [5, 400],
    ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
      const { email, code } = await requestCode();
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let index = 0; index < wrongCount; index++) await api.post('/auth/code/verify', { email, code: wrongCode });
      expect((await api.post('/auth/code/verify', { email, code })).status).toBe(expectedStatus);
    });

    it("refuses another address's code", async () => {
      const { code } = await requestCode();
      const response = await api.post('/auth/code/verify', { email: createEmail(), code });
      expect(response).toMatchObject(buildProblem(400, 'invalid_code'));
    });
  });

  describe('tokens', () => {
    it('accepts both the renewed and the previous token', async () => {
      const driver = await createVerifiedDriver(backend);
      const { data } = await driver.api.post('/auth/refresh');
      expect((await backend.createClient(data.token).get('/account')).status).toBe(200);
      expect((await driver.api.get('/account')).status).toBe(200);
    });

    it('revokes the previous token too when a renewed one signs out', async () => {
      const driver = await createVerifiedDriver(backend);
      const { data } = await driver.api.post('/auth/refresh');
      await backend.createClient(data.token).post('/auth/logout');
      expect(await driver.api.get('/account')).toMatchObject(buildProblem(401, 'invalid_token'));
    });

    it('leaves other devices signed in after a sign-out', async () => {
      const driver = await createVerifiedDriver(backend);
      const otherDevice = await signInWithPassword(backend, driver.email);
      await driver.api.post('/auth/logout');
      expect((await otherDevice.api.get('/account')).status).toBe(200);
    });
  });
});
