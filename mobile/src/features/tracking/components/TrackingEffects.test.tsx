import { screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { pressStart, readProgress } from '../../../../test/support/recording-actions';
import { renderApp, renderScreens } from '../../../../test/support/render-app';
import { saveTrips } from '../../../../test/support/sync-actions';
import { createTestPhone } from '../../../../test/support/test-phone';
import { signOut } from '../../auth/services/sign-out.service';

describe('quick actions', () => {
  test('are registered in the language of the app', async () => {
    const phone = await renderApp({ preferences: { language: 'nb' } });

    await waitFor(() =>
      expect(phone.services.quickActions.actions).toMatchObject([{ title: 'Start tur' }, { title: 'Stopp tur' }]),
    );
  });

  test('the Start action that launches the app starts a trip', async () => {
    const phone = await createTestPhone();
    phone.services.quickActions.chooseAction('start');

    await renderScreens(phone);

    expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('the Stop action opens the draft', async () => {
    const phone = await renderApp();
    await pressStart();

    phone.services.quickActions.chooseAction('stop');

    expect(await screen.findByLabelText('Purpose')).toBeOnTheScreen();
  });

  test('the Stop action shows a message when nothing is being recorded', async () => {
    const phone = await renderApp();

    phone.services.quickActions.chooseAction('stop');

    expect(await screen.findByText('No trip is being recorded.')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('start nothing by default', async () => {
    const phone = await renderApp();

    phone.services.linking.openLink('veilogg://trip/start');

    expect(await screen.findByText(/^A link tried to start or stop a trip/)).toBeOnTheScreen();
    expect(await readProgress(phone)).toBeNull();
  });

  test('start and stop a trip once switched on', async () => {
    const phone = await renderApp({ preferences: { linkAutomation: true } });

    phone.services.linking.openLink('veilogg://trip/start');
    await screen.findByRole('button', { name: 'Stop' });
    phone.services.linking.openLink('veilogg://trip/stop');

    expect(await screen.findByLabelText('Purpose')).toBeOnTheScreen();
  });
});

describe('the monthly reminder', () => {
  const trip = buildTrip();

  async function renderWithReminder() {
    const phone = await renderApp({ records: { trip: [trip, buildTrip({ state: 'reported', reportId: trip.id })] } });
    await waitFor(() => expect(phone.services.notifications.listPending()).toHaveLength(1));
    return phone;
  }

  test('is scheduled for the 2nd of the next month, and counts the unclaimed work trips', async () => {
    const phone = await renderWithReminder();

    expect(phone.services.notifications.listPending()).toMatchObject([
      {
        title: 'Time to send the report for May',
        body: '1 work trip is not reported yet',
        deliverAtMs: Date.parse('2026-06-02T07:00:00Z'),
      },
    ]);
  });

  test('is cancelled when no unclaimed work trip remains', async () => {
    const phone = await renderWithReminder();

    await saveTrips(phone, { ...trip, type: 'private' });

    await waitFor(() => expect(phone.services.notifications.listPending()).toEqual([]));
  });

  test('is cancelled when it is switched off', async () => {
    const phone = await renderWithReminder();

    await phone.session.preferences.update({ monthlyReminder: false });

    await waitFor(() => expect(phone.services.notifications.listPending()).toEqual([]));
  });

  test('is cancelled at sign-out', async () => {
    const phone = await renderWithReminder();

    await signOut(phone.session, phone.account, 'requested');

    expect(phone.services.notifications.listPending()).toEqual([]);
  });
});
