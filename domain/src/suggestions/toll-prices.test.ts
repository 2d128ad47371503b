import { expect, it } from 'vitest';
import { buildStation } from '../../test/route-builder';
import { fromOsloDateTime } from '../format';
import { isRushHour } from './toll-prices';

const RUSH_HOURS = [
  { from: '06:30', to: '08:59' },
  { from: '15:00', to: '16:59' },
];

it.each([
  ['07:00', true],
  ['12:00', false],
  ['16:00', true],
])('with morning and afternoon rush hours, isRushHour at %s is %s', (time, expected) => {
  const station = buildStation({ northM: 0 }, { rushHours: RUSH_HOURS });
  expect(isRushHour(station, fromOsloDateTime({ date: '2026-05-04', time }))).toBe(expected);
});
