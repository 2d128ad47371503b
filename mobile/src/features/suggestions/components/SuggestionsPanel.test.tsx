import { screen, waitFor } from '@testing-library/react-native';
import type { RecordKind, Suggestion } from '@veilogg/domain/records';
import { buildSuggestion, buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton, pressDialogButton } from '../../../../test/support/actions';
import type { TestPhone } from '../../../../test/support/test-phone';
import { buildReportedRecords, renderTripDetail, saveTrip } from '../../../../test/support/trip-actions';

const FERRY = { kind: 'ferry', label: 'Sørkaia – Nordkaia', estimatedNok: null, ferryKm: 8 } as const;
const FERRY_TRIP = buildTrip({ gpsDistanceKm: 18, ferryKm: 8, distanceKm: 10 });

function renderPanel(suggestions: Partial<Suggestion>[], trip = buildTrip()) {
  const suggestion = suggestions.map((overrides) => buildSuggestion({ ...overrides, tripId: trip.id }));
  return renderTripDetail({ records: { trip: [trip], suggestion } });
}

function expectRecords(phone: TestPhone, kind: RecordKind, expected: object[]) {
  return waitFor(async () => expect(await phone.listRecords(kind)).toMatchObject(expected));
}

it('hides the panel when its last suggestion is dismissed', async () => {
  await renderPanel([{}]);
  await pressButton('Dismiss: Ring 1 Nord');
  await waitFor(() => expect(screen.queryByText('Suggestions')).toBeNull());
});

it('accepts all suggestions at once', async () => {
  const phone = await renderPanel([{}, FERRY], FERRY_TRIP);
  await pressButton('Accept all');
  await expectRecords(phone, 'suggestion', [{ status: 'accepted' }, { status: 'accepted' }]);
});

it('leaves an uncertain suggestion open when the others are accepted', async () => {
  const phone = await renderPanel([{}, {}, { label: 'Tunnelen', isUncertain: true }]);
  await pressButton('Accept the certain ones');
  await expectRecords(phone, 'expense', [{ note: 'Ring 1 Nord' }, { note: 'Ring 1 Nord' }]);
});

it('keeps showing the deduction of a free ferry', async () => {
  await renderPanel([FERRY], FERRY_TRIP);
  await pressButton(/^No fare/);
  await waitFor(() => expect(screen.queryByText('No fare')).toBeNull());
  expect(screen.getByText(/8\.0\skm deducted/)).toBeOnTheScreen();
});

it('claims the whole distance after "I did not take a ferry"', async () => {
  const phone = await renderPanel([FERRY], FERRY_TRIP);
  await pressButton('I did not take a ferry');
  await screen.findByDisplayValue('18.0');
  await saveTrip();
  await expectRecords(phone, 'trip', [{ distanceKm: 18, ferryKm: 0, amountNok: 80.64 }]);
});

it('adds passengers without losing an unsaved purpose', async () => {
  const phone = await renderPanel([{ kind: 'passenger', label: 'Passasjer En', passengerNames: ['Passasjer En'] }]);
  await fillField('Purpose', 'Befaring');
  await pressButton('Accept: Passasjer En');
  await screen.findByDisplayValue('Passasjer En');
  await saveTrip();
  await expectRecords(phone, 'trip', [{ purpose: 'Befaring', passengerCount: 1, amountNok: 54.8 }]);
});

it('asks before adding an expense to a reported trip', async () => {
  const trip = buildTrip();
  const phone = await renderTripDetail({
    records: { ...buildReportedRecords([trip]), suggestion: [buildSuggestion({ tripId: trip.id })] },
  });
  await pressButton('Accept: Ring 1 Nord');
  await pressDialogButton('Change anyway');
  await expectRecords(phone, 'report', [{ isChangedAfterSending: true }]);
});

it('fills the amount of an accepted toll from its price hint', async () => {
  const phone = await renderPanel([{}]);
  await pressButton('Accept: Ring 1 Nord');
  await pressButton(/^Toll, .*Ring 1 Nord/);
  await pressButton(/^List price NOK\s38\.00/);
  await pressButton('Save');
  await expectRecords(phone, 'expense', [{ amountNok: 38 }]);
});

it('sets the amount of an accepted toll without leaving the trip', async () => {
  const phone = await renderPanel([{}]);
  await pressButton('Accept: Ring 1 Nord');
  await pressButton(/^List price NOK\s38\.00/);
  await expectRecords(phone, 'expense', [{ amountNok: 38 }]);
  await waitFor(() => expect(screen.queryByText('Suggestions')).toBeNull());
});

it('counts the open suggestions beside Save', async () => {
  await renderPanel([{}, {}, { status: 'dismissed' }]);
  expect(screen.getByRole('button', { name: '2 suggestions' })).toBeOnTheScreen();
});
