import { describe, expect, it } from 'vitest';
import { buildFavourite } from '../../test/builders';
import { applyFavouriteForm, createFavourite, toFavouriteFormValues } from './favourite-form';

describe('createFavourite', () => {
  it('starts from the given place', () => {
    const place = { address: 'Storgata 1, Oslo', lat: 59.913, lng: 10.748 };
    expect(createFavourite('id', { place })).toMatchObject({ ...place, name: '' });
  });
});

describe('applyFavouriteForm', () => {
  const favourite = buildFavourite();
  const values = toFavouriteFormValues(favourite);

  it('returns the same record for unedited values', () => {
    expect(applyFavouriteForm(favourite, values)).toEqual({ record: favourite, issues: [] });
  });

  it('normalises pasted text', () => {
    expect(applyFavouriteForm(favourite, { ...values, name: ' A\u030as \t Bygg\n' }).record.name).toBe('Ås Bygg');
  });

  it('reports a blank address on the place field', () => {
    const place = { address: ' ', lat: null, lng: null };
    expect(applyFavouriteForm(favourite, { ...values, place }).issues).toEqual([{ field: 'place', code: 'required' }]);
  });
});
