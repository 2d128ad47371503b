import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import {
  buildProblem,
  createVerifiedDriver,
  PASSWORD,
  registerDriver,
  signInWithCode,
  signInWithPassword,
} from './driver';

describe.each(await startBackends())('$name server', (backend) => {
  async function getLoginStatus(email: string, password: string) {
    return (await backend.createClient().post('/auth/login', { email, password })).status;
  }

  describe('PUT /account/password', () => {
    it('replaces the password', async () => {
      const { api, email } = await signInWithPassword(backend, (await createVerifiedDriver(backend)).email);
      await api.put('/account/password', { password: 'new password', currentPassword: PASSWORD });
      expect(await getLoginStatus(email, 'new password')).toBe(200);
      expect(await getLoginStatus(email, PASSWORD)).toBe(401);
    });

    it.each([undefined, 'wrong password'])('refuses currentPassword %s', async (currentPassword) => {
      const { api } = await signInWithPassword(backend, (await createVerifiedDriver(backend)).email);
      const response = await api.put('/account/password', { password: 'new password', currentPassword });
      expect(response).toMatchObject(buildProblem(403, 'wrong_password'));
    });

    it('resets the password once after a sign-in by code', async () => {
      const { api, email } = await signInWithCode(backend, (await createVerifiedDriver(backend)).email);
      await api.put('/account/password', { password: 'new password' });
      expect((await api.put('/account/password', { password: 'third password' })).status).toBe(403);
      expect(await getLoginStatus(email, 'new password')).toBe(200);
    });

    it('signs out the other devices only', async () => {
      const otherDevice = await createVerifiedDriver(backend);
      const { api } = await signInWithCode(backend, otherDevice.email);
      await api.put('/account/password', { password: 'new password' });
      expect(await otherDevice.api.get('/account')).toMatchObject(buildProblem(401, 'invalid_token'));
      expect((await api.get('/account')).status).toBe(200);
    });
  });

  describe('DELETE /account', () => {
    it('answers account_deleted to another device', async () => {
      const driver = await createVerifiedDriver(backend);
      const otherDevice = await signInWithPassword(backend, driver.email);
      await driver.api.delete('/account');
      expect(await otherDevice.api.get('/sync/pull')).toMatchObject(buildProblem(401, 'account_deleted'));
    });

    it('leaves no record for a later sign-in with the same address', async () => {
      const driver = await createVerifiedDriver(backend);
      await driver.pushChanges({ upserts: tagRecords('trip', [buildTrip()]) });
      await driver.api.delete('/account');
      const newDriver = await signInWithCode(backend, driver.email);
      expect((await newDriver.pullChanges()).changes).toEqual([]);
    });

    it('accepts an unverified token', async () => {
      const { api, email } = await registerDriver(backend);
      expect((await api.delete('/account')).status).toBe(204);
      expect(await getLoginStatus(email, PASSWORD)).toBe(401);
    });
  });

  it('exports the records as a zip', async () => {
    const driver = await createVerifiedDriver(backend);
    const trip = buildTrip();
    await driver.pushChanges({ upserts: tagRecords('trip', [trip]) });
    const { data } = await driver.api.get('/export', { responseType: 'arraybuffer' });
    expect(JSON.parse(strFromU8(unzipSync(new Uint8Array(data))['records/trips.json']))).toEqual([trip]);
  });
});
