import { describe, expect, it } from 'vitest';
import { buildFavourite } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import { searchTrips } from './search-trips';

describe('searchTrips', () => {
  const favourite = buildFavourite();
  const { trip } = buildRecordedTrip([{ driveKm: 1 }, { visitMinutes: 5, address: 'Østre vei 2' }, { driveKm: 1 }], {
    favouriteId: favourite.id,
  });

  it.each(['storgata', 'MARIDAL', 'eksempel bygg', 'kundemote', 'østre', 'kundemøte storgata'])(
    'matches %j',
    (query) => {
      expect(searchTrips([trip], query, [favourite])).toEqual([trip]);
    },
  );

  it('requires every word', () => {
    expect(searchTrips([trip], 'storgata bergen', [favourite])).toEqual([]);
  });
});
