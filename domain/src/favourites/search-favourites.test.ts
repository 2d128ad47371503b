import { describe, expect, it } from 'vitest';
import { buildFavourite } from '../../test/builders';
import { searchFavourites } from './search-favourites';

describe('searchFavourites', () => {
  it('sorts by the Norwegian alphabet', () => {
    const favourites = ['Ås', 'Østby', 'Zahl', 'Ærli', 'berg'].map((name) => buildFavourite({ name }));
    expect(searchFavourites(favourites, '').map(({ name }) => name)).toEqual(['berg', 'Zahl', 'Ærli', 'Østby', 'Ås']);
  });

  it.each(['LAGER', 'ostre vei', 'hente'])('matches %j in the name, address or default purpose', (query) => {
    const favourite = buildFavourite({ name: 'Lageret', address: 'Østre vei 1', defaultPurpose: 'Hente materiell' });
    expect(searchFavourites([buildFavourite(), favourite], query)).toEqual([favourite]);
  });
});
