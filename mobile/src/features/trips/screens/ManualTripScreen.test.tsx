import { screen } from '@testing-library/react-native';
import { buildFavourite, buildTrip, buildVehicle } from '@veilogg/domain/test/builders';
import { fillField, pressButton } from '../../../../test/support/actions';
import {
  buildReportedRecords,
  pickDateOrTime,
  renderLogbook,
  renderTripDetail,
  saveTrip,
} from '../../../../test/support/trip-actions';

async function fillManualTrip() {
  await pressButton('Add manual trip');
  await fillField('Purpose', 'Kurs');
  await fillField('From', 'Storgata 1, Oslo');
  await fillField('To', 'Maridalsveien 600, Oslo');
}

describe('a manual trip', () => {
  it('is saved with the default vehicle and without an override reason', async () => {
    const vehicle = buildVehicle();
    const phone = await renderLogbook({ records: { vehicle: [vehicle] } });
    await fillManualTrip();
    await fillField('Distance', '20 km');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { state: 'complete', vehicleId: vehicle.id, gpsDistanceKm: null, amountNok: 89.6 },
    ]);
  });

  it('names the required fields', async () => {
    await renderLogbook({});
    await pressButton('Add manual trip');
    await pressButton('Save');

    expect(await screen.findByText('Not saved. Check: From, To, Distance')).toBeOnTheScreen();
  });

  it('proposes the distance last driven between its places', async () => {
    await renderLogbook({ records: { trip: [buildTrip({ distanceKm: 12.3 })] } });
    await fillManualTrip();
    await pressButton(/Use 12\.3\skm, as on 4 May/);

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('12.3');
  });

  it('gets the favourite and default purpose of a picked destination', async () => {
    await renderLogbook({ records: { favourite: [buildFavourite({ defaultPurpose: 'Byggemøte' })] } });
    await pressButton('Add manual trip');
    await fillField('To', 'bygg');
    await pressButton(/^Eksempel Bygg AS/);

    expect(screen.getByLabelText('Customer or place')).toHaveAccessibilityValue({ text: 'Eksempel Bygg AS' });
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Byggemøte');
  });

  it('links to its month when it is saved outside the month that the Logbook shows', async () => {
    await renderLogbook({});
    await fillManualTrip();
    await fillField('Distance', '20');
    await pickDateOrTime('Start date', '2026-04-30');
    await saveTrip();
    await pressButton('Show April 2026');

    expect(await screen.findByText('Thursday 30 April')).toBeOnTheScreen();
  });

  it('moves its end date with its start date', async () => {
    await renderLogbook({});
    await pressButton('Add manual trip');
    await pickDateOrTime('Start date', '2026-05-11');

    expect(screen.getByLabelText('End date')).toHaveAccessibilityValue({ text: '11.05.2026' });
  });

  it('is dated in the past month that the Logbook shows', async () => {
    await renderLogbook({});
    await pressButton('Previous month');
    await pressButton('Add manual trip');

    expect(await screen.findByLabelText('Start date')).toHaveAccessibilityValue({ text: '30.04.2026' });
  });

  it('is stored once when an expense is added before Save', async () => {
    const phone = await renderLogbook({});
    await fillManualTrip();
    await fillField('Distance', '20');
    await pressButton('Add expense');
    await fillField('Amount', '45');
    await pressButton('Save');
    await screen.findByText('NOK 134.60');
    await saveTrip();

    expect(await phone.listRecords('trip')).toHaveLength(1);
  });
});

describe('a copied trip', () => {
  it('repeats a reported trip today, unclaimed', async () => {
    const phone = await renderTripDetail({ records: buildReportedRecords([buildTrip()]) });
    await pressButton('Repeat this trip');
    await screen.findByText('New trip');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { state: 'reported' },
      { state: 'complete', reportId: null, startedAt: '2026-05-20T06:00:00.000Z', amountNok: 44.8 },
    ]);
  });

  it('saves the edits of the outbound trip and returns with them', async () => {
    const phone = await renderTripDetail({ records: { trip: [buildTrip()] } });
    await fillField('Purpose', 'Befaring');
    await pressButton('Add the return trip');
    await screen.findByText('New trip');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { purpose: 'Befaring', startAddress: 'Storgata 1, Oslo' },
      { purpose: 'Befaring', endAddress: 'Storgata 1, Oslo', gpsDistanceKm: null, distanceKm: 10 },
    ]);
  });
});
