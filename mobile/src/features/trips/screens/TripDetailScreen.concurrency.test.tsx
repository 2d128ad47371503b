import { screen } from '@testing-library/react-native';
import { tagRecords, type Trip } from '@veilogg/domain/records';
import { buildSuggestion, buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton } from '../../../../test/support/actions';
import type { TestPhone } from '../../../../test/support/test-phone';
import { renderLogbook, renderTripDetail, saveTrip, waitForLogbook } from '../../../../test/support/trip-actions';
import { commitChanges } from '../../../database/commit-changes';

const draft = buildTrip({ state: 'draft', purpose: '' });
const records = { trip: [draft] };

async function syncRemoteEdit(phone: TestPhone, changes: Partial<Trip>) {
  phone.serverAccount.pushChanges({
    upserts: tagRecords('trip', [{ ...draft, ...changes, updatedAt: '2026-05-20T09:00:00.000Z' }]),
  });
  await phone.account.sync.run();
}

describe('Trip detail, when the trip changes while the form is open', () => {
  it('shows a late address and keeps the typed one', async () => {
    const phone = await renderLogbook({});
    phone.services.network.setConnected(false);
    await commitChanges(phone.account, {
      upserts: tagRecords('trip', [{ ...draft, startAddress: '', endAddress: '' }]),
    });
    await pressButton(/Unknown place →/);
    await fillField('To', 'Lageret');

    phone.services.network.setConnected(true);
    await screen.findByDisplayValue('Storgata 1, Oslo');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { startAddress: 'Storgata 1, Oslo', startLat: 59.913, endAddress: 'Lageret' },
    ]);
  });

  it('keeps both the typed purpose and a synced ferry deduction', async () => {
    const phone = await renderTripDetail({ records });
    await fillField('Purpose', 'Befaring');

    await syncRemoteEdit(phone, { ferryKm: 3, distanceKm: 7, purpose: 'Service' });
    await screen.findByDisplayValue('7.0');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([
      { purpose: 'Befaring', distanceKm: 7, distanceOverrideReason: null },
    ]);
  });

  it('saves what is typed after the change', async () => {
    const phone = await renderTripDetail({ records });
    await syncRemoteEdit(phone, { routeNote: 'Omkjøring' });
    await screen.findByDisplayValue('Omkjøring');

    await fillField('Purpose', 'Befaring');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ purpose: 'Befaring', routeNote: 'Omkjøring' }]);
  });

  it('keeps both a typed passenger and one from an accepted suggestion', async () => {
    const suggestion = buildSuggestion({
      tripId: draft.id,
      kind: 'passenger',
      passedAt: null,
      passengerNames: ['Passasjer To'],
    });
    const phone = await renderTripDetail({ records: { ...records, suggestion: [suggestion] } });
    await pressButton('Add passenger');
    await fillField('Passenger 1', 'Passasjer En');

    await pressButton(/^Accept/);
    await screen.findByDisplayValue('Passasjer To');
    await saveTrip();

    expect(await phone.listRecords('trip')).toMatchObject([{ passengerNames: ['Passasjer En', 'Passasjer To'] }]);
  });

  it('does not count the change as an edit to discard', async () => {
    const phone = await renderTripDetail({ records });
    await syncRemoteEdit(phone, { purpose: 'Service' });
    await screen.findByDisplayValue('Service');

    await pressButton('Back');
    await waitForLogbook();

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('reports a deletion on another device', async () => {
    const phone = await renderTripDetail({ records });
    phone.serverAccount.pushChanges({ deletions: [{ kind: 'trip', id: draft.id }] });
    await phone.account.sync.run();

    expect(await screen.findByText(/has been deleted/)).toBeOnTheScreen();
  });
});
