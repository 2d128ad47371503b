import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { linkingAdapter } from './linking.adapter';

jest.mock('expo-linking', () => {
  let launchUrl: string | null = 'veilogg://trip/start';
  return {
    getLinkingURL: () => launchUrl,
    clearInitialURL: () => (launchUrl = null),
    addEventListener: jest.fn(),
    openSettings: jest.fn(),
    sendIntent: jest.fn(),
  };
});

test('reports the launch link to the first subscriber only', () => {
  const listener = jest.fn();

  linkingAdapter.subscribeToLinks(listener);
  linkingAdapter.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['veilogg://trip/start']]);
});

test('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  linkingAdapter.subscribeToLinks(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'veilogg://trip/stop' });

  expect(listener).toHaveBeenLastCalledWith('veilogg://trip/stop');
});

test('opens the location switch on Android, and the settings of the app on iOS', async () => {
  await linkingAdapter.openLocationSettings();

  const calls = {
    intent: jest.mocked(Linking.sendIntent).mock.calls,
    app: jest.mocked(Linking.openSettings).mock.calls,
  };
  expect(calls).toEqual(
    Platform.OS === 'android'
      ? { intent: [['android.settings.LOCATION_SOURCE_SETTINGS']], app: [] }
      : { intent: [], app: [[]] },
  );
});
