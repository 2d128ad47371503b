import { screen } from '@testing-library/react-native';
import { buildFavourite, buildTrip } from '@veilogg/domain/test/builders';
import { fillField, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/render-app';
import type { TestPhoneOptions } from '../../../../test/support/test-phone';

const PLACE = { address: 'Storgata 1, Oslo', lat: 59.913, lng: 10.748 };

async function openFavourites(records?: TestPhoneOptions['records']) {
  const phone = await renderApp({ records });
  phone.server.state.places = [PLACE];
  await pressButton(/^Favourites/);
  return phone;
}

async function fillNewFavourite(address: string) {
  await pressButton('Add favourite');
  await fillField('Name', 'Kontoret');
  await fillField('Address', address);
}

async function saveFavourite() {
  await pressButton('Save');
  await screen.findByText('Customers');
}

describe('FavouritesScreen', () => {
  it('filters by the search text', async () => {
    await openFavourites({ favourite: [buildFavourite(), buildFavourite({ name: 'Østre lager', kind: 'place' })] });
    await fillField('Search favourites', 'ostre');
    expect(screen.getByText('Østre lager')).toBeOnTheScreen();
    expect(screen.queryByText('Eksempel Bygg AS')).toBeNull();
  });

  it('renders a long list a page at a time', async () => {
    await openFavourites({ favourite: Array.from({ length: 32 }, () => buildFavourite()) });
    expect(await screen.findAllByText('Eksempel Bygg AS')).toHaveLength(30);
    await pressButton('Show 2 more');
    expect(screen.getAllByText('Eksempel Bygg AS')).toHaveLength(32);
  });
});

describe('FavouriteEditorScreen', () => {
  it('saves the coordinates of a chosen search result', async () => {
    const phone = await openFavourites();
    await fillNewFavourite('storg');
    await pressButton(PLACE.address);
    await saveFavourite();
    expect(await phone.listRecords('favourite')).toMatchObject([{ name: 'Kontoret', ...PLACE }]);
  });

  it('saves a typed address while the search is unreachable', async () => {
    const phone = await openFavourites();
    phone.services.network.setConnected(false);
    await fillNewFavourite('Storgata 1');
    await screen.findByText(/Address search is not available/);
    await saveFavourite();
    expect(await phone.listRecords('favourite')).toMatchObject([{ address: 'Storgata 1', lat: null }]);
  });

  it('drops the coordinates of a replaced address', async () => {
    const phone = await openFavourites({ favourite: [buildFavourite()] });
    await pressButton(/^Eksempel Bygg AS/);
    await fillField('Address', 'Annen vei 2');
    await saveFavourite();
    expect(await phone.listRecords('favourite')).toMatchObject([{ address: 'Annen vei 2', lat: null, lng: null }]);
  });

  it('opens the trip of a visit', async () => {
    await openFavourites({ favourite: [buildFavourite()], trip: [buildTrip()] });
    await pressButton(/^Eksempel Bygg AS/);
    await pressButton(/^04.05.2026, 08:20/);
    expect(await screen.findByLabelText('Purpose')).toHaveDisplayValue('Kundemøte');
  });

  it('loads older visits on request', async () => {
    const trip = Array.from({ length: 11 }, (_, index) =>
      buildTrip({ startedAt: `2026-04-${10 + index}T06:00:00.000Z` }),
    );
    await openFavourites({ favourite: [buildFavourite()], trip });
    await pressButton(/^Eksempel Bygg AS/);
    await screen.findByText('11.04.2026');
    expect(screen.queryByText('10.04.2026')).toBeNull();
    await pressButton('Show more');
    expect(await screen.findByText('10.04.2026')).toBeOnTheScreen();
  });

  it('keeps the trips of a deleted favourite', async () => {
    const favourite = buildFavourite();
    const phone = await openFavourites({ favourite: [favourite], trip: [buildTrip({ favouriteId: favourite.id })] });
    await pressButton(/^Eksempel Bygg AS/);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await screen.findByText('No favourites yet');
    expect(await phone.listRecords('trip')).toHaveLength(1);
  });
});
