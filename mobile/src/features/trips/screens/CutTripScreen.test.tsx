import { fireEvent, screen } from '@testing-library/react-native';
import type { TrackPoint, Trip } from '@veilogg/domain/records';
import { buildExpense } from '@veilogg/domain/test/builders';
import { buildRecordedTrip } from '@veilogg/domain/test/recorded-trip';
import { pressButton, pressDialogButton } from '../../../../test/support/actions';
import {
  buildReportedRecords,
  renderLogbook,
  renderTripDetail,
  waitForLogbook,
} from '../../../../test/support/trip-actions';

function toTrack({ trip, points }: { trip: Trip; points: TrackPoint[] }) {
  return { tripId: trip.id, trackVersion: trip.trackVersion ?? '', points };
}

const recorded = buildRecordedTrip([{ driveKm: 4 }, { visitMinutes: 30 }, { driveKm: 6 }]);
const options = { records: { trip: [recorded.trip] }, tracks: [toTrack(recorded)] };

describe('Split', () => {
  it("shows both parts' km for the chosen point", async () => {
    await renderTripDetail(options);
    await pressButton(/^Split trip/);
    await fireEvent(await screen.findByLabelText('Point on the route'), 'valueChange', 24);

    expect(screen.getByText('2.5 km')).toBeOnTheScreen();
    expect(screen.getByText('7.5 km')).toBeOnTheScreen();
  });

  it('splits at the visit by default', async () => {
    const phone = await renderTripDetail(options);
    await pressButton(/^Split trip/);
    await pressButton('Split here');
    await waitForLogbook();

    expect(await phone.listRecords('trip')).toMatchObject([
      { distanceKm: 4, endAddress: 'Mellomveien 5, Oslo' },
      { distanceKm: 6, startAddress: 'Mellomveien 5, Oslo' },
    ]);
  });

  it('moves a ticked expense to the second part', async () => {
    const records = { ...options.records, expense: [buildExpense({ tripId: recorded.trip.id })] };
    await renderTripDetail({ ...options, records });
    await pressButton(/^Split trip/);
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Parking' }));
    await pressButton('Split here');

    expect(await screen.findByText('6.0 km · NOK 45.00 in expenses')).toBeOnTheScreen();
  });

  it('asks for a reported trip, and the server keeps both parts claimed', async () => {
    const records = buildReportedRecords([recorded.trip]);
    const phone = await renderTripDetail({ ...options, records });
    await pressButton(/^Split trip/);
    await pressButton('Split here');
    await pressDialogButton('Change anyway');
    await waitForLogbook();
    await phone.account.sync.run();

    const reportId = records.report[0]?.id;
    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ reportId }, { reportId }]);
  });

  it('explains that a track from another device needs a connection', async () => {
    const phone = await renderLogbook(options);
    phone.services.network.setConnected(false);
    await pressButton(/→/);
    await pressButton(/^Split trip/);

    expect(await screen.findByText(/The route is not on this phone yet/)).toBeOnTheScreen();
  });
});

describe('Trim', () => {
  it('removes the end after confirmation, and the open form follows', async () => {
    const phone = await renderTripDetail(options);
    await pressButton(/^Trim the end/);
    await pressButton('End the trip here');
    await pressDialogButton('Remove');

    expect(await screen.findByDisplayValue('4.0')).toBeOnTheScreen();
    expect(await phone.listRecords('trip')).toMatchObject([{ gpsDistanceKm: 4, endedAt: '2026-05-04T06:04:00.000Z' }]);
  });
});

describe('Merge', () => {
  const later = buildRecordedTrip([{ driveKm: 5 }], {
    startedAt: '2026-05-04T07:00:00.000Z',
    startLat: recorded.trip.endLat,
  });
  const tracks = [toTrack(recorded), toTrack(later)];

  it('joins a trip with the previous one and keeps its expense', async () => {
    const records = { trip: [recorded.trip, later.trip], expense: [buildExpense({ tripId: later.trip.id })] };
    const phone = await renderTripDetail({ records, tracks }, /09:00/);
    await pressButton(/^Merge with previous trip/);
    await pressDialogButton('Merge');
    await screen.findByDisplayValue('15.0');
    await phone.account.sync.run();

    const trips = phone.serverAccount.listRecords('trip');
    expect(trips).toMatchObject([{ distanceKm: 15 }]);
    expect(phone.serverAccount.listRecords('expense')).toMatchObject([{ tripId: trips[0]?.id }]);
  });

  it('refuses to join a reported trip with an unclaimed one', async () => {
    const records = buildReportedRecords([recorded.trip]);
    await renderTripDetail({ records: { ...records, trip: [...records.trip, later.trip] }, tracks }, /09:00/);
    await pressButton(/^Merge with previous trip/);

    expect(await screen.findByText(/not in the same report/)).toBeOnTheScreen();
  });
});
