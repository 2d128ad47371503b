import { describe, expect, it } from 'vitest';
import { buildVehicle } from '../../test/builders';
import { UNSAVED } from '../records';
import { capStamp, computeClockOffsetMs, createStamp, isSuperseded } from './stamps';

const NOW = '2026-05-04T10:00:00.000Z';
const TOMORROW = '2026-05-05T10:00:00.000Z';

describe('createStamp', () => {
  it("gives the server's time for a device clock that is a day ahead", () => {
    const deviceTimeMs = Date.parse(TOMORROW);
    expect(createStamp(deviceTimeMs + computeClockOffsetMs(NOW, deviceTimeMs))).toBe(NOW);
  });

  it('is later than the replaced version when the clock is behind', () => {
    expect(createStamp(Date.parse(NOW), TOMORROW)).toBe('2026-05-05T10:00:00.001Z');
  });
});

describe('capStamp', () => {
  it('keeps a stamp from the past', () => {
    expect(capStamp(NOW, TOMORROW)).toBe(NOW);
  });

  it('replaces a stamp from the future with now', () => {
    expect(capStamp(TOMORROW, NOW)).toBe(NOW);
  });

  it('replaces UNSAVED with now', () => {
    expect(capStamp(UNSAVED, NOW)).toBe(NOW);
  });

  it('stays later than a version that was capped in the same millisecond', () => {
    expect(capStamp(TOMORROW, NOW, NOW)).toBe('2026-05-04T10:00:00.001Z');
  });
});

describe('isSuperseded', () => {
  const vehicle = buildVehicle({ label: 'A', updatedAt: NOW });

  it('is true for an older edit', () => {
    expect(isSuperseded(vehicle, { ...vehicle, updatedAt: TOMORROW })).toBe(true);
  });

  it('selects the same winner of equal stamps in either order', () => {
    const otherEdit = { ...vehicle, label: 'B' };
    expect([isSuperseded(vehicle, otherEdit), isSuperseded(otherEdit, vehicle)]).toEqual([true, false]);
  });

  it('ignores the order of keys', () => {
    const { regNo, ...otherFields } = vehicle;
    expect(isSuperseded(vehicle, { regNo, ...otherFields })).toBe(false);
  });
});
