import { expect, it } from 'vitest';
import { formatDayAndMonth, formatPeriod, formatWeekdayAndDate } from './format-date';

it.each([
  ['nb', '3. mai'],
  ['en', '3 May'],
])('formats a day and month in %s', (language, expected) => {
  expect(formatDayAndMonth('2026-05-03', language)).toBe(expected);
});

it('names the month for a period of one whole month', () => {
  expect(formatPeriod({ from: '2026-05-01', to: '2026-05-31' }, 'nb')).toBe('mai 2026');
});

it('gives both dates for any other period', () => {
  expect(formatPeriod({ from: '2026-05-01', to: '2026-05-30' }, 'nb')).toBe('01.05.2026–30.05.2026');
});

it('formats a date with its weekday', () => {
  expect(formatWeekdayAndDate('2026-05-03', 'nb')).toBe('søndag 3. mai');
});
