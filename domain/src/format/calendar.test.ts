import { expect, it } from 'vitest';
import { addMonths, getMonthPeriod, isCalendarDate } from './calendar';

it('ends February of a leap year on the 29th', () => {
  expect(getMonthPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2026-02-28', true],
  ['2026-02-30', false],
  ['2026-13-01', false],
  ['0026-01-01', false],
  ['1.5.2026', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
