import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildFavourite, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { buildMayTrips } from '@veilogg/domain/test/report-builders';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { restartApp } from '../../../../test/support/render-app';
import { buildReportedRecords, pressRadio, renderLogbook } from '../../../../test/support/trip-actions';
import { commitChanges } from '../../../database/commit-changes';

const workTrip = buildTrip({ purpose: 'Service' });
const privateTrip = buildTrip({ startedAt: '2026-05-05T06:00:00.000Z', type: 'private', purpose: '', amountNok: 0 });
const draft = buildTrip({ startedAt: '2026-05-06T06:00:00.000Z', state: 'draft', purpose: '' });
const records = { trip: [workTrip, privateTrip, draft] };

async function expectRows(...patterns: RegExp[]) {
  const expectedLabels = patterns.map((pattern) => expect.stringMatching(pattern));
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/→/).map((row) => row.props.accessibilityLabel)).toEqual(expectedLabels),
  );
}

describe('Logbook', () => {
  it('shows the empty state', async () => {
    await renderLogbook({});
    expect(await screen.findByText('No trips this month. Press Start when you drive.')).toBeOnTheScreen();
  });

  it("lists trips at the month's edges in their Oslo month only", async () => {
    const startTimes = [
      '2026-04-30T21:50:00.000Z',
      '2026-04-30T22:30:00.000Z',
      '2026-05-31T21:50:00.000Z',
      '2026-05-31T22:30:00.000Z',
    ];
    await renderLogbook({ records: { trip: startTimes.map((startedAt) => buildTrip({ startedAt })) } });
    await expectRows(/31 May 23:50/, /1 May 00:30/);

    await pressButton('Previous month');
    await expectRows(/30 April 23:50/);
  });

  it('totals the allowance and expenses of work trips', async () => {
    const expense = [buildExpense({ tripId: workTrip.id }), buildExpense({ tripId: privateTrip.id })];
    await renderLogbook({ records: { ...records, expense } });
    expect(await screen.findByText('NOK 134.60')).toBeOnTheScreen();
  });

  it('remembers the filter after a restart', async () => {
    const phone = await renderLogbook({ records });
    await pressButton('Incomplete');
    await expectRows(/6 May/);

    await restartApp(phone);
    await openTab('Logbook');
    await expectRows(/6 May/);
  });

  it('marks a reported trip', async () => {
    await renderLogbook({ records: buildReportedRecords([workTrip]) });
    expect(await screen.findByText('Reported')).toBeOnTheScreen();
  });

  it('marks a trip that the server rejected', async () => {
    const phone = await renderLogbook({});
    await commitChanges(phone.account, { upserts: tagRecords('trip', [buildTrip({ vehicleId: createTestId() })]) });
    await phone.account.sync.run();
    expect(await screen.findByText('Failed to sync')).toBeOnTheScreen();
  });

  it('renders only a window of a long month', async () => {
    await renderLogbook({ records: { trip: buildMayTrips(150) } });
    expect((await screen.findAllByLabelText(/→/)).length).toBeLessThan(30);
  });

  it('deletes a swiped trip after confirmation', async () => {
    const phone = await renderLogbook({ records: { trip: [workTrip] } });
    await fireEvent.press(await screen.findByText('Delete', { includeHiddenElements: true }));
    await pressDialogButton('Delete');

    await expectRows();
    expect(await phone.listRecords('trip')).toEqual([]);
  });

  it("asks before deleting through a screen reader's action", async () => {
    const phone = await renderLogbook({ records: { trip: [workTrip] } });
    await fireEvent(await screen.findByLabelText(/→/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressDialogButton('Cancel');

    expect(await phone.listRecords('trip')).toHaveLength(1);
  });
});

describe('Logbook search', () => {
  it('finds a customer in an earlier month', async () => {
    const favourite = buildFavourite();
    const marchTrip = buildTrip({ startedAt: '2026-03-02T08:00:00.000Z', favouriteId: favourite.id });
    await renderLogbook({ records: { favourite: [favourite], trip: [workTrip, marchTrip] } });
    await pressButton('Search');
    await fillField('Place, customer or purpose', 'eksempel BYGG');

    await expectRows(/2 March/);
  });

  it('extends to all years on request', async () => {
    await renderLogbook({ records: { trip: [buildTrip({ startedAt: '2024-03-02T08:00:00.000Z' })] } });
    await pressButton('Search');
    await fillField('Place, customer or purpose', 'kundemote');
    await pressButton('Search all years');

    await expectRows(/2 March/);
  });
});

describe('Logbook selection', () => {
  it('sets the purpose of the selected trips only', async () => {
    await renderLogbook({ records });
    await fireEvent(await screen.findByLabelText(/6 May/), 'longPress');
    await fireEvent.press(screen.getByRole('checkbox', { name: /4 May/ }));
    await pressButton('Change');
    await fillField('Purpose', 'Befaring');
    await pressButton('Save');

    await expectRows(/Befaring.*Complete/, /Private, NOK/, /Befaring.*Complete/);
  });

  it('deletes no trip that the filter hides', async () => {
    const phone = await renderLogbook({ records, preferences: { logbookFilter: 'work' } });
    await pressButton('Select trips');
    await pressButton('Select all');
    await pressButton('Delete');
    await pressDialogButton('Delete');

    await expectRows();
    expect(await phone.listRecords('trip')).toMatchObject([{ type: 'private' }]);
  });

  it('asks before changing a reported trip', async () => {
    await renderLogbook({ records: buildReportedRecords([workTrip]) });
    await pressButton('Select trips');
    await pressButton('Select all');
    await pressButton('Change');
    await pressRadio('Private');
    await pressButton('Save');
    await pressDialogButton('Change anyway');

    await expectRows(/Private.*Changed after sending/);
  });
});
