import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../test/support/actions';
import { renderApp, restartApp } from '../../../../test/support/render-app';

async function selectOption(rowName: RegExp, optionName: string) {
  await openTab('Settings');
  await pressButton(rowName);
  await fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function toggleSwitch(name: string) {
  await openTab('Settings');
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

describe('SettingsScreen', () => {
  it.each([
    ['Auto-pause', { autoPause: false }],
    ['Start and stop by link', { linkAutomation: true }],
    ['Monthly reminder', { monthlyReminder: false }],
  ])('stores the switch "%s"', async (name, expectedPreferences) => {
    const phone = await renderApp();
    await toggleSwitch(name);
    await waitFor(async () => expect(await phone.session.preferences.read()).toMatchObject(expectedPreferences));
  });

  it.each([
    [/^GPS accuracy/, 'Balanced', { accuracyMode: 'balanced' }],
    [/^Appearance/, 'Dark', { appearance: 'dark' }],
  ])('stores the choice for %s', async (rowName, optionName, expectedPreferences) => {
    const phone = await renderApp();
    await selectOption(rowName, optionName);
    await waitFor(async () => expect(await phone.session.preferences.read()).toMatchObject(expectedPreferences));
  });

  it('applies the chosen language at once and after a restart', async () => {
    const phone = await renderApp();
    await selectOption(/^Language/, 'Norsk bokmål');
    expect(await screen.findByRole('button', { name: 'Satser, kr 4,48/km' })).toBeOnTheScreen();
    await restartApp(phone);
    expect(await screen.findByLabelText('Innstillinger')).toBeOnTheScreen();
  });

  it('links to the system settings when the reminder lacks the notification permission', async () => {
    const { services } = await renderApp({ preferences: { monthlyReminder: false } });
    jest.spyOn(services.notifications, 'requestPermission').mockResolvedValue(false);
    await toggleSwitch('Monthly reminder');
    await pressButton('Open settings');
    expect(services.linking.openedSettings).toEqual(['app']);
  });

  it('shows the version of the app', async () => {
    await renderApp();
    await openTab('Settings');
    expect(await screen.findByText('Veilogg version 1.0.0')).toBeOnTheScreen();
  });

  it('opens the portal at the address of the server', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.http, 'getUri').mockReturnValue('https://veilogg.example.com');
    await openTab('Settings');
    await pressButton(/^Web portal/);
    expect(services.linking.openedUrls).toEqual(['https://veilogg.example.com']);
  });

  it("opens a help article's source", async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await pressButton(/^Help/);
    await pressButton(/^The tax-free part/);
    await pressButton('Skatte-ABC on car allowance');
    expect(services.linking.openedUrls).toEqual([expect.stringMatching(/^https:\/\/www\.skatteetaten\.no\//)]);
  });
});
