import { screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { fillField } from '../support/actions';
import { pressRadio, renderTripDetail, saveTrip } from '../support/trip-actions';

describe('acceptance check 2: complete a work trip', () => {
  it('completes a draft of 10.0 km at 44.80 NOK', async () => {
    const phone = await renderTripDetail({
      records: { trip: [buildTrip({ state: 'draft', purpose: '', type: 'private', amountNok: 0 })] },
    });

    await pressRadio('Work');
    await fillField('Purpose', 'Kundemøte');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', type: 'work', amountNok: 44.8 }]);
    expect(
      await screen.findByRole('button', { name: /Work, Kundemøte, NOK\s44\.80, 10\.0\skm, Complete/ }),
    ).toBeOnTheScreen();
  });
});
