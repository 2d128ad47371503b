import { screen } from '@testing-library/react-native';
import { dropRequest, respondWithProblem } from '../../../../../dev/fakes/faulty-backend';
import { revokeSessions } from '../../../../../dev/fakes/server/sessions';
import { fillField, pressButton } from '../../../../test/support/actions';
import { renderApp, restartApp } from '../../../../test/support/render-app';
import { TEST_LOGIN } from '../../../../test/support/test-phone';

const NEW_EMAIL = 'new@example.com';

async function submitSignIn(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitRegistration(email: string, password = 'long enough') {
  await pressButton('Create account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

async function requestCodeFrom(buttonName: string) {
  await fillField('E-mail', TEST_LOGIN.email);
  await pressButton(buttonName);
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
}

function findTabBar() {
  return screen.findByText('Logbook');
}

describe('Sign in', () => {
  it('accepts an address in upper case with spaces around it', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignIn(' Driver@Example.com ', TEST_LOGIN.password);

    expect(await findTabBar()).toBeOnTheScreen();
  });

  it('names a wrong password and keeps what was typed', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignIn(TEST_LOGIN.email, 'wrong password');

    expect(await screen.findByText('Wrong e-mail address or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it('says that the server is unreachable when offline', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.network.setConnected(false);

    await submitSignIn(TEST_LOGIN.email, TEST_LOGIN.password);

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  });

  it('says how long a rate limit lasts', async () => {
    const { backend } = await renderApp({ isSignedIn: false });
    backend.setFault('/auth/login', respondWithProblem(429, 'rate_limited', { 'retry-after': '250' }));

    await submitSignIn(TEST_LOGIN.email, TEST_LOGIN.password);

    expect(await screen.findByText('Too many attempts. Try again in 5 minutes.')).toBeOnTheScreen();
  });

  it('accepts a mailed code that is pasted with spaces', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestCodeFrom('Sign in with a code');

    await fillField('Code', server.getCode(TEST_LOGIN.email).replace(/\d{3}/g, '$& '));
    await pressButton('Sign in');

    expect(await findTabBar()).toBeOnTheScreen();
  });

  it('is shown with the address filled in after a 401', async () => {
    const { server, serverAccount, services } = await renderApp();

    revokeSessions(server.state, serverAccount);
    services.appState.enterForeground();

    expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
  });
});

describe('password reset', () => {
  async function submitReset(code: string) {
    await fillField('Code', code);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
  }

  it('sets the password with a mailed code', async () => {
    const { server, serverAccount } = await renderApp({ isSignedIn: false });
    await requestCodeFrom('Forgot password?');

    await submitReset(server.getCode(TEST_LOGIN.email));

    expect(await screen.findByText('Your new password is saved.')).toBeOnTheScreen();
    expect(serverAccount.password).toBe('a new password');
  });

  it('says so when the code was accepted but the password was not saved', async () => {
    const { server, backend } = await renderApp({ isSignedIn: false });
    backend.setFault('/account/password', dropRequest);
    await requestCodeFrom('Forgot password?');

    await submitReset(server.getCode(TEST_LOGIN.email));

    expect(await screen.findByText(/the password was not saved/)).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('leads to Onboarding after the code, and keeps the chosen password', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await submitRegistration(NEW_EMAIL);
    await screen.findByText('Check your e-mail');

    await fillField('Code', server.getCode(NEW_EMAIL));
    await pressButton('Confirm address');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
    expect(server.state.accounts.get(NEW_EMAIL)).toMatchObject({ isEmailVerified: true, password: 'long enough' });
  });

  it('refuses a password of 7 characters without a request', async () => {
    const { server } = await renderApp({ isSignedIn: false });

    await submitRegistration(NEW_EMAIL, '1234567');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  it('names a wrong code', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await submitRegistration(NEW_EMAIL);
    await screen.findByText('Check your e-mail');

    await fillField('Code', server.getCode(NEW_EMAIL) === '000000' ? '111111' : '000000');
    await pressButton('Confirm address');

    expect(await screen.findByText(/The code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('returns to Register with the mistyped address', async () => {
    await renderApp({ isSignedIn: false });
    await submitRegistration('new@exmaple.com');

    await pressButton('Change e-mail address');

    expect(await screen.findByText('New account')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@exmaple.com');
  });

  it('still asks for the code after a restart', async () => {
    const phone = await renderApp({ isSignedIn: false });
    await submitRegistration(NEW_EMAIL);
    await screen.findByText('Check your e-mail');

    await restartApp(phone);

    expect(await screen.findByText(/We sent a six-digit code to new@example.com/)).toBeOnTheScreen();
  });
});
