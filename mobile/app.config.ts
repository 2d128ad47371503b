import type { ExpoConfig } from 'expo/config';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { BuildSettings } from './src/config/build-settings.types';

const APPLICATION_ID = 'no.veilogg.app';
const BRAND_COLOR = '#2D6AF4';
const ROOT_ENV_PATH = `${__dirname}/../.env`;

/** The explanations in iOS's permission prompts. Android words its own prompts. */
const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Veilogg uses your location to measure the trips that you start.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Veilogg keeps measuring a trip that you have started while the screen is locked, until you press Stop.',
    NSCameraUsageDescription: 'Veilogg uses the camera to photograph receipts for your expenses.',
    NSPhotoLibraryUsageDescription: 'Veilogg attaches the receipt photos that you choose to your expenses.',
  },
  nb: {
    NSLocationWhenInUseUsageDescription: 'Veilogg bruker posisjonen din til å måle turene du starter.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Veilogg fortsetter å måle en tur du har startet når skjermen er låst, helt til du trykker Stopp.',
    NSCameraUsageDescription: 'Veilogg bruker kameraet til å ta bilde av kvitteringer for utleggene dine.',
    NSPhotoLibraryUsageDescription: 'Veilogg legger kvitteringsbildene du velger, ved utleggene dine.',
  },
};

/** Expo CLI sets NODE_ENV to `production` when it bundles a release build, so an invalid setting fails that build. */
function readBuildSettings(): BuildSettings {
  // Expo CLI itself reads only mobile/.env.
  const rootVariables = existsSync(ROOT_ENV_PATH) ? parseEnv(readFileSync(ROOT_ENV_PATH, 'utf8')) : {};
  const variables = { ...rootVariables, ...process.env };
  const apiUrl = variables.EXPO_PUBLIC_API_URL?.trim() ?? '';
  const mapboxToken = variables.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';

  if (process.env.NODE_ENV === 'production' && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${apiUrl}".`);
  }
  if (mapboxToken !== '' && !mapboxToken.startsWith('pk.')) {
    throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, starting with "pk.", because the app embeds it.');
  }
  return { apiUrl, mapboxToken };
}

const config: ExpoConfig = {
  name: 'Veilogg',
  slug: 'veilogg',
  scheme: 'veilogg',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: readBuildSettings(),
  locales: { en: { ios: PERMISSION_TEXTS.en }, nb: { ios: PERMISSION_TEXTS.nb } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches only a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    // The server holds the backup. The phone's location history stays out of the device backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-launch-intent-reset',
    './plugins/with-launch-quick-action',
    './plugins/with-location-background-mode',
    './plugins/with-mapbox-build-settings',
    '@rnmapbox/maps',
    // Before Android 10, the camera needs the external storage permission.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['nb', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#081320' },
      },
    ],
  ],
};

export default config;
