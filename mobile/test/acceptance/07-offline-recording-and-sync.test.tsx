import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { saveTrip } from '../support/trip-actions';

describe('acceptance check 7: offline recording and sync', () => {
  it('syncs a trip that was saved in airplane mode, and resolves its addresses', async () => {
    const { services, serverAccount } = await renderApp();
    services.network.setConnected(false);
    await pressButton('Start');
    await screen.findByRole('button', { name: 'Stop' });
    await services.location.driveRoute([
      { lat: 59.9, lng: 10.7 },
      { lat: 59.918, lng: 10.7 },
    ]);
    await pressButton('Stop');
    await fillField('Purpose', 'Kundemøte');
    await saveTrip();
    await openTab('Logbook');
    expect(await screen.findByRole('button', { name: /Unknown place/ })).toBeOnTheScreen();
    expect(serverAccount.listRecords('trip')).toEqual([]);

    services.network.setConnected(true);

    expect(await screen.findByRole('button', { name: /Storgata 1/ })).toBeOnTheScreen();
    await waitFor(() =>
      expect(serverAccount.listRecords('trip')).toMatchObject([
        { distanceKm: 2, purpose: 'Kundemøte', startAddress: 'Storgata 1, Oslo', endAddress: 'Storgata 1, Oslo' },
      ]),
    );
    await waitFor(() => expect(serverAccount.tracks.size).toBe(1));
  });
});
