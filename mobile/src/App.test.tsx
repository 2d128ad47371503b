import { act, screen } from '@testing-library/react-native';
import { createFakeSystemUi } from '../../dev/fakes/fake-system-ui';
import { openTab, pressButton } from '../test/support/actions';
import { renderApp, renderScreens } from '../test/support/render-app';
import { createTestPhone } from '../test/support/test-phone';

function CrashingComponent(): never {
  throw new Error('Render failure for the error boundary test.');
}

describe('App', () => {
  afterEach(() => jest.restoreAllMocks());

  it('passes the stored appearance to the system UI', async () => {
    const systemUi = createFakeSystemUi();
    await renderScreens(await createTestPhone({ preferences: { appearance: 'dark' } }), { systemUi });
    expect(systemUi.state).toEqual({ appearance: 'dark', backgroundColor: '#081320', isSplashScreenVisible: false });
  });

  it("follows a change of the device's language on the next foreground", async () => {
    const { services } = await renderApp();
    jest.spyOn(services.localization, 'getLanguageCodes').mockReturnValue(['nn']);
    await act(() => services.appState.enterForeground());
    expect(await screen.findByLabelText('Innstillinger')).toBeOnTheScreen();
  });

  it('returns to Home after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await renderScreens(await createTestPhone(), { DatePicker: CrashingComponent });
    await openTab('Settings');
    await pressButton(/^Rates/);
    await pressButton('Add agreed rate');
    await pressButton('Valid from');

    await screen.findByText('Something went wrong');
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
