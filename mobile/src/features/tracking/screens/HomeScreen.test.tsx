import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@veilogg/domain/format';
import { buildExpense, buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton } from '../../../../test/support/actions';
import { createDrive, deliverEachFix, pressStart, pressStop } from '../../../../test/support/recording-actions';
import { renderApp, restartApp } from '../../../../test/support/render-app';
import type { TestPhone } from '../../../../test/support/test-phone';
import type { LocationAccess } from '../../../platform/location/location.types';

const DRAFT = { state: 'draft', purpose: '' } as const;

/** As when the user returns from the system settings. */
async function changeAccess(phone: TestPhone, changes: Partial<LocationAccess>): Promise<void> {
  await screen.findByRole('button', { name: /^(Start|Stop)$/ });
  Object.assign(phone.services.location.access, changes);
  phone.services.appState.enterForeground();
}

async function renderRecording(): Promise<TestPhone> {
  const phone = await renderApp();
  await pressStart();
  return phone;
}

describe('while idle', () => {
  test('shows the totals of the month', async () => {
    const trips = [buildTrip(), buildTrip(), buildTrip({ startedAt: '2026-04-30T10:00:00.000Z' })];
    await renderApp({ records: { trip: trips, expense: trips.map(({ id }) => buildExpense({ tripId: id })) } });

    expect(await screen.findByText('NOK 89.60')).toBeOnTheScreen();
    expect(screen.getByText('20.0 km')).toBeOnTheScreen();
    expect(screen.getByText('NOK 90.00')).toBeOnTheScreen();
  });

  test('counts the drafts of the oldest month that has any', async () => {
    const startTimes = ['2026-03-02T10:00:00.000Z', '2026-03-31T21:30:00.000Z', '2026-03-31T22:30:00.000Z'];
    await renderApp({ records: { trip: startTimes.map((startedAt) => buildTrip({ ...DRAFT, startedAt })) } });

    expect(await screen.findByRole('button', { name: '2 trips to review, From March 2026' })).toBeOnTheScreen();
  });

  test.each([
    [{ isPrecise: false }, 'Precise location is off', 'app'],
    [{ isServiceEnabled: false }, 'Location is switched off', 'location'],
  ])('the access %j disables Start, with its own message and link', async (access, title, expectedSettings) => {
    const phone = await renderApp();

    await changeAccess(phone, access);
    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(phone.services.linking.openedSettings).toEqual([expectedSettings]);
  });

  test('"while using" shows a warning, and Start still starts the background updates', async () => {
    const phone = await renderApp();
    await changeAccess(phone, { permission: 'whileUsing' });

    await pressStart();

    expect(await screen.findByText(/Tracking stops in the background/)).toBeOnTheScreen();
    expect(phone.services.location.activeUpdates).not.toBeNull();
  });

  test('Start records nothing when the user refuses the prompt', async () => {
    const phone = await renderApp();
    await changeAccess(phone, { permission: 'undetermined' });
    phone.services.location.promptAnswer = 'denied';

    await pressButton('Start');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    expect(phone.services.location.activeUpdates).toBeNull();
  });

  test('Start requests the notification permission', async () => {
    const phone = await renderRecording();

    await waitFor(() => expect(phone.services.notifications.wasPermissionRequested).toBe(true));
  });

  test('a Start that cannot be saved shows an error', async () => {
    const phone = await renderApp();
    phone.services.sqlite.setDiskFull(true);

    await pressButton('Start');

    expect(await screen.findByText(/The trip did not start/)).toBeOnTheScreen();
  });
});

describe('while recording', () => {
  test('shows the distance, the elapsed time, the place and the map', async () => {
    const phone = await renderRecording();

    await phone.services.location.deliverFixes(createDrive(phone).drive(2500).fixes);

    for (const text of ['Recording', '2.5 km', '0:02:30', 'Storgata 1, Oslo']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Map of the route')).toBeOnTheScreen();
  });

  test('looks the place up once in 30 s', async () => {
    const phone = await renderRecording();
    const requestJson = jest.spyOn(phone.account.api, 'requestJson');

    for (const [index, fix] of createDrive(phone, { intervalS: 5 }).drive(500, 72).fixes.entries()) {
      await phone.services.location.deliverFixes([fix]);
      await screen.findByText(`0.${index} km`);
    }

    expect(requestJson.mock.calls.filter(([, path]) => path === '/geo/reverse')).toHaveLength(1);
  });

  test('shows "Unknown place" offline', async () => {
    const phone = await renderRecording();
    phone.services.network.setConnected(false);

    await phone.services.location.deliverFixes(createDrive(phone).drive(1000).fixes);

    expect(await screen.findByText('Unknown place')).toBeOnTheScreen();
  });

  test('a double tap on Start gives one trip', async () => {
    const phone = await renderRecording();
    phone.services.clock.advanceBy(200);

    await pressButton('Stop');
    await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);
    await pressStop();

    expect(await phone.listRecords('trip')).toMatchObject([{ distanceKm: 2 }]);
  });

  test('Stop without any fix gives a draft that can be completed', async () => {
    const phone = await renderRecording();
    phone.services.clock.advanceBy(10 * MINUTE_MS);
    await pressStop();

    await fillField('Purpose', 'Befaring');
    await fillField('Distance', '8');
    await fillField('Reason for the change', 'Ingen GPS');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', distanceKm: 8 }]),
    );
  });

  test('Start and Stop each give haptic feedback', async () => {
    const phone = await renderRecording();
    phone.services.clock.advanceBy(MINUTE_MS);

    await pressStop();

    expect(phone.services.haptics.signalCount).toBe(2);
  });

  test('shows a pause with its arrival time', async () => {
    const phone = await renderRecording();

    await phone.services.location.deliverFixes(createDrive(phone).drive(5000).stand(16).fixes);

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(screen.getByText(/^Parked since 12:05/)).toBeOnTheScreen();
  });

  test('shows the age of the last fix when the signal is lost', async () => {
    const phone = await renderRecording();
    await phone.services.location.deliverFixes(createDrive(phone).drive(1000).fixes);

    phone.services.clock.advanceBy(4 * MINUTE_MS);

    expect(await screen.findByText(/^Last position 4 min ago/)).toBeOnTheScreen();
  });

  test('shows a failed write in place of "Recording"', async () => {
    const phone = await renderRecording();
    phone.services.sqlite.setDiskFull(true);

    await expect(deliverEachFix(phone, createDrive(phone).fixes)).rejects.toThrow();

    expect(await screen.findByText('Not recording')).toBeOnTheScreen();
    expect(screen.getByText(/^Positions cannot be saved/)).toBeOnTheScreen();
  });

  test('offers a retry when the phone refuses to start the updates', async () => {
    const phone = await renderApp();
    jest.spyOn(phone.services.location, 'startUpdates').mockRejectedValueOnce(new Error('Not in the foreground'));
    await pressStart();

    await pressButton('Try again');

    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('resumes when a revoked permission is granted again', async () => {
    const phone = await renderRecording();
    phone.services.location.activeUpdates = null;
    await changeAccess(phone, { permission: 'denied' });
    await screen.findByText('Not recording');

    await changeAccess(phone, { permission: 'always' });

    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
    expect(phone.services.location.activeUpdates).not.toBeNull();
  });

  test('shows the distance driven in the background on return', async () => {
    const phone = await renderRecording();
    phone.services.appState.enterBackground();
    await phone.services.location.deliverFixes(createDrive(phone).drive(3000).fixes);

    phone.services.appState.enterForeground();

    expect(await screen.findByText('3.0 km')).toBeOnTheScreen();
  });

  test('shows the recording again after a restart', async () => {
    const phone = await renderRecording();
    await phone.services.location.deliverFixes(createDrive(phone).drive(3000).fixes);

    await restartApp(phone);

    expect(await screen.findByText('3.0 km')).toBeOnTheScreen();
  });
});
