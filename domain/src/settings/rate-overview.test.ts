import { describe, expect, it } from 'vitest';
import { sortRatesLatestFirst, splitRateByTax } from './rate-overview';

describe('splitRateByTax', () => {
  it.each([
    [4.48, { taxFreeNok: 3.5, taxableNok: 0.98 }],
    [3, { taxFreeNok: 3, taxableNok: 0 }],
  ])('splits %d at a limit of 3.5', (perKmNok, expectedSplit) => {
    expect(splitRateByTax(perKmNok, 3.5)).toEqual(expectedSplit);
  });
});

describe('sortRatesLatestFirst', () => {
  it('sorts by descending validFrom', () => {
    expect(sortRatesLatestFirst([{ validFrom: '2023-01-01' }, { validFrom: '2026-01-01' }])[0]?.validFrom).toBe(
      '2026-01-01',
    );
  });
});
