import { describe, expect, it } from 'vitest';
import { alignToTripDate, fromOsloDateTime, getPeriodBounds, toOsloDateTime, toOsloMonth } from './oslo-time';

describe('toOsloDateTime', () => {
  it('writes midnight as 00:00', () => {
    expect(toOsloDateTime('2026-12-31T23:00:00.000Z')).toEqual({ date: '2027-01-01', time: '00:00' });
  });

  it.each(['2026-04-30T22:30:00.000Z', '2026-05-31T21:50:00.000Z'])('puts %s in May', (instant) => {
    expect(toOsloMonth(instant)).toBe('2026-05');
  });
});

describe('fromOsloDateTime', () => {
  const repeatedTime = { date: '2026-10-25', time: '02:10' };

  it('uses UTC+1 in winter', () => {
    expect(fromOsloDateTime({ date: '2026-01-15', time: '08:00' })).toBe('2026-01-15T07:00:00.000Z');
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(fromOsloDateTime(repeatedTime)).toBe('2026-10-25T00:10:00.000Z');
  });

  it('resolves a repeated time to the side of the clock change that nearInstant is on', () => {
    expect(fromOsloDateTime(repeatedTime, '2026-10-25T01:00:00.000Z')).toBe('2026-10-25T01:10:00.000Z');
  });

  it('moves a skipped time one hour forward', () => {
    expect(fromOsloDateTime({ date: '2026-03-29', time: '02:30' })).toBe('2026-03-29T01:30:00.000Z');
  });
});

describe('getPeriodBounds', () => {
  it('runs from midnight to midnight in Oslo across a clock change', () => {
    expect(getPeriodBounds({ from: '2026-10-01', to: '2026-10-31' })).toEqual({
      start: '2026-09-30T22:00:00.000Z',
      end: '2026-10-31T23:00:00.000Z',
    });
  });
});

describe('alignToTripDate', () => {
  const recordedAt = '2026-03-27T07:30:15.000Z';

  it.each([
    ['lasts two days', '03-26T07:00', '03-28T07:00', recordedAt],
    ['has other times on the same date', '03-27T10:00', '03-27T11:00', recordedAt],
    ['is two days earlier', '03-25T07:00', '03-25T08:00', '2026-03-25T07:30:00.000Z'],
    ['is in summer time', '03-30T06:00', '03-30T07:00', '2026-03-30T06:30:00.000Z'],
  ])('keeps the clock time when the trip %s', (_, start, end, expectedInstant) => {
    const trip = { startedAt: `2026-${start}:00.000Z`, endedAt: `2026-${end}:00.000Z` };
    expect(alignToTripDate(recordedAt, trip)).toBe(expectedInstant);
  });
});
