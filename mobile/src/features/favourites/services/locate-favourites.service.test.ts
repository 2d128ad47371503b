import { buildFavourite } from '@veilogg/domain/test/builders';
import { createTestPhone } from '../../../../test/support/test-phone';

const OSLO_PLACE = { address: 'Kirkeveien 1, Oslo', lat: 59.913, lng: 10.748 };
const ELVERUM_PLACE = { address: 'Kirkeveien 1, Elverum', lat: 60.881, lng: 11.562 };

async function syncTypedFavourite(address: string) {
  const phone = await createTestPhone({ records: { favourite: [buildFavourite({ address, lat: null, lng: null })] } });
  phone.server.state.places = [OSLO_PLACE, ELVERUM_PLACE];
  await phone.account.sync.run();
  return phone.listRecords('favourite');
}

describe('locateFavourites', () => {
  it('sets the coordinates of a typed address and keeps its text', async () => {
    expect(await syncTypedFavourite('kirkeveien 1 oslo')).toMatchObject([
      { address: 'kirkeveien 1 oslo', lat: 59.913, lng: 10.748 },
    ]);
  });

  it('leaves an ambiguous address without coordinates', async () => {
    expect(await syncTypedFavourite('Kirkeveien 1')).toMatchObject([{ lat: null, lng: null }]);
  });
});
