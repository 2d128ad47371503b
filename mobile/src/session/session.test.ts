import { waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@veilogg/domain/format';
import { buildTrip } from '@veilogg/domain/test/builders';
import { createFakePreferenceStorage } from '../../../dev/fakes/fake-preferences';
import { loseReply, respondWithProblem } from '../../../dev/fakes/faulty-backend';
import { saveTrips, syncUntilFailure } from '../../test/support/sync-actions';
import { createTestPhone, type TestPhone } from '../../test/support/test-phone';
import { deleteAccount } from '../features/account/services/account.service';
import { signOut } from '../features/auth/services/sign-out.service';
import { beginSession } from './begin-session';
import { openRecordingAccount } from './open-account';
import { startSession } from './start-session';

const getState = (phone: TestPhone) => phone.session.state.getState();

async function expireTokenWithUnsyncedTrip() {
  const phone = await createTestPhone();
  phone.services.network.setConnected(false);
  await saveTrips(phone, buildTrip());
  await syncUntilFailure(phone);
  phone.server.state.tokens.clear();
  phone.services.network.setConnected(true);
  await syncUntilFailure(phone);
  return phone;
}

describe('a 401', () => {
  it('signs the user out', async () => {
    const phone = await expireTokenWithUnsyncedTrip();

    expect(getState(phone)).toEqual({ status: 'signedOut', reason: 'expired', email: 'driver@example.com' });
    expect(await phone.services.tokenStore.readToken()).toBeNull();
  });

  it('keeps an unsynced trip for the next sign-in of the same user', async () => {
    const phone = await expireTokenWithUnsyncedTrip();

    await phone.signIn();

    expect(phone.serverAccount.listRecords('trip')).toHaveLength(1);
  });

  it('neither shows nor sends that trip to another user', async () => {
    const phone = await expireTokenWithUnsyncedTrip();
    const otherAccount = phone.server.createAccount({ email: 'other@example.com' });

    await phone.signIn(otherAccount);

    expect([await phone.listRecords('trip'), otherAccount.listRecords('trip')]).toEqual([[], []]);
  });

  it('is ignored when the refused token has been replaced meanwhile', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('GET /account', async (config, forward) => {
      await beginSession(phone.session, phone.server.signIn(phone.serverAccount));
      return respondWithProblem(401, 'invalid_token')(config, forward);
    });

    await expect(phone.account.api.requestJson('get', '/account')).rejects.toThrow('invalid_token');

    expect(getState(phone).status).toBe('signedIn');
  });
});

describe('the account of a recording', () => {
  async function switchUserWhileRecording() {
    const phone = await createTestPhone();
    const { userId, email } = phone.account;
    await phone.session.preferences.update({ recordingOwner: { userId, email } });
    await signOut(phone.session, phone.account, 'requested');
    await phone.signIn(phone.server.createAccount({ email: 'other@example.com' }));
    await phone.restartProcess();
    return openRecordingAccount(phone.session);
  }

  it("is its owner's after another user has signed in", async () => {
    expect(await switchUserWhileRecording()).toMatchObject({ email: 'driver@example.com' });
  });

  it("cannot use the other user's token", async () => {
    const account = await switchUserWhileRecording();

    await expect(account?.api.requestJson('get', '/account')).rejects.toThrow('invalid_token');
  });
});

describe('launch', () => {
  it('stays signed in without a network', async () => {
    const phone = await createTestPhone();
    phone.services.network.setConnected(false);

    await phone.restartProcess();

    expect(getState(phone).status).toBe('signedIn');
  });

  it('stays signed in while the keychain is locked', async () => {
    const phone = await createTestPhone();
    phone.services.tokenStore.setLocked(true);

    await phone.restartProcess();
    await expect(phone.account.sync.run()).rejects.toThrow('User interaction is not allowed.');

    expect(getState(phone).status).toBe('signedIn');
  });

  it('deletes a token that outlived a reinstall', async () => {
    const phone = await createTestPhone();
    phone.services.preferenceStorage = createFakePreferenceStorage();

    await phone.restartProcess();

    expect(getState(phone)).toEqual({ status: 'signedOut' });
    expect(await phone.services.tokenStore.readToken()).toBeNull();
  });

  it('asks for a sign-in after a backup is restored without the token', async () => {
    const phone = await createTestPhone();
    await phone.services.tokenStore.deleteToken();

    await phone.restartProcess();

    expect(getState(phone)).toMatchObject({ status: 'signedOut', reason: 'expired' });
  });

  it('recovers on foreground from a database that could not be opened', async () => {
    const phone = await createTestPhone();
    const openDatabase = jest.spyOn(phone.services.sqlite, 'openDatabase').mockRejectedValue(new Error('I/O error'));
    await phone.restartProcess();
    startSession(phone.session);
    await phone.session.mutex.waitForUnlock();
    expect(getState(phone).status).toBe('failed');

    openDatabase.mockRestore();
    phone.services.appState.enterForeground();

    await waitFor(() => expect(getState(phone).status).toBe('signedIn'));
  });
});

describe('token renewal', () => {
  it('keeps a user signed in who syncs on day 20 and day 40', async () => {
    const phone = await createTestPhone();
    phone.services.clock.advanceBy(20 * DAY_MS);
    await phone.account.sync.run();

    phone.services.clock.advanceBy(20 * DAY_MS);
    await phone.account.sync.run();

    expect(getState(phone).status).toBe('signedIn');
  });

  it('is not requested on the first day', async () => {
    const phone = await createTestPhone();
    phone.services.clock.advanceBy(23 * HOUR_MS);

    await phone.account.sync.run();

    expect(phone.server.requestLog).not.toContain('POST /auth/refresh');
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const phone = await createTestPhone();

    await signOut(phone.session, phone.account, 'requested');

    expect([...phone.server.state.tokens.values()]).toMatchObject([{ session: { isRevoked: true } }]);
  });

  it('works offline', async () => {
    const phone = await createTestPhone();
    phone.services.network.setConnected(false);

    await signOut(phone.session, phone.account, 'requested');
    await phone.restartProcess();

    expect(getState(phone)).toEqual({ status: 'signedOut' });
  });
});

describe('account deletion', () => {
  it('erases the phone on the next sync when the reply was lost', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('DELETE /account', loseReply);
    await expect(deleteAccount(phone.session, phone.account)).rejects.toThrow('timeout');

    await syncUntilFailure(phone);

    expect(phone.services.sqlite.listFileNames()).toEqual([]);
  });

  it("keeps another user's database", async () => {
    const phone = await createTestPhone();
    await signOut(phone.session, phone.account, 'requested');
    await phone.signIn(phone.server.createAccount({ email: 'other@example.com' }));

    await deleteAccount(phone.session, phone.account);

    expect(phone.services.sqlite.listFileNames()).toEqual([`account-${phone.serverAccount.id}.db`]);
  });
});
