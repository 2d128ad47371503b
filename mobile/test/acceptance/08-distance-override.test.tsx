import { screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton } from '../support/actions';
import { renderTripDetail, saveTrip } from '../support/trip-actions';

describe('acceptance check 8: distance override', () => {
  const records = { trip: [buildTrip({ state: 'draft' })] };

  it('blocks the save without a reason, and keeps the typed distance', async () => {
    const phone = await renderTripDetail({ records });

    await fillField('Distance', '12,5');
    await pressButton('Save');

    expect(await screen.findByText('Give a reason for changing the distance.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('12,5');
    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'draft', distanceKm: 10 }]);
  });

  it('saves with a reason, and keeps the GPS distance', async () => {
    const phone = await renderTripDetail({ records });

    await fillField('Distance', '12,5');
    await fillField('Reason for the change', 'Tunnel');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { gpsDistanceKm: 10, distanceKm: 12.5, distanceOverrideReason: 'Tunnel', amountNok: 56 },
    ]);
  });
});
