import { describe, expect, it } from 'vitest';
import { buildFavourite, buildTrip, RATE_TABLES } from '../../test/builders';
import { editTrips } from './edit-trips';

describe('editTrips', () => {
  const context = { rateTables: RATE_TABLES, favourites: [buildFavourite({ id: 'customer' })] };
  const draft = buildTrip({ state: 'draft', purpose: '' });

  it('completes drafts that get a purpose', () => {
    expect(editTrips([draft], { purpose: ' Befaring ' }, context).changedTrips).toMatchObject([
      { state: 'complete', purpose: 'Befaring' },
    ]);
  });

  it('reprices trips that become private', () => {
    expect(editTrips([buildTrip()], { type: 'private' }, context).changedTrips).toMatchObject([{ amountNok: 0 }]);
  });

  it("fills only blank purposes from the favourite's default", () => {
    const { changedTrips } = editTrips([draft, buildTrip()], { favouriteId: 'customer' }, context);
    expect(changedTrips.map((trip) => trip.purpose)).toEqual(['Byggemøte', 'Kundemøte']);
  });

  it('leaves out a reported trip that the edit does not change', () => {
    expect(
      editTrips([buildTrip({ state: 'reported', reportId: 'report' })], { type: 'work' }, context).changedTrips,
    ).toEqual([]);
  });

  it('reports a purpose over 200 characters', () => {
    expect(editTrips([draft], { purpose: 'x'.repeat(201) }, context).issues).toEqual([
      { field: 'purpose', code: 'too_long', max: 200 },
    ]);
  });
});
