import { describe, expect, it } from 'vitest';
import { toggleSelection } from './selection';

const ROW_IDS = ['a', 'b', 'c', 'd'];

function toggleRow(selectedIds: string[], anchorId: string | null, id: string, isRange: boolean) {
  return [...toggleSelection({ ids: new Set(selectedIds), anchorId }, ROW_IDS, id, isRange).ids].sort();
}

describe('toggleSelection', () => {
  it('adds one row without isRange', () => {
    expect(toggleRow(['a'], 'a', 'c', false)).toEqual(['a', 'c']);
  });

  it('extends a range upwards from the anchor', () => {
    expect(toggleRow(['d'], 'd', 'b', true)).toEqual(['b', 'c', 'd']);
  });

  it('clears a range that ends on a selected row', () => {
    expect(toggleRow(ROW_IDS, 'b', 'c', true)).toEqual(['a', 'd']);
  });

  it('ignores an anchor that is no longer a row', () => {
    expect(toggleRow([], 'filtered-out', 'c', true)).toEqual(['c']);
  });
});
