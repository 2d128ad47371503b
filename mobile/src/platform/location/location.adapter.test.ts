import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { locationAdapter } from './location.adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const DENIED_ONCE = { ...DENIED, canAskAgain: true };
const NOTICE = { title: 'Title', body: 'Body' };

function buildLocation(accuracy: number) {
  return { timestamp: 1000.6, coords: { latitude: 59.9, longitude: 10.7, accuracy } };
}

async function runTask(body: object) {
  const handleFixes = jest.fn();
  locationAdapter.setFixHandler(handleFixes);
  await (defineTask as jest.Mock).mock.lastCall[1](body);
  return handleFixes.mock.calls.flat(2);
}

afterEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, DENIED, { permission: 'undetermined' }],
  [DENIED, DENIED, { permission: 'denied' }],
  [GRANTED, DENIED, { permission: 'whileUsing' }],
  [GRANTED, GRANTED, { permission: 'always', isPrecise: true, isServiceEnabled: true }],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED, { isPrecise: false }],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, GRANTED, { isPrecise: false }],
])('getAccess maps foreground %j and background %j to %j', async (foreground, background, expectedAccess) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(foreground);
  (Location.getBackgroundPermissionsAsync as jest.Mock).mockResolvedValue(background);

  expect(await locationAdapter.getAccess()).toMatchObject(expectedAccess);
});

test.each([
  ['an expired one-time grant', 'undetermined', GRANTED],
  ['a refused prompt', 'denied', DENIED_ONCE],
])('getAccess maps %s to %s', async (_cause, expectedPermission, promptResponse) => {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue(promptResponse);
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(DENIED_ONCE);

  await locationAdapter.requestForegroundPermission();

  expect(await locationAdapter.getAccess()).toMatchObject({ permission: expectedPermission });
});

test.each([
  ['high', Location.Accuracy.Highest, 1000],
  ['balanced', Location.Accuracy.High, 5000],
] as const)(
  'startUpdates in %s mode sets no distance filter or system pause, and batches on Android',
  async (accuracyMode, accuracy, timeInterval) => {
    await locationAdapter.startUpdates({ accuracyMode, notice: NOTICE });

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('trip-recording', {
      accuracy,
      timeInterval,
      distanceInterval: Platform.select({ android: 0, ios: undefined }),
      deferredUpdatesInterval: Platform.select({ android: 10_000, ios: undefined }),
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Title', notificationBody: 'Body', killServiceOnDestroy: false },
    });
  },
);

test.each([
  [true, 1],
  [false, 0],
])('stopUpdates with a registered task %s makes %i stop calls', async (isRegistered, callCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRegistered);

  await locationAdapter.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

describe('the task', () => {
  test('converts a location to a fix with an integer timestamp', async () => {
    expect(await runTask({ data: { locations: [buildLocation(5)] } })).toEqual([
      { lat: 59.9, lng: 10.7, timestampMs: 1001, accuracyM: 5 },
    ]);
  });

  test('maps accuracy 0 to null', async () => {
    expect(await runTask({ data: { locations: [buildLocation(0)] } })).toMatchObject([{ accuracyM: null }]);
  });

  test('drops a location with a negative accuracy', async () => {
    expect(await runTask({ data: { locations: [buildLocation(-1)] } })).toEqual([]);
  });

  test('ignores an error event', async () => {
    expect(await runTask({ data: null, error: { code: 0, message: 'Location unknown' } })).toEqual([]);
  });
});

test.each([
  [buildLocation(5), expect.objectContaining({ lat: 59.9 })],
  [buildLocation(-1), null],
  [null, null],
])('getLatestFix converts the last known location %j', async (location, expectedFix) => {
  (Location.getLastKnownPositionAsync as jest.Mock).mockResolvedValue(location);

  expect(await locationAdapter.getLatestFix()).toEqual(expectedFix);
});
