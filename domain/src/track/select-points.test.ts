import { describe, expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { addCorrelatedNoise, createRandom, SEEDS } from '../../test/noise';
import { getDistanceM } from './geometry';
import { getDurationMs } from './motion';
import { getTrackLengthM, listSegments } from './track-length';

function driveArc(drive: Drive, radiusM: number, angleDeg: number, speedKmh: number): Drive {
  const lengthM = (radiusM * Math.abs(angleDeg) * Math.PI) / 180;
  const stepCount = Math.round(lengthM / (speedKmh / 3.6));
  for (let step = 0; step < stepCount; step++) drive.turn(angleDeg / stepCount).drive(lengthM / stepCount, speedKmh);
  return drive;
}

/** Twenty city blocks with corners and red lights. */
function driveThroughCity(seed: number, accuracyM: number | null): Drive {
  const random = createRandom(seed);
  const drive = new Drive({ accuracyM });
  for (let blockIndex = 0; blockIndex < 20; blockIndex++) {
    drive.drive(100 + random() * 300, 25 + random() * 25).drive(15, 15);
    if (random() < 0.3) drive.stand(0.2 + random());
    if (random() < 0.6) driveArc(drive, 10 + random() * 10, random() < 0.5 ? 90 : -90, 15).drive(15, 15);
  }
  return drive;
}

function sampleFixes({ fixes }: Drive, intervalS: number) {
  return fixes.filter((_, index) => index % intervalS === 0 || index === fixes.length - 1);
}

describe.each([null, 5, 30, 50])('with accuracy %s', (accuracyM) => {
  it.each([11, 20, 50, 80, 110, 170])('keeps a point at least every 50 m and every 10 s at %i km/h', (speedKmh) => {
    const segments = listSegments(buildDriveTrack(new Drive({ accuracyM }).drive(2000, speedKmh)).points);
    expect(Math.max(...segments.map(({ from, to }) => getDistanceM(from, to)))).toBeLessThanOrEqual(50);
    expect(Math.max(...segments.map(getDurationMs))).toBeLessThanOrEqual(10_000);
  });
});

it('keeps a point at least every 50 m in a queue', () => {
  const segments = listSegments(buildDriveTrack(new Drive().drive(1000, 4)).points);
  expect(Math.max(...segments.map(({ from, to }) => getDistanceM(from, to)))).toBeLessThanOrEqual(50);
});

it('keeps the last fix before Stop', () => {
  const drive = new Drive().drive(1000).drive(5, 10);
  expect(buildDriveTrack(drive).points.at(-1)).toMatchObject(drive.position);
});

describe.each([null, 8])('a city drive with correlated noise and accuracy %s', (accuracyM) => {
  it.each([
    [1, 0.5],
    [2, 0.5],
    [5, 0.6],
    [10, 1],
  ])('with a fix every %i s has a mean error under %f percent', (intervalS, maxErrorPercent) => {
    const errorsPercent = SEEDS.map((seed) => {
      const drive = driveThroughCity(seed, accuracyM);
      const { points } = buildDriveTrack(drive, addCorrelatedNoise(sampleFixes(drive, intervalS), 4, seed));
      return Math.abs(getTrackLengthM(points) / getTrackLengthM(drive.fixes) - 1) * 100;
    });
    expect(errorsPercent.reduce((total, error) => total + error) / SEEDS.length).toBeLessThan(maxErrorPercent);
  });
});

it.each([360, -360])('follows a curve of %i degrees between fixes 10 s apart', (angleDeg) => {
  const drive = driveArc(new Drive(), 250, angleDeg, 60);
  // The circle is 1571 m long, and straight lines between the fixes add up to 1544 m.
  const lengthM = getTrackLengthM(buildDriveTrack(drive, sampleFixes(drive, 10)).points);
  expect(Math.abs(lengthM - 1571)).toBeLessThan(10);
});

it('adds no curve where a fix lies on each corner', () => {
  const drive = new Drive({ intervalS: 10 }).drive(500).turn(90).drive(500).turn(90).drive(500);
  expect(getTrackLengthM(buildDriveTrack(drive).points)).toBeCloseTo(1500, 0);
});

describe.each([null, 5, 20])('with accuracy %s, the length is within 1 percent', (accuracyM) => {
  function getErrorPercent(drive: Drive): number {
    return Math.abs(getTrackLengthM(buildDriveTrack(drive).points) / getTrackLengthM(drive.fixes) - 1) * 100;
  }

  it('through 12 hairpin bends', () => {
    const drive = new Drive({ accuracyM });
    for (let index = 0; index < 12; index++) driveArc(drive.drive(200 + 7 * index, 45), 12, 170 * (-1) ** index, 18);
    expect(getErrorPercent(drive.drive(200))).toBeLessThan(1);
  });

  it('through 10 roundabouts', () => {
    const drive = new Drive({ accuracyM });
    for (let index = 0; index < 10; index++) driveArc(drive.drive(400 + 7 * index, 50), 20, -270, 25);
    expect(getErrorPercent(drive.drive(200))).toBeLessThan(1);
  });
});

it('loses under 0.6 percent at 20 corners that each follow a red light, with precise fixes', () => {
  const drive = new Drive();
  for (let index = 0; index < 20; index++)
    driveArc(drive.drive(150 + 7 * index, 40).stand(0.7), 10, 90 * (-1) ** index, 15);
  drive.drive(200);
  expect(getTrackLengthM(buildDriveTrack(drive).points)).toBeGreaterThan(0.994 * getTrackLengthM(drive.fixes));
});
