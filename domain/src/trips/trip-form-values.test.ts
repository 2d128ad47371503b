import { describe, expect, it } from 'vitest';
import { buildFavourite } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import { applyVisitEdits, getPurposeForFavourite } from './trip-form-values';

describe('applyVisitEdits', () => {
  const { visits } = buildRecordedTrip([{ driveKm: 1 }, { visitMinutes: 5 }, { driveKm: 1 }]).trip;
  const arrivedAt = '2026-05-04T06:01:00.000Z';

  it('removes a visit whose last edit has a null address', () => {
    expect(
      applyVisitEdits(visits, [
        { arrivedAt, address: 'Lageret' },
        { arrivedAt, address: null },
      ]),
    ).toEqual([]);
  });

  it('ignores an edit of a visit that no longer exists', () => {
    expect(applyVisitEdits(visits, [{ arrivedAt: '2026-05-04T09:00:00.000Z', address: null }])).toEqual(visits);
  });
});

describe('getPurposeForFavourite', () => {
  const favourites = [
    buildFavourite({ id: 'a', defaultPurpose: 'Byggemøte' }),
    buildFavourite({ id: 'b', defaultPurpose: 'Service' }),
  ];

  it.each([
    ['', 'Service'],
    ['Byggemøte', 'Service'],
    ['Befaring', 'Befaring'],
  ])('turns the purpose %j into %j', (purpose, expectedPurpose) => {
    expect(getPurposeForFavourite({ purpose, favouriteId: 'a' }, 'b', favourites)).toBe(expectedPurpose);
  });

  it('keeps the purpose when the favourite is removed', () => {
    expect(getPurposeForFavourite({ purpose: 'Byggemøte', favouriteId: 'a' }, null, favourites)).toBe('Byggemøte');
  });
});
