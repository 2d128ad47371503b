import { afterAll, expect, it, onTestFinished } from 'vitest';
import { deleteAccount, exportAllData } from '../../mobile/src/features/account/services/account.service';
import {
  registerAccount,
  requestCode,
  resetPassword,
  signInWithPassword,
  verifyEmail,
} from '../../mobile/src/features/auth/services/auth.service';
import { createSession } from '../../mobile/src/session/create-session';
import { killSession } from '../../mobile/test/support/kill-session';
import { startTestServer } from '../../server/test/test-server';
import { createFakeHeadlessServices } from '../fakes/create-fake-headless-services';

const password = 'correct horse';

const server = await startTestServer();
afterAll(() => server.close());

function createPhone() {
  const services = createFakeHeadlessServices({ backend: server.url });
  const session = createSession(services);
  onTestFinished(() => killSession(session));
  return { services, session };
}

async function createSignedInPhone(email: string) {
  const phone = createPhone();
  await signInWithPassword(phone.session, { email, password });
  const { account } = phone.session.state.getState();
  await account.sync.run();
  return { ...phone, account };
}

it('keeps the password of a registration that the app verified', async () => {
  const email = 'new@example.com';
  const { session } = createPhone();
  await registerAccount(session, { email, password });

  await verifyEmail(session, session.state.getState().user, server.mailbox.getCode(email));

  expect((await createSignedInPhone(email)).session.state.getState().status).toBe('signedIn');
});

it('resets a password by code', async () => {
  const { email } = await server.createAccount({ password: 'forgotten password' });
  const { session } = createPhone();
  await requestCode(session, email);

  await resetPassword(session, { email, password, code: server.mailbox.getCode(email) });

  expect((await createSignedInPhone(email)).session.state.getState().status).toBe('signedIn');
});

it('shares the export as a zip file', async () => {
  const { email } = await server.createAccount({ password });
  const { account, services } = await createSignedInPhone(email);

  await exportAllData(account);

  expect([...services.files.readUri(services.sharing.sharedUris[0]).slice(0, 4)]).toEqual([0x50, 0x4b, 3, 4]);
});

it('erases a second phone after the account is deleted on the first', async () => {
  const { email } = await server.createAccount({ password });
  const firstPhone = await createSignedInPhone(email);
  const secondPhone = await createSignedInPhone(email);

  await deleteAccount(firstPhone.session, firstPhone.account);

  await expect(secondPhone.account.sync.run()).rejects.toThrow('account_deleted');
  expect(secondPhone.services.sqlite.listFileNames()).toEqual([]);
});
