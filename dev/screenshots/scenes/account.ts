import type { Scene } from '../scene';

const NEW_LOGIN = { email: 'test.sjafor@example.com', password: 'sample password' };

export const SCENES: Scene[] = [
  {
    name: 'auth-sign-in',
    account: 'none',
    async run(phone) {
      const { auth } = phone.texts;
      await phone.captureScreen('auth-sign-in');
      await phone.fillField(auth.fields.email, NEW_LOGIN.email);
      await phone.fillField(auth.fields.password, NEW_LOGIN.password);
      await phone.pressControl(auth.signIn.submit);
      await phone.waitForText(auth.errors.invalid_credentials);
      await phone.captureScreen('auth-sign-in-refused');
      await phone.pressControl(auth.signIn.forgotPassword);
      await phone.captureScreen('auth-request-code');
      await phone.pressControl(auth.code.request);
      await phone.waitForText(auth.code.checkInbox);
      await phone.captureScreen('auth-reset-password');

      await phone.page.evaluate(() => window.preview.session.state.setState({ status: 'failed', error: null }, true));
      await phone.waitForText(auth.sessionFailed.title);
      await phone.captureScreen('auth-session-failed');
    },
  },
  {
    name: 'auth-register',
    account: 'none',
    async run(phone) {
      const { auth, sync } = phone.texts;
      await phone.pressControl(auth.register.submit);
      await phone.fillField(auth.fields.email, NEW_LOGIN.email);
      await phone.fillField(auth.fields.password, NEW_LOGIN.password);
      await phone.captureScreen('auth-register');
      await phone.pressControl(auth.register.submit);
      await phone.waitForText(auth.code.checkInbox);
      const code = await phone.page.evaluate((email) => window.preview.server?.getCode(email), NEW_LOGIN.email);
      await phone.fillField(auth.fields.code, code ?? '');
      await phone.captureScreen('auth-verify-email');

      // The connection drops as the code is accepted, which holds the app on the restore screen.
      await phone.page.evaluate(() => {
        window.preview.session.state.subscribe(() => window.preview.controls.setAirplaneMode(true));
      });
      await phone.pressControl(auth.code.confirmAddress);
      await phone.waitForText(sync.restore.interrupted);
      await phone.captureScreen('sync-restoring');
    },
  },
  {
    name: 'account-settings',
    async run(phone) {
      const { account, auth, common } = phone.texts;
      await phone.pressControl(common.tabs.Settings);
      await phone.pressText(auth.signOut.confirm);
      await phone.captureScreen('account-sign-out');
      await phone.pressControl(common.cancel);
      await phone.pressText(account.password.title);
      await phone.captureScreen('account-password');
      await phone.pressControl(common.back);
      await phone.pressText(account.export.title);
      await phone.captureScreen('account-export');
      await phone.pressControl(common.back);
      await phone.pressText(account.deletion.title);
      await phone.pressControl(account.deletion.acknowledge);
      await phone.captureScreen('account-delete');
      await phone.pressControl(account.deletion.submit);
      await phone.captureScreen('account-delete-confirm');
    },
  },
];
