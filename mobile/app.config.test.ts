import { readFileSync } from 'node:fs';
import { copyExpoProject, runExpoCli } from './test/support/expo-project';

const projectDirectory = copyExpoProject('EXPO_PUBLIC_API_URL=http://example.com\nEXPO_PUBLIC_MAPBOX_TOKEN=pk.test');
const config = JSON.parse(runExpoCli(projectDirectory, ['config', '--type', 'introspect', '--json']));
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

describe('build settings', () => {
  test('come from the root .env', () => {
    expect(config.extra).toEqual({ apiUrl: 'http://example.com', mapboxToken: 'pk.test' });
  });

  test.each(['', 'http://example.com'])('fail a release bundle with the API URL %j', (apiUrl) => {
    // Xcode and Gradle run this command in a release build.
    const args = ['export:embed', '--dev', 'false', '--platform', 'android', '--bundle-output', 'index.bundle'];

    expect(() => runExpoCli(copyExpoProject(`EXPO_PUBLIC_API_URL=${apiUrl}`), args)).toThrow(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${apiUrl}".`,
    );
  });

  test('reject a secret Mapbox token', () => {
    expect(() => runExpoCli(copyExpoProject('EXPO_PUBLIC_MAPBOX_TOKEN=sk.test'), ['config'])).toThrow(
      'EXPO_PUBLIC_MAPBOX_TOKEN must be a public token',
    );
  });
});

describe('the generated Android project', () => {
  beforeAll(() => void runExpoCli(projectDirectory, ['prebuild', '--no-install', '--platform', 'android']));

  function readProjectFile(path: string): string {
    return readFileSync(`${projectDirectory}/android/${path}`, 'utf8');
  }

  test('resets a replayed launch intent before the libraries read it', () => {
    expect(readProjectFile('app/src/main/java/no/veilogg/app/MainActivity.kt')).toMatch(
      /fun onCreate.*\.setData\(null\).*super\.onCreate/s,
    );
  });

  test('has the build settings that @rnmapbox/maps needs', () => {
    expect(readProjectFile('gradle.properties')).toContain('android.r8.proguardAndroidTxt.disallowed=false');
    expect(readProjectFile('build.gradle')).toContain('-Xnullability-annotations=@javax.annotation:warn');
  });
});

test('the generated iOS project stores the launch quick action before React Native starts', () => {
  runExpoCli(projectDirectory, ['prebuild', '--no-install', '--platform', 'ios']);

  expect(readFileSync(`${projectDirectory}/ios/Veilogg/SceneDelegate.swift`, 'utf8')).toMatch(
    /class SceneDelegate.*forKey: "launchQuickActionId".*super\.scene/s,
  );
});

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
