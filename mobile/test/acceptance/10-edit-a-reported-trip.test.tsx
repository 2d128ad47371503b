import { screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { fillField, openTab, pressButton, pressDialogButton } from '../support/actions';
import { buildReportedRecords, renderTripDetail, waitForLogbook } from '../support/trip-actions';

test('editing a reported trip asks for confirmation and flags its report', async () => {
  const phone = await renderTripDetail({ records: buildReportedRecords([buildTrip()]) });

  await fillField('Purpose', 'Befaring');
  await pressButton('Save');
  expect(await screen.findByText('Change a reported trip?')).toBeOnTheScreen();
  await pressDialogButton('Change anyway');
  await waitForLogbook();
  await openTab('Reports');

  expect(await screen.findByRole('button', { name: /^May 2026, .*, Changed after sending$/ })).toBeOnTheScreen();
  expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', purpose: 'Befaring' }]);
});
