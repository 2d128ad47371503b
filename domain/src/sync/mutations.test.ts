import { expect, it } from 'vitest';
import { sortMutations } from './mutations';

it('sorts a record after those that it refers to, and the deletion of a trip last', () => {
  const expected = [
    { kind: 'vehicle', operation: 'upsert' },
    { kind: 'trip', operation: 'upsert' },
    { kind: 'expense', operation: 'upsert' },
    { kind: 'trip', operation: 'delete' },
  ];
  expect(sortMutations(expected.toReversed())).toEqual(expected);
});
