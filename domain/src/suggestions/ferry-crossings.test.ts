import { describe, expect, it } from 'vitest';
import {
  buildQuay,
  buildRouteTrack,
  buildStation,
  FERRY_QUAYS,
  FERRY_ROUTE,
  type Waypoint,
} from '../../test/route-builder';
import { matchTrack } from './suggest-from-track';

function listMatches(waypoints: Waypoint[], tollPoints = FERRY_QUAYS) {
  return matchTrack(buildRouteTrack(waypoints), [], tollPoints).matches;
}

describe('a ferry crossing', () => {
  it('joins two quays of one connection', () => {
    expect(listMatches(FERRY_ROUTE)).toMatchObject([
      { kind: 'ferry', label: 'Sørkaia – Nordkaia', tollPointId: 'Sørkaia', ferryKm: 8 },
    ]);
  });

  it('is found without signal on the car deck', () => {
    const route = [{ northM: 0 }, { northM: 5000 }, { northM: 13_000, speedKmh: 12, isGap: true }, { northM: 18_000 }];
    expect(listMatches(route)).toMatchObject([{ ferryKm: 8, isUncertain: false }]);
  });

  it('is found when the signal returns outside the radius of the far quay', () => {
    const landing = { northM: 13_000, eastM: 400, speedKmh: 12, isGap: true };
    const route = [{ northM: 0 }, { northM: 5000 }, landing, { northM: 13_000, eastM: 5000 }];
    expect(listMatches(route)).toMatchObject([{ ferryKm: 8 }]);
  });

  it('is found in each direction of a round trip', () => {
    const route = [...FERRY_ROUTE, { northM: 13_000 }, { northM: 5000, speedKmh: 24 }, { northM: 0 }];
    expect(listMatches(route).map(({ label }) => label)).toEqual(['Sørkaia – Nordkaia', 'Nordkaia – Sørkaia']);
  });

  it('is found in each direction when the errand is on the far quay', () => {
    const route = [{ northM: 5000 }, { northM: 13_000, speedKmh: 24, waitMinutes: 60 }, { northM: 5000, speedKmh: 24 }];
    expect(listMatches(route).map(({ ferryKm }) => ferryKm)).toEqual([8, 8]);
  });

  it("keeps its length when fixes scatter across a quay's radius", () => {
    const route = [5000, 12_770, 12_730, 13_000].map((northM) => ({ northM, speedKmh: 24 }));
    expect(listMatches(route)).toMatchObject([{ ferryKm: 8.1 }]);
  });

  it('is found in each direction between quays 240 m apart', () => {
    const quays = [buildQuay('Sør', { northM: 0 }), buildQuay('Nord', { northM: 240 })];
    const route = [-1000, 1000, -1000].map((northM) => ({ northM, speedKmh: 10 }));
    expect(listMatches(route, quays).map(({ label }) => label)).toEqual(['Sør – Nord', 'Nord – Sør']);
  });

  it('continues through an intermediate quay', () => {
    const quays = [...FERRY_QUAYS, buildQuay('Midtøya', { northM: 9000 })];
    expect(listMatches(FERRY_ROUTE, quays)).toMatchObject([{ label: 'Sørkaia – Nordkaia', ferryKm: 8 }]);
  });

  it('ignores an adjacent quay of another connection', () => {
    const quays = [...FERRY_QUAYS, buildQuay('Nabokaia', { northM: 5100, eastM: 50 }, ['c2'])];
    expect(listMatches(FERRY_ROUTE, quays)).toMatchObject([{ label: 'Sørkaia – Nordkaia' }]);
  });

  it('ignores a station in a tunnel below the fjord', () => {
    expect(listMatches(FERRY_ROUTE, [...FERRY_QUAYS, buildStation({ northM: 9000 })])).toMatchObject([
      { kind: 'ferry' },
    ]);
  });
});

describe('no ferry crossing is found', () => {
  it('when the track passes one quay', () => {
    expect(listMatches([{ northM: 0 }, { northM: 9000, speedKmh: 24 }])).toEqual([]);
  });

  it('between quays of different connections', () => {
    const quays = [buildQuay('Sørkaia', { northM: 5000 }), buildQuay('Nordkaia', { northM: 13_000 }, ['c2'])];
    expect(listMatches(FERRY_ROUTE, quays)).toEqual([]);
  });

  it('at road speed', () => {
    expect(listMatches([{ northM: 0 }, { northM: 18_000, speedKmh: 60 }])).toEqual([]);
  });

  it('at road speed with a stop on the way', () => {
    expect(listMatches([{ northM: 0 }, { northM: 9000, waitMinutes: 20 }, { northM: 18_000 }])).toEqual([]);
  });

  it('on a slow road around the fjord', () => {
    const route = [{ northM: 5000 }, { northM: 9000, eastM: 12_000, speedKmh: 40 }, { northM: 13_000, speedKmh: 40 }];
    expect(listMatches(route)).toEqual([]);
  });

  it('on a road that passes between two close quays', () => {
    const quays = [buildQuay('Vest', { northM: 0, eastM: -150 }), buildQuay('Øst', { northM: 60, eastM: 150 })];
    expect(listMatches([{ northM: -1000 }, { northM: 1000, speedKmh: 30 }], quays)).toEqual([]);
  });
});
