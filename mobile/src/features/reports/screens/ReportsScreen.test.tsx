import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildExpense, buildRecipient, buildTrip } from '@veilogg/domain/test/builders';
import { buildMayTrips } from '@veilogg/domain/test/report-builders';
import { fillField, pressButton } from '../../../../test/support/actions';
import { expectReportTotal, generateReport, renderReports } from '../../../../test/support/report-actions';
import { saveTrips } from '../../../../test/support/sync-actions';
import { buildReportedRecords, pickDateOrTime, pressRadio } from '../../../../test/support/trip-actions';

test('a period without a complete work trip has no Generate button', async () => {
  await renderReports({ records: { trip: [buildTrip({ type: 'private' })] } });

  expect(await screen.findByText(/needs at least one complete work trip/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate report' })).toBeNull();
});

test('a blank amount disables Generate, and its row opens the editor that fixes it', async () => {
  const trip = buildTrip();
  await renderReports({ records: { trip: [trip], expense: [buildExpense({ tripId: trip.id, amountNok: null })] } });
  expect(await screen.findByRole('button', { name: 'Generate report' })).toBeDisabled();

  await pressButton(/^Parking on 4 May has no amount/);
  await fillField('Amount', '45');
  await pressButton('Save');

  await expectReportTotal('NOK 89.80');
  expect(screen.getByRole('button', { name: 'Generate report' })).toBeEnabled();
});

test('the warning of older trips selects their month', async () => {
  await renderReports({ records: { trip: [buildTrip({ startedAt: '2026-02-03T08:00:00.000Z' })] } });

  await pressButton('1 trip from February 2026 is not reported');

  await expectReportTotal('NOK 44.80');
});

test('the warning of drafts opens Review', async () => {
  await renderReports({ records: { trip: [buildTrip({ state: 'draft', purpose: '' })] } });

  await pressButton('1 incomplete trip is left out');

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen());
});

test('a flagged report whose trips match it again is listed as past', async () => {
  const records = buildReportedRecords([buildTrip()]);
  const report = records.report.map((claim) => ({ ...claim, isChangedAfterSending: true }));

  await renderReports({ records: { ...records, report } });

  expect(await screen.findByText('Past reports')).toBeOnTheScreen();
});

test('an unticked trip is left out of the report', async () => {
  const trip = buildTrip();
  const phone = await renderReports({ records: { trip: [trip, ...buildMayTrips(1, { purpose: 'Kurs' })] } });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Kurs' }));
  await generateReport();

  expect(await phone.listRecords('report')).toMatchObject([{ tripIds: [trip.id] }]);
});

test('a date range selects the trips within it', async () => {
  await renderReports({ records: { trip: buildMayTrips(3) } });

  await pressButton('Choose dates');
  await pickDateOrTime('From', '2026-05-10');

  await expectReportTotal('NOK 89.60');
});

test('Generate again restores the date range of the report', async () => {
  const trip = buildTrip({ startedAt: '2026-05-12T06:00:00.000Z', gpsDistanceKm: null });
  const phone = await renderReports({ records: { trip: [buildTrip(), trip] } });
  await pressButton('Choose dates');
  await pickDateOrTime('From', '2026-05-10');
  await expectReportTotal('NOK 44.80');
  await generateReport();
  await saveTrips(phone, { ...trip, distanceKm: 12 });

  await pressButton('Generate again');

  await expectReportTotal('NOK 53.76');
});

test('the report has the chosen recipient, private trips and language', async () => {
  const recipient = [buildRecipient(), buildRecipient({ name: 'Eksempel Regnskap AS', kind: 'accountant' })];
  const phone = await renderReports({ records: { recipient, trip: [buildTrip(), buildTrip({ type: 'private' })] } });

  await pressButton('To Eksempel AS');
  await pressRadio('Eksempel Regnskap AS');
  await pressButton('Include private');
  await pressButton('Generate report');
  await pressRadio('English');
  await pressButton('Sign and generate');

  await screen.findByRole('button', { name: 'Send' });
  expect(await phone.listRecords('report')).toMatchObject([
    { recipientName: 'Eksempel Regnskap AS', snapshot: { language: 'en', privateLines: [{ distanceKm: 10 }] } },
  ]);
});

describe('the year overview', () => {
  beforeEach(async () => {
    const records = buildReportedRecords([buildTrip()]);
    await renderReports({
      records: { ...records, trip: [...records.trip, ...buildMayTrips(2), buildTrip({ type: 'private' })] },
    });
    await pressButton('Year overview');
  });

  test('sets claimed against unclaimed amounts', async () => {
    expect(await screen.findByText('Reported NOK 44.80 · Not reported NOK 89.60')).toBeOnTheScreen();
  });

  test('sets work against private distance', async () => {
    await pressRadio('Distance');

    expect(await screen.findByText('Work 30.0 km · Private 10.0 km')).toBeOnTheScreen();
  });
});
