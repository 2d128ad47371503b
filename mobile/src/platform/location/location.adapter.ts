import type { Fix } from '@veilogg/domain/track';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationAccess, LocationAdapter, LocationPermission, LocationUpdateOptions } from './location.types';

const TASK_NAME = 'trip-recording';

// Expo's `Accuracy.Balanced` aims at 100 m, and the track accepts no fix worse than 50 m.
const SAMPLING_BY_MODE: Record<LocationUpdateOptions['accuracyMode'], Location.LocationOptions> = {
  high: { accuracy: Location.Accuracy.Highest, timeInterval: 1000 },
  balanced: { accuracy: Location.Accuracy.High, timeInterval: 5000 },
};

const ANDROID_OPTIONS: Location.LocationTaskOptions = {
  // Without this, Android applies a distance filter of its own. With any filter, iOS may suspend the app.
  distanceInterval: 0,
  // Each batch is an expedited job, and Android 16 refuses those once their daily runtime quota is spent.
  // The deferral applies only in the background, and a return to the foreground delivers the pending fixes.
  deferredUpdatesInterval: 10_000,
};

/** Android reports an expired "Only this time" exactly as it reports a first refusal, so the refusal is remembered. */
let wasPromptRefused = false;

/** iOS marks an invalid position with a negative accuracy. */
function isValidLocation({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
  };
}

async function getPermission(foreground: Location.LocationPermissionResponse): Promise<LocationPermission> {
  if (!foreground.granted) return foreground.canAskAgain && !wasPromptRefused ? 'undetermined' : 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileUsing';
}

async function getAccess(): Promise<LocationAccess> {
  const foreground = await Location.getForegroundPermissionsAsync();
  return {
    permission: await getPermission(foreground),
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
  };
}

function startUpdates({ accuracyMode, notice }: LocationUpdateOptions): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...SAMPLING_BY_MODE[accuracyMode],
    ...(Platform.OS === 'android' && ANDROID_OPTIONS),
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body, killServiceOnDestroy: false },
  });
}

export const locationAdapter: LocationAdapter = {
  getAccess,
  startUpdates,
  async requestForegroundPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    wasPromptRefused = !granted;
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  setFixHandler(handleFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // An error event has no locations. The track shows the silence as a gap.
      if (!error) await handleFixes(data.locations.filter(isValidLocation).map(toFix));
    });
  },
  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  async getLatestFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && isValidLocation(location) ? toFix(location) : null;
  },
};
