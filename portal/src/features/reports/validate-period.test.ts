import { describe, expect, it } from 'vitest';
import { validatePeriod } from './validate-period';

describe('validatePeriod', () => {
  it('accepts 800 days', () => {
    expect(validatePeriod({ from: '2026-01-01', to: '2028-03-10' })).toEqual([]);
  });

  it('rejects 801 days', () => {
    expect(validatePeriod({ from: '2026-01-01', to: '2028-03-11' })).toEqual([
      { field: 'to', code: 'too_long', max: 800 },
    ]);
  });

  it('rejects an end before the start', () => {
    expect(validatePeriod({ from: '2026-05-02', to: '2026-05-01' })).toEqual([
      { field: 'to', code: 'end_before_start' },
    ]);
  });

  it('rejects text that is not a date', () => {
    expect(validatePeriod({ from: 'mai', to: '2026-05-31' })).toEqual([{ field: 'from', code: 'invalid_date' }]);
  });
});
