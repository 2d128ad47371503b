import { expect, it } from 'vitest';
import { addOffset, getAngleBetweenDeg, getBearingDeg, getDistanceM, projectOntoSegment } from './geometry';

const ORIGIN = { lat: 60, lng: 10 };

function getPosition(eastM: number, northM: number) {
  return addOffset(ORIGIN, { eastM, northM });
}

it('measures one degree of latitude', () => {
  expect(getDistanceM(ORIGIN, { lat: 61, lng: 10 })).toBeCloseTo(111_195, 0);
});

it('measures one degree of longitude at 60 degrees north', () => {
  expect(getDistanceM(ORIGIN, { lat: 60, lng: 11 })).toBeCloseTo(55_597, 0);
});

it.each([
  [0, 100, 0],
  [100, 100, 45],
  [0, -100, 180],
  [-100, 0, 270],
])('gives the offset %i m east, %i m north the bearing %i', (eastM, northM, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, getPosition(eastM, northM))).toBeCloseTo(expectedDeg);
});

it('measures the angle between two bearings across north', () => {
  expect(getAngleBetweenDeg(350, 20)).toBe(30);
});

it.each([
  ['beside the segment', getPosition(30, 50), 30, 0.25],
  ['beyond its end', getPosition(0, 240), 40, 1],
])('projects a position %s', (_name, position, distanceM, fraction) => {
  expect(projectOntoSegment(position, ORIGIN, getPosition(0, 200))).toEqual({
    distanceM: expect.closeTo(distanceM, 1),
    fraction: expect.closeTo(fraction),
  });
});

it('projects onto a segment of zero length', () => {
  expect(projectOntoSegment(getPosition(0, 10), ORIGIN, ORIGIN)).toEqual({
    distanceM: expect.closeTo(10),
    fraction: 0,
  });
});
