import { screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton, pressDialogButton } from '../../../../test/support/actions';
import {
  buildReportedRecords,
  renderTripDetail,
  saveTrip,
  waitForLogbook,
} from '../../../../test/support/trip-actions';

const records = buildReportedRecords([buildTrip()]);

describe('Trip detail of a reported trip', () => {
  it('neither asks nor writes for a save without changes', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('Distance', '10 km');
    await saveTrip();

    expect(await phone.listRecords('trip')).toEqual(records.trip);
    expect(await phone.listRecords('report')).toMatchObject([{ isChangedAfterSending: false }]);
  });

  it('writes nothing and keeps the input when the driver declines', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('Purpose', 'Befaring');
    await pressButton('Save');
    await pressDialogButton('Cancel');

    expect(await phone.listRecords('trip')).toEqual(records.trip);
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Befaring');
  });

  it('keeps the reportId of a confirmed edit', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('Purpose', 'Befaring');
    await pressButton('Save');
    await pressDialogButton('Change anyway');
    await waitForLogbook();

    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', reportId: records.report[0]?.id }]);
  });

  it('mentions the sent report in the confirmation of a deletion', async () => {
    await renderTripDetail({ records });
    await pressButton('Delete trip');

    expect(await screen.findByText(/affects a trip in a sent report/)).toBeOnTheScreen();
  });
});
