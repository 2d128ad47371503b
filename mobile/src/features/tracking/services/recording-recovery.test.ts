import { HOUR_MS, MINUTE_MS } from '@veilogg/domain/format';
import {
  createDrive,
  readProgress,
  startTestRecording,
  stopTestRecording,
} from '../../../../test/support/recording-actions';
import { syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone, type TestPhone } from '../../../../test/support/test-phone';
import { resumeRecording, stopRecording } from './recording.service';

const OTHER_LOGIN = { email: 'other@example.com', password: 'other password' };

/** Records the first 3 km of a 5 km drive, and returns the fixes of the rest. */
async function recordThreeOfFiveKm() {
  const phone = await startTestRecording();
  const { fixes } = createDrive(phone).drive(5000);
  await phone.services.location.deliverFixes(fixes.slice(0, 19));
  return { phone, remainingFixes: fixes.slice(19) };
}

async function expireSession(phone: TestPhone): Promise<void> {
  phone.server.state.tokens.clear();
  await syncUntilFailure(phone);
  await phone.session.mutex.waitForUnlock();
  expect(phone.session.state.getState().status).toBe('signedOut');
}

describe('after the app is killed', () => {
  test('a new process records the rest of the trip', async () => {
    const { phone, remainingFixes } = await recordThreeOfFiveKm();

    await phone.restartProcess();
    await phone.services.location.deliverFixes(remainingFixes);

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 5, signalWarnings: [] }]);
  });

  test('reopening restarts the location updates', async () => {
    const { phone } = await recordThreeOfFiveKm();
    phone.services.location.activeUpdates = null;

    await phone.restartProcess();
    await resumeRecording(phone.account);

    expect(phone.services.location.activeUpdates).toMatchObject({ accuracyMode: 'high' });
  });

  test.each([2, 35, 300])('Stop %i minutes later with no usable fix warns of missing distance', async (minuteCount) => {
    const { phone } = await recordThreeOfFiveKm();
    phone.services.clock.advanceBy(minuteCount * MINUTE_MS);

    await phone.restartProcess();
    await resumeRecording(phone.account);
    await phone.services.location.deliverFixes(createDrive(phone, { accuracyM: 900 }).fixes);

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 3, signalWarnings: ['missing_end'] }]);
  });

  test('reopening 12 hours later saves the draft', async () => {
    const { phone } = await recordThreeOfFiveKm();
    phone.services.clock.advanceBy(12 * HOUR_MS);

    await phone.restartProcess();
    await resumeRecording(phone.account);

    expect(await phone.listRecords('trip')).toMatchObject([{ distanceKm: 3, signalWarnings: ['missing_end'] }]);
  });
});

describe('after a 401 at km 3 of 5', () => {
  test('the same user keeps 5.0 km', async () => {
    const { phone, remainingFixes } = await recordThreeOfFiveKm();
    await expireSession(phone);

    await phone.restartProcess();
    await phone.services.location.deliverFixes(remainingFixes);
    await phone.signIn();

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 5 }]);
  });

  test('another user sees no recording and no trip', async () => {
    const { phone, remainingFixes } = await recordThreeOfFiveKm();
    await expireSession(phone);

    await phone.signIn(phone.server.createAccount(OTHER_LOGIN));
    await phone.services.location.deliverFixes(remainingFixes);

    expect(await readProgress(phone)).toBeNull();
    expect(await stopTestRecording(phone)).toEqual([]);
  });

  test('the location updates end when another user opens the app', async () => {
    const { phone } = await recordThreeOfFiveKm();
    await expireSession(phone);

    await phone.signIn(phone.server.createAccount(OTHER_LOGIN));
    await resumeRecording(phone.account);

    expect(phone.services.location.activeUpdates).toBeNull();
  });
});

describe('with a full disk', () => {
  test('the fixes of a failed write are saved by the next one', async () => {
    const { phone, remainingFixes } = await recordThreeOfFiveKm();
    phone.services.sqlite.setDiskFull(true);
    await expect(phone.services.location.deliverFixes(remainingFixes)).rejects.toThrow();

    phone.services.sqlite.setDiskFull(false);

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 5, estimatedKm: 0 }]);
  });

  test('a failed Stop leaves the recording running', async () => {
    const { phone } = await recordThreeOfFiveKm();
    phone.services.sqlite.setDiskFull(true);

    await expect(stopRecording(phone.account)).rejects.toThrow();

    expect(await readProgress(phone)).toMatchObject({ distanceM: expect.closeTo(3000) });
    expect(phone.services.location.activeUpdates).not.toBeNull();
  });
});

test('Stop works after the permission is revoked', async () => {
  const { phone } = await recordThreeOfFiveKm();
  jest.spyOn(phone.services.location, 'getLatestFix').mockRejectedValue(new Error('Not authorized'));

  expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 3 }]);
});

test('a batch that belongs to no recording ends the location updates', async () => {
  const phone = await createTestPhone();
  await phone.services.location.startUpdates({ accuracyMode: 'high', notice: { title: '', body: '' } });

  await phone.services.location.deliverFixes(createDrive(phone).fixes);

  expect(phone.services.location.activeUpdates).toBeNull();
});
