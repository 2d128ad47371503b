import { describe, expect, it } from 'vitest';
import { readTripTimes, shiftEndDate } from './trip-form-times';

describe('readTripTimes', () => {
  const clockChangeValues = { startDate: '2026-10-25', startTime: '02:50', endDate: '2026-10-25', endTime: '02:10' };
  const clockChangeTimes = { startedAt: '2026-10-25T00:50:00.000Z', endedAt: '2026-10-25T01:10:00.000Z' };

  it('keeps the seconds of the untouched time', () => {
    const values = { startDate: '2026-05-04', startTime: '08:00', endDate: '2026-05-04', endTime: '09:00' };
    const trip = { startedAt: '2026-05-04T06:00:42.500Z', endedAt: '2026-05-04T06:20:17.000Z' };
    expect(readTripTimes(values, trip)).toEqual({
      startedAt: '2026-05-04T06:00:42.500Z',
      endedAt: '2026-05-04T07:00:00.000Z',
    });
  });

  it('keeps a recorded trip across the October clock change', () => {
    expect(readTripTimes(clockChangeValues, clockChangeTimes)).toEqual(clockChangeTimes);
  });

  it('keeps an edited time in the repeated hour on its side of the clock change', () => {
    expect(readTripTimes({ ...clockChangeValues, endTime: '02:55' }, clockChangeTimes).endedAt).toBe(
      '2026-10-25T01:55:00.000Z',
    );
  });

  it.each(['2026-10-01', '2026-11-01'])('reads a typed 02:50 to 02:10 as 20 minutes on a trip from %s', (date) => {
    const trip = { startedAt: `${date}T10:00:00.000Z`, endedAt: `${date}T10:30:00.000Z` };
    expect(readTripTimes(clockChangeValues, trip)).toEqual(clockChangeTimes);
  });
});

describe('shiftEndDate', () => {
  it.each([
    ['2026-05-04', '2026-05-01'],
    ['2026-05-05', '2026-05-02'],
    ['2026-05-03', '2026-05-01'],
  ])('moves the end date %s to %s', (endDate, expectedDate) => {
    expect(shiftEndDate({ startDate: '2026-05-04', endDate }, '2026-05-01')).toBe(expectedDate);
  });
});
