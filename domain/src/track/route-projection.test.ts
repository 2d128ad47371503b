import { expect, it } from 'vitest';
import { addOffset } from './geometry';
import { projectRoute } from './route-projection';

const VIEWPORT = { width: 320, height: 120, padding: 10 };

function buildPoint(eastM: number, northM: number, isAfterGap = false) {
  return { ...addOffset({ lat: 70, lng: 20 }, { eastM, northM }), timestampMs: 0, accuracyM: null, isAfterGap };
}

it('uses one scale for both axes, with north up', () => {
  const { paths } = projectRoute([buildPoint(0, 0), buildPoint(1000, 1000)], VIEWPORT);
  expect(paths).toEqual([{ isGap: false, pathData: 'M110.0 110.0L210.0 10.0' }]);
});

it('gives a gap a path of its own', () => {
  const points = [
    buildPoint(0, 0),
    buildPoint(0, 100),
    buildPoint(0, 200),
    buildPoint(0, 900, true),
    buildPoint(0, 1000),
  ];
  expect(projectRoute(points, VIEWPORT).paths).toEqual([
    { isGap: false, pathData: 'M160.0 110.0L160.0 100.0L160.0 90.0' },
    { isGap: true, pathData: 'M160.0 90.0L160.0 20.0' },
    { isGap: false, pathData: 'M160.0 20.0L160.0 10.0' },
  ]);
});

it('centres a single point', () => {
  const point = buildPoint(0, 0);
  expect(projectRoute([point], VIEWPORT).projectPosition(point)).toEqual({
    x: expect.closeTo(160),
    y: expect.closeTo(60),
  });
});
