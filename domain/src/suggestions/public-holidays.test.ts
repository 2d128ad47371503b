import { expect, it } from 'vitest';
import { addDays } from '../format';
import { isPublicHoliday } from './public-holidays';

it('finds the 12 public holidays of 2026', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2026-01-01', index));
  expect(
    dates
      .filter(isPublicHoliday)
      .map((date) => date.slice(5))
      .join(' '),
  ).toBe('01-01 04-02 04-03 04-05 04-06 05-01 05-14 05-17 05-24 05-25 12-25 12-26');
});

it.each(['2024-03-29', '2025-04-18', '2027-03-26', '2030-04-19', '2038-04-23', '2049-04-16', '2076-04-17'])(
  'finds Good Friday on %s',
  (date) => {
    expect(isPublicHoliday(date)).toBe(true);
  },
);
