import { describe, expect, it } from 'vitest';
import { parseDate, parseTime } from './parse-date-time';

describe('parseDate', () => {
  it.each(['04.05.2026', '4.5.26', '4/5-2026', ' 4. 5. 2026 ', '040526', '04052026', '2026-05-04'])(
    'reads %j as 4 May 2026',
    (text) => {
      expect(parseDate(text)).toBe('2026-05-04');
    },
  );

  it.each(['', '4.5', '31.04.2026', '05/13/2026', '4.5.202', '4.5.1999'])('returns null for %j', (text) => {
    expect(parseDate(text)).toBeNull();
  });
});

describe('parseTime', () => {
  it.each([
    ['08:05', '08:05'],
    ['8.05', '08:05'],
    ['805', '08:05'],
    ['130', '01:30'],
    ['2359', '23:59'],
    ['kl. 14', '14:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['', '24:00', '8:5', '08:60', '8 pm'])('returns null for %j', (text) => {
    expect(parseTime(text)).toBeNull();
  });
});
