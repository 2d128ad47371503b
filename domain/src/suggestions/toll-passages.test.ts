import { describe, expect, it } from 'vitest';
import { buildRouteTrack, buildStation, type Waypoint } from '../../test/route-builder';
import type { TollPoint } from '../records';
import { matchTrack } from './suggest-from-track';

const PLAIN = buildStation({ northM: 0 });
const TWO_WAY = buildStation({ northM: 0 }, { headingDeg: 0, isOneWay: false });
const NORTHBOUND = buildStation({ northM: 0 }, { headingDeg: 0, isOneWay: true });

const DRIVE_NORTH = [{ northM: -1000 }, { northM: 1000 }];
const OUT_AND_BACK = [...DRIVE_NORTH, { northM: -1000 }];
const TUNNEL = [{ northM: -3000 }, { northM: -2000 }, { northM: 2000, isGap: true }, { northM: 3000 }];

function listMatches(waypoints: Waypoint[], tollPoints: TollPoint[], stepM?: number) {
  return matchTrack(buildRouteTrack(waypoints, { stepM }), [], tollPoints).matches;
}

function shiftEast(waypoints: Waypoint[], eastM: number) {
  return waypoints.map((waypoint) => ({ ...waypoint, eastM }));
}

describe('a station with a heading', () => {
  it('matches once between fixes 110 m before and after it', () => {
    expect(listMatches([{ northM: -110 }, { northM: 110 }], [TWO_WAY], 220)).toHaveLength(1);
  });

  it('interpolates the time of the passage', () => {
    expect(listMatches(DRIVE_NORTH, [TWO_WAY], 2000)[0]?.passedAt).toBe('2026-05-04T06:00:50.000Z');
  });

  it('matches once out and back when it is one-way', () => {
    expect(listMatches(OUT_AND_BACK, [NORTHBOUND])).toHaveLength(1);
  });

  it('matches twice out and back when it is two-way', () => {
    expect(listMatches(OUT_AND_BACK, [TWO_WAY])).toHaveLength(2);
  });

  it('matches twice when the car turns around 80 m after it', () => {
    expect(listMatches([{ northM: -1000 }, { northM: 80 }, { northM: -1000 }], [TWO_WAY], 20)).toHaveLength(2);
  });

  it('matches a second passage in the same direction', () => {
    const loop = [...DRIVE_NORTH, { northM: 0, eastM: 500 }, ...DRIVE_NORTH];
    expect(listMatches(loop, [NORTHBOUND])).toHaveLength(2);
  });

  it.each([0, 300])('ignores a road that crosses over it, rising %i m per km', (northM) => {
    const crossingRoad = [
      { northM: -northM, eastM: -1000 },
      { northM, eastM: 1000 },
    ];
    expect(listMatches(crossingRoad, [TWO_WAY])).toEqual([]);
  });

  it.each([
    [9, false],
    [11, true],
    [29, true],
  ])('passed at %i m, has isUncertain %s', (eastM, isUncertain) => {
    expect(listMatches(shiftEast(DRIVE_NORTH, eastM), [TWO_WAY])).toMatchObject([{ isUncertain }]);
  });

  it.each([
    [5, 0],
    [25, 1],
    [null, 1],
  ])('passed at 40 m with accuracy %s, has %i matches', (accuracyM, expectedCount) => {
    const track = buildRouteTrack(shiftEast(DRIVE_NORTH, 40)).map((point) => ({ ...point, accuracyM }));
    expect(matchTrack(track, [], [TWO_WAY]).matches).toHaveLength(expectedCount);
  });

  it('matches a segment of 220 m that cuts a bend 40 m from it', () => {
    expect(listMatches(shiftEast([{ northM: -110 }, { northM: 110 }], 40), [TWO_WAY], 220)).toHaveLength(1);
  });

  it('ignores a trip that ends 30 m before it', () => {
    expect(listMatches([{ northM: -1000 }, { northM: -30 }], [TWO_WAY])).toEqual([]);
  });

  it('matches once when fixes scatter back and forth in a queue', () => {
    const queue = [{ northM: -1000 }, { northM: 8 }, { northM: -8 }, { northM: 1000 }];
    expect(listMatches(queue, [TWO_WAY])).toHaveLength(1);
  });
});

describe('neighbouring stations', () => {
  it('match as the one nearest to the track', () => {
    const ramp = buildStation({ northM: -100, eastM: 15 }, { id: 'ramp', headingDeg: 0 });
    expect(listMatches(DRIVE_NORTH, [ramp, TWO_WAY])).toMatchObject([{ tollPointId: 't1' }]);
  });

  it('match separately, in track order, when 400 m apart', () => {
    const earlier = buildStation({ northM: -400 }, { id: 'earlier', headingDeg: 0 });
    expect(listMatches(DRIVE_NORTH, [TWO_WAY, earlier])).toMatchObject([
      { tollPointId: 'earlier' },
      { tollPointId: 't1' },
    ]);
  });
});

describe('a point without a heading or connections', () => {
  it('matches once between fixes 110 m before and after it', () => {
    expect(listMatches([{ northM: -110 }, { northM: 110 }], [PLAIN], 220)).toHaveLength(1);
  });

  it.each([
    [59, 1],
    [61, 0],
  ])('at %i m from the track, with radiusM 60, has %i matches', (eastM, expectedCount) => {
    expect(listMatches(shiftEast(DRIVE_NORTH, eastM), [PLAIN])).toHaveLength(expectedCount);
  });

  it('matches each passage', () => {
    expect(listMatches(OUT_AND_BACK, [PLAIN])).toHaveLength(2);
  });

  it('matches once with a radius of 500 m', () => {
    expect(listMatches(DRIVE_NORTH, [{ ...PLAIN, radiusM: 500 }])).toHaveLength(1);
  });

  it('matches a ferry by its radius, without a deduction', () => {
    expect(listMatches(DRIVE_NORTH, [{ ...PLAIN, kind: 'ferry' }])).toMatchObject([{ kind: 'ferry', ferryKm: 0 }]);
  });
});

describe('a gap', () => {
  it('offers a station 300 m beside its line as uncertain', () => {
    expect(listMatches(shiftEast(TUNNEL, 300), [TWO_WAY])).toMatchObject([{ isUncertain: true }]);
  });

  it('ignores a station further from its line than a tenth of its length', () => {
    expect(listMatches(shiftEast(TUNNEL, 450), [TWO_WAY])).toEqual([]);
  });

  it('ignores a one-way station against its direction', () => {
    expect(listMatches(TUNNEL, [{ ...NORTHBOUND, headingDeg: 180 }])).toEqual([]);
  });
});

it.each([[[]], [[{ northM: 0 }]]])('matches nothing on the track %j, which has no segment', (waypoints) => {
  expect(listMatches(waypoints, [PLAIN])).toEqual([]);
});
