import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { describeAllowanceTerm, describeSignalProblems, formatRoute } from './trip-texts';

describe('formatRoute', () => {
  it('names an empty address as unknown', () => {
    expect(formatRoute(buildTrip({ endAddress: '' }), 'en')).toBe('Storgata 1, Oslo → Unknown place');
  });
});

describe('describeAllowanceTerm', () => {
  it('names a supplement', () => {
    expect(describeAllowanceTerm({ kind: 'trailer', distanceKm: 8, perKmNok: 1 }, 'nb')).toBe(
      '+ 8,0\u00a0km × kr\u00a01,00 for tilhenger',
    );
  });
});

describe('describeSignalProblems', () => {
  it('gives the estimated distance', () => {
    expect(describeSignalProblems(buildTrip({ estimatedKm: 2.4 }), 'en')).toBe(
      '2.4\u00a0km had no GPS signal and is estimated as a straight line.',
    );
  });

  it('is empty once the distance is overridden', () => {
    expect(describeSignalProblems(buildTrip({ estimatedKm: 2.4, gpsDistanceKm: 9 }), 'en')).toBe('');
  });
});
