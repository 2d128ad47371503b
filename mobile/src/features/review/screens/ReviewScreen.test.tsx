import { fireEvent, screen } from '@testing-library/react-native';
import { buildSuggestion, buildTrip } from '@veilogg/domain/test/builders';
import { buildDraft } from '@veilogg/domain/test/proposal-fixtures';
import { fillField, pressButton } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/render-app';

const KNOWN_DRAFT = buildDraft();
const NEW_DRAFT = buildDraft({ startedAt: '2026-05-13T06:00:00.000Z', endAddress: 'Nyveien 5', endLat: 59.83 });

async function openReview() {
  const suggestion = buildSuggestion({ tripId: KNOWN_DRAFT.id, passedAt: KNOWN_DRAFT.startedAt });
  const phone = await renderApp({ records: { trip: [buildTrip(), KNOWN_DRAFT, NEW_DRAFT], suggestion: [suggestion] } });
  await pressButton(/^2 trips/);
  await screen.findByText('As on 4 May');
  const findTrip = async ({ id }) => (await phone.listRecords('trip')).find((trip) => trip.id === id);
  return { phone, findTrip };
}

async function confirmKnownRoute() {
  await pressButton(/^Confirm .*Maridalsveien/);
  await screen.findByText('1 trip confirmed');
}

it('saves nothing before the driver confirms', async () => {
  const { findTrip } = await openReview();
  expect(await findTrip(KNOWN_DRAFT)).toMatchObject({ state: 'draft', purpose: '' });
});

it('confirms one group and leaves the others', async () => {
  const { findTrip } = await openReview();
  await fillField('Purpose', 'Befaring');
  await confirmKnownRoute();
  expect(await findTrip(KNOWN_DRAFT)).toMatchObject({ state: 'complete', purpose: 'Kundemøte' });
  expect(await findTrip(NEW_DRAFT)).toMatchObject({ state: 'draft' });
});

it('saves a changed proposal', async () => {
  const { findTrip } = await openReview();
  await pressButton('Change');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'Private' })[1]);
  await confirmKnownRoute();
  expect(await findTrip(KNOWN_DRAFT)).toMatchObject({ state: 'complete', type: 'private', amountNok: 0 });
});

it('restores the draft and removes its toll on Undo', async () => {
  const { phone, findTrip } = await openReview();
  await confirmKnownRoute();
  await pressButton('Undo');
  await screen.findByText('As on 4 May');
  expect(await findTrip(KNOWN_DRAFT)).toMatchObject({ state: 'draft', purpose: '' });
  expect(await phone.listRecords('expense')).toEqual([]);
});

it('syncs one toll when a group is confirmed again after Undo', async () => {
  const { phone } = await openReview();
  await confirmKnownRoute();
  await pressButton('Undo');
  await screen.findByText('As on 4 May');
  await phone.account.sync.run();
  await confirmKnownRoute();
  await phone.account.sync.run();
  const secondPhone = await phone.addSecondPhone();
  expect(await secondPhone.listRecords('expense')).toMatchObject([{ kind: 'toll', amountNok: 38 }]);
});

it('asks before discarding a typed purpose', async () => {
  await openReview();
  await fillField('Purpose', 'Befaring');
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
