// Runs the entry module with the real adapters and libraries. Only native modules are mocked, most by jest-expo.
import '@rnmapbox/maps/setup-jest';
import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://example.com', mapboxToken: 'pk.test' } } },
}));

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  SettingsManager: { getConstants: () => ({ settings: {} }) },
});
Object.assign(globalThis.expo.modules, { ExpoNotificationChannelGroupManager: {}, ExpoNotificationChannelManager: {} });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');

test('defines the location task without rendering', () => {
  expect(isTaskDefined('trip-recording')).toBe(true);
});

test('shows Sign in at the first launch', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  await render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 15_000 })).toBeOnTheScreen();
});
