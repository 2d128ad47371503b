import { screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { openTab } from '../support/actions';
import { expectReportTotal } from '../support/report-actions';
import { pressRadio, renderTripDetail, saveTrip } from '../support/trip-actions';

test('a trip that is marked private has the amount 0 and leaves the report preview', async () => {
  const trip = buildTrip({ purpose: 'Befaring', startedAt: '2026-05-05T06:00:00.000Z' });
  const phone = await renderTripDetail({ records: { trip: [buildTrip(), trip] } }, /Befaring/);

  await pressRadio('Private');
  await saveTrip();
  await openTab('Reports');

  expect(await phone.listRecords('trip')).toContainEqual(expect.objectContaining({ id: trip.id, amountNok: 0 }));
  await expectReportTotal('NOK 44.80');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Kundemøte');
});
