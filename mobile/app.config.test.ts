import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { android, ios } = config._internal.modResults;

const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listAndroidPermissions(mergeRule: 'remove' | undefined): string[] {
  const elements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  return elements
    .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
    .map(({ $: attributes }) => String(attributes['android:name']).replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    expect(listAndroidPermissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(listAndroidPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });
});

describe('iOS', () => {
  test('declares only the permissions that the app uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

    // expo-dev-client removes its local network key from release builds.
    expect(keys.sort()).toEqual([...IOS_PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test.each(['en', 'nb'])('explains each permission in %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(IOS_PERMISSION_KEYS);
  });

  test('runs in the background only for location', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
