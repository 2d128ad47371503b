import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAgreedRate, buildExpense, buildProfile, buildTrip, createTestId } from '../../test/builders';
import { EDITED_AT, pushChanges, PUSHED_AT } from '../../test/push-fixtures';
import { tagRecords, type Trip } from '../records';
import type { Tombstone } from './protocol';

const trip = buildTrip();
const tombstone: Tombstone = { kind: 'trip', id: createTestId(), updatedAt: EDITED_AT, deleted: true };

describe('conflicts', () => {
  function pushInTurn(edits: Trip[]) {
    return edits.reduce(
      (stored, edit) =>
        pushChanges(tagRecords('trip', [stored]), { upserts: tagRecords('trip', [edit]) }).trips[0] ?? stored,
      trip,
    );
  }

  it('selects the same winner in either order of arrival', () => {
    const edit = fc.record({
      purpose: fc.constantFrom('A', 'B', 'C'),
      updatedAt: fc.constantFrom(EDITED_AT, PUSHED_AT),
    });
    const property = fc.property(fc.array(edit, { minLength: 2, maxLength: 5 }), (changes) => {
      const edits = changes.map((change) => ({ ...trip, ...change }));
      expect(pushInTurn(edits)).toEqual(pushInTurn([...edits].reverse()));
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps the second of two edits from a clock that is a day ahead', () => {
    const edits = [
      { ...trip, purpose: 'B', updatedAt: '2026-06-11T10:00:00.000Z' },
      { ...trip, purpose: 'A', updatedAt: '2026-06-11T10:01:00.000Z' },
    ];
    expect(pushInTurn(edits)).toMatchObject({ purpose: 'A', updatedAt: '2026-06-10T10:00:00.001Z' });
  });

  it('keeps the stored address when an edit has an empty one for the same coordinates', () => {
    expect(pushInTurn([{ ...trip, endAddress: '', updatedAt: EDITED_AT }]).endAddress).toBe('Maridalsveien 600, Oslo');
  });

  it('stores an empty address for other coordinates', () => {
    expect(pushInTurn([{ ...trip, endAddress: '', endLat: 59.95, updatedAt: EDITED_AT }]).endAddress).toBe('');
  });
});

describe('deletions', () => {
  it('supersedes an edit that is later than the deletion', () => {
    const { results } = pushChanges([tombstone], {
      upserts: tagRecords('trip', [buildTrip({ id: tombstone.id, updatedAt: PUSHED_AT })]),
    });
    expect(results).toMatchObject([{ status: 'superseded', current: tombstone }]);
  });

  it('answers a new expense of a deleted trip with a tombstone', () => {
    const { results } = pushChanges([tombstone], {
      upserts: tagRecords('expense', [buildExpense({ tripId: tombstone.id })]),
    });
    expect(results).toMatchObject([{ status: 'superseded', current: { kind: 'expense', deleted: true } }]);
  });

  it('keeps an expense on the merged trip when an edit from before the merge arrives', () => {
    const expense = buildExpense({ tripId: trip.id });
    const versions = [tombstone, ...tagRecords('trip', [trip]), ...tagRecords('expense', [expense])];
    const upserts = tagRecords('expense', [{ ...expense, tripId: tombstone.id, amountNok: 50, updatedAt: PUSHED_AT }]);
    expect(pushChanges(versions, { upserts }).expenses).toMatchObject([{ tripId: trip.id, amountNok: 50 }]);
  });
});

describe('agreed rates', () => {
  const agreedRate = buildAgreedRate({ perKmNok: 5.3 });

  it('prices a trip with a rate of the same push', () => {
    const upserts = [...tagRecords('trip', [trip]), ...tagRecords('agreedRate', [agreedRate])];
    expect(pushChanges([], { upserts }).trips).toMatchObject([{ rateId: agreedRate.id, amountNok: 53 }]);
  });

  it("returns a trip to the table's rate when the agreed rate is deleted", () => {
    const versions = [
      ...tagRecords('agreedRate', [agreedRate]),
      ...tagRecords('trip', [{ ...trip, rateId: agreedRate.id, perKmNok: 5.3, amountNok: 53 }]),
    ];
    expect(pushChanges(versions, { deletions: [{ kind: 'agreedRate', id: agreedRate.id }] }).trips).toEqual([trip]);
  });
});

it("rejects a profile whose id is not the user's", () => {
  const { results } = pushChanges([], { upserts: tagRecords('profile', [buildProfile()]) });
  expect(results).toMatchObject([{ status: 'rejected', code: 'invalid_record', fields: ['id'] }]);
});
