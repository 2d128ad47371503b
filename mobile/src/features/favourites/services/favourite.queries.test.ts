import type { Favourite, Trip } from '@veilogg/domain/records';
import { buildFavourite, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { addOffset } from '@veilogg/domain/track';
import { createTestPhone } from '../../../../test/support/test-phone';
import { listTripsNearFavourite } from './favourite.queries';

const TROMSO = { lat: 69.649, lng: 18.956 };
const NEAR = addOffset(TROMSO, { eastM: 149, northM: 0 });
const FAVOURITE = buildFavourite(TROMSO);
const VISIT = {
  lat: 59.95,
  lng: 10.748,
  address: 'Via',
  favouriteId: null,
  arrivedAt: '2026-05-04T06:05:00.000Z',
  durationMinutes: 8,
};

async function countMatches(favourite: Favourite, overrides: Partial<Trip>): Promise<number> {
  const { account } = await createTestPhone({ records: { trip: [buildTrip(overrides)] } });
  const trips = await account.database.read((database) => listTripsNearFavourite(database, favourite, 10));
  return trips.length;
}

describe('listTripsNearFavourite', () => {
  it.each([
    ['an end that refers to it', { favouriteId: FAVOURITE.id }],
    ['an end 149 m away', { endLat: NEAR.lat, endLng: NEAR.lng }],
    ['a visit that refers to it', { visits: [{ ...VISIT, favouriteId: FAVOURITE.id }] }],
    ['a visit 149 m away', { visits: [{ ...VISIT, ...NEAR }] }],
  ])('includes a trip with %s', async (_description, overrides) => {
    expect(await countMatches(FAVOURITE, overrides)).toBe(1);
  });

  it('excludes a nearby end that has another favourite', async () => {
    expect(await countMatches(FAVOURITE, { endLat: NEAR.lat, endLng: NEAR.lng, favouriteId: createTestId() })).toBe(0);
  });

  it('excludes a trip elsewhere', async () => {
    expect(await countMatches(FAVOURITE, { visits: [VISIT] })).toBe(0);
  });

  it('matches no position for a favourite without coordinates', async () => {
    expect(await countMatches({ ...FAVOURITE, lat: null, lng: null }, { visits: [VISIT] })).toBe(0);
  });
});
