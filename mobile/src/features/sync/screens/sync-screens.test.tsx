import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { dropRequest, respondWithProblem } from '../../../../../dev/fakes/faulty-backend';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { renderApp, renderScreens } from '../../../../test/support/render-app';
import { interruptRestore, saveTrips } from '../../../../test/support/sync-actions';
import { listRecords } from '../../../database/record.queries';

async function openSyncStatus() {
  await openTab('Settings');
  await pressButton(/Sync status/);
}

describe('a rejected trip', () => {
  const buildInvalidTrip = () => buildTrip({ purpose: 'x'.repeat(201) });

  it('shows a toast', async () => {
    await saveTrips(await renderApp(), buildInvalidTrip());

    expect(await screen.findByText('A change could not be synced. It is saved on this phone.')).toBeOnTheScreen();
  });

  it('is listed on Home', async () => {
    await saveTrips(await renderApp(), buildInvalidTrip());

    await pressButton('1 change failed to sync');

    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });

  it('can be opened from Sync status and fixed', async () => {
    const phone = await renderApp();
    await saveTrips(phone, buildInvalidTrip());
    await openSyncStatus();

    await pressButton(/Trip: 04\.05\.2026/);
    await fillField('Purpose', 'Kurs');
    await pressButton('Save');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ purpose: 'Kurs' }]);
  });

  it("is reverted to the server's latest version", async () => {
    const trip = buildTrip();
    const phone = await renderApp({ records: { trip: [trip] } });
    await saveTrips(phone, { ...buildInvalidTrip(), id: trip.id });
    phone.serverAccount.writeVersions(tagRecords('trip', [{ ...trip, purpose: 'Kurs' }]));
    await phone.account.sync.run();
    await openSyncStatus();

    await pressButton('Undo the change');
    await pressDialogButton('Undo the change');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    const trips = await phone.account.database.read((database) => listRecords(database, 'trip'));
    expect(trips).toMatchObject([{ purpose: 'Kurs' }]);
  });

  it('cannot be reverted if it is on this phone only', async () => {
    await saveTrips(await renderApp(), buildInvalidTrip());
    await openSyncStatus();

    await screen.findByText('Not synced');
    expect(screen.queryByText('Undo the change')).toBeNull();
  });

  it('syncs on Retry once the server accepts it', async () => {
    const phone = await renderApp();
    phone.backend.setFault('/sync/push', respondWithProblem(400, 'invalid_request'));
    await saveTrips(phone, buildTrip());
    await phone.account.sync.run();
    phone.backend.clearFaults();
    await openSyncStatus();

    await pressButton('Retry');

    await waitFor(() => expect(phone.serverAccount.listRecords('trip')).toHaveLength(1));
  });
});

describe('Sync status', () => {
  it('counts the changes that wait for a connection', async () => {
    const phone = await renderApp();
    phone.backend.setFault('/', dropRequest);
    await saveTrips(phone, buildTrip(), buildTrip());

    await openSyncStatus();

    expect(await screen.findByText('2 changes are waiting')).toBeOnTheScreen();
  });
});

describe('returning to the foreground', () => {
  it("shows another device's trip in the open Logbook", async () => {
    const { serverAccount, services, account } = await renderApp();
    await openTab('Logbook');
    await account.sync.run();
    serverAccount.pushChanges({ upserts: tagRecords('trip', [buildTrip({ purpose: 'Kurs' })]) });

    services.appState.enterForeground();

    expect(await screen.findByRole('button', { name: /Kurs/ })).toBeOnTheScreen();
  });
});

describe('an interrupted restore', () => {
  it('shows its progress, and finishes on Try again', async () => {
    const phone = await interruptRestore();
    await renderScreens(phone);
    expect(await screen.findByText('71%')).toBeOnTheScreen();
    const retryButton = await screen.findByRole('button', { name: 'Try again', disabled: false });

    phone.backend.clearFaults();
    await fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
