import { describe, expect, it } from 'vitest';
import { buildFavourite, buildTrip } from '../../test/builders';
import { addOffset } from '../track';
import { attachFavourites, findNearestFavourite } from './attach-favourites';

const END = { lat: 60.003, lng: 10.748 };
const VISIT = {
  lat: 59.95,
  lng: 10.748,
  address: '',
  favouriteId: null,
  arrivedAt: '2026-05-04T06:05:00.000Z',
  durationMinutes: 8,
};

function buildFavouriteEastOfEnd(id: string, eastM: number) {
  return buildFavourite({ id, ...addOffset(END, { eastM, northM: 0 }) });
}

describe('findNearestFavourite', () => {
  it.each([
    [149, 'a'],
    [151, undefined],
  ])('at %i m returns %s', (distanceM, expectedId) => {
    expect(findNearestFavourite(END, [buildFavouriteEastOfEnd('a', distanceM)])?.id).toBe(expectedId);
  });

  it('returns the nearest of several', () => {
    expect(findNearestFavourite(END, [buildFavouriteEastOfEnd('a', 90), buildFavouriteEastOfEnd('b', 40)])?.id).toBe(
      'b',
    );
  });

  it('breaks a tie by id', () => {
    expect(findNearestFavourite(END, [buildFavouriteEastOfEnd('b', 40), buildFavouriteEastOfEnd('a', 40)])?.id).toBe(
      'a',
    );
  });

  it('does not match null coordinates', () => {
    const position = { lat: null, lng: null };
    expect(findNearestFavourite(position, [buildFavourite(position)])).toBeUndefined();
  });
});

describe('attachFavourites', () => {
  const endFavourite = buildFavouriteEastOfEnd('end', 100);
  const visitFavourite = buildFavourite({ id: 'visit', lat: VISIT.lat, defaultPurpose: 'Befaring' });

  it("fills the end's favourite and its default purpose", () => {
    expect(attachFavourites(buildTrip({ purpose: '' }), [endFavourite])).toMatchObject({
      favouriteId: 'end',
      purpose: 'Byggemøte',
    });
  });

  it('keeps a typed purpose', () => {
    expect(attachFavourites(buildTrip({ purpose: 'Levering' }), [endFavourite]).purpose).toBe('Levering');
  });

  it('keeps a chosen favourite', () => {
    expect(attachFavourites(buildTrip({ favouriteId: 'chosen' }), [endFavourite]).favouriteId).toBe('chosen');
  });

  it("fills a visit's favourite", () => {
    expect(attachFavourites(buildTrip({ visits: [VISIT] }), [visitFavourite]).visits[0]?.favouriteId).toBe('visit');
  });

  it("takes a visit's default purpose when the end has none", () => {
    const favourites = [{ ...endFavourite, defaultPurpose: '' }, visitFavourite];
    expect(attachFavourites(buildTrip({ purpose: '', visits: [VISIT] }), favourites).purpose).toBe('Befaring');
  });
});
