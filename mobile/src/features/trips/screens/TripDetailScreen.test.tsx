import { fireEvent, screen } from '@testing-library/react-native';
import { buildExpense, buildFavourite, buildTrip, buildVehicle } from '@veilogg/domain/test/builders';
import { buildRecordedTrip } from '@veilogg/domain/test/recorded-trip';
import { Platform } from 'react-native';
import { fillField, pressButton, pressDialogButton } from '../../../../test/support/actions';
import {
  pickDateOrTime,
  pressRadio,
  renderTripDetail,
  saveTrip,
  waitForLogbook,
} from '../../../../test/support/trip-actions';

const draft = buildTrip({ state: 'draft', purpose: '' });
const records = { trip: [draft] };

describe('Trip detail', () => {
  it('prices 12.3 km with two passengers at 79.70 NOK before saving', async () => {
    await renderTripDetail({ records: { trip: [buildTrip({ distanceKm: 12.3 })] } });
    await pressButton('Add passenger');
    await pressButton('Add passenger');

    expect(await screen.findByText('NOK 79.70')).toBeOnTheScreen();
  });

  it('removes the chosen passenger', async () => {
    const trip = buildTrip({ passengerCount: 2, passengerNames: ['Passasjer En', 'Passasjer To'] });
    const phone = await renderTripDetail({ records: { trip: [trip] } });
    await pressButton('Remove passenger 1');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ passengerCount: 1, passengerNames: ['Passasjer To'] }]);
  });

  it('fills the purpose from a recent one', async () => {
    const earlierTrip = buildTrip({ startedAt: '2026-04-01T06:00:00.000Z', purpose: 'Befaring' });
    await renderTripDetail({ records: { trip: [draft, earlierTrip] } });
    await pressButton('Befaring');

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Befaring');
  });

  it('offers a recent purpose from before 60 drafts', async () => {
    const earlierTrip = buildTrip({ startedAt: '2026-03-01T06:00:00.000Z', purpose: 'Befaring' });
    const aprilDraft = { state: 'draft', purpose: '', startedAt: '2026-04-01T06:00:00.000Z' };
    const aprilDrafts = Array.from({ length: 60 }, () => buildTrip(aprilDraft));
    await renderTripDetail({ records: { trip: [draft, ...aprilDrafts, earlierTrip] } });

    expect(await screen.findByText('Befaring')).toBeOnTheScreen();
  });

  it('attaches a picked favourite with its default purpose', async () => {
    const favourite = buildFavourite();
    const phone = await renderTripDetail({ records: { ...records, favourite: [favourite] } });
    await pressButton('Customer or place');
    await pressRadio('Eksempel Bygg AS');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ favouriteId: favourite.id, purpose: 'Byggemøte' }]);
  });

  it('changes the vehicle', async () => {
    const van = buildVehicle({ regNo: 'CD67890', isDefault: false });
    const phone = await renderTripDetail({ records: { ...records, vehicle: [buildVehicle(), van] } });
    if (Platform.OS === 'ios') await pressButton('Vehicle');
    await fireEvent(await screen.findByTestId('picker-Vehicle'), 'valueChange', van.id);
    if (Platform.OS === 'ios') await pressButton('Done');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ vehicleId: van.id }]);
  });

  it('drops the coordinates of a retyped address', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('To', 'Torget 1, Bergen');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { startLat: 59.913, endAddress: 'Torget 1, Bergen', endLat: null },
    ]);
  });

  it('rejects an end before the start, beside the field and beside Save', async () => {
    await renderTripDetail({ records });
    await pickDateOrTime('End time', '07:59');
    await pressButton('Save');

    expect(await screen.findByText('The end must come after the start.')).toBeOnTheScreen();
    expect(screen.getByText('Not saved. Check: End time')).toBeOnTheScreen();
  });

  it('clears an error when another field resolves it', async () => {
    await renderTripDetail({ records });
    await fillField('Distance', '12');
    await pressButton('Save');
    await screen.findByText(/Not saved/);
    await pressButton(/Use the measured/);

    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  it('saves a trip across the October clock change with its instants intact', async () => {
    const times = { startedAt: '2026-10-25T00:50:12.000Z', endedAt: '2026-10-25T01:10:34.000Z' };
    const phone = await renderTripDetail({
      now: '2026-10-26T10:00:00.000Z',
      records: { trip: [{ ...draft, ...times }] },
    });
    await fillField('Purpose', 'Utrykning');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', ...times }]);
  });

  it('asks before discarding edits', async () => {
    await renderTripDetail({ records });
    await fillField('Purpose', 'Befaring');
    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Befaring');
  });

  it('keeps the input when the write fails', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('Purpose', 'Befaring');
    phone.services.sqlite.setDiskFull(true);
    await pressButton('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Befaring');
  });

  it('deletes the trip with its expenses', async () => {
    const phone = await renderTripDetail({ records: { ...records, expense: [buildExpense({ tripId: draft.id })] } });
    await pressButton('Delete trip');
    await pressDialogButton('Delete');
    await waitForLogbook();

    expect([await phone.listRecords('trip'), await phone.listRecords('expense')]).toEqual([[], []]);
  });
});

describe('Trip detail notices', () => {
  it.each([
    [{ estimatedKm: 2.4 }, /2\.4\skm had no GPS signal/],
    [{ signalWarnings: ['weak_signal' as const] }, /The GPS signal was weak/],
    [{ gpsDistanceKm: 13.2, ferryKm: 3.2 }, /−3\.2\skm/],
  ])('shows for %j the text %s', async (overrides, expectedText) => {
    await renderTripDetail({ records: { trip: [buildTrip(overrides)] } });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('warns when edited times overlap another trip', async () => {
    await renderTripDetail(
      { records: { trip: [draft, buildTrip({ startedAt: '2026-05-04T07:00:00.000Z' })] } },
      /08:00/,
    );
    await pickDateOrTime('End time', '09:05');

    expect(await screen.findByText('Overlaps another trip')).toBeOnTheScreen();
  });
});

describe('Trip detail visits', () => {
  const { trip } = buildRecordedTrip([{ driveKm: 4 }, { visitMinutes: 30 }, { driveKm: 6 }], { trackVersion: null });

  async function openVisit() {
    const phone = await renderTripDetail({ records: { trip: [trip] } });
    await pressButton('Visit at 08:04, 30 min');
    return phone;
  }

  it('renames a visit', async () => {
    const phone = await openVisit();
    await fillField('Name or address', 'Lageret');
    await pressButton('Done');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ visits: [{ address: 'Lageret' }] }]);
  });

  it('removes a visit without changing the distance', async () => {
    const phone = await openVisit();
    await pressButton('Remove visit');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ visits: [], distanceKm: 10 }]);
  });

  it('opens the favourite editor with the address of a visit', async () => {
    await openVisit();
    await pressButton('Save visit as favourite');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Mellomveien 5, Oslo');
  });
});
