import { describe, expect, it } from 'vitest';
import { buildDriveTracks } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { addCorrelatedNoise, displaceFixes } from '../../test/noise';
import { MINUTE_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { advanceProgress, createProgress } from './progress';
import { getTrackLengthM } from './track-length';

/** Advances the progress after every fix, as the recording does. */
function followFixes({ startMs }: Drive, fixes: Fix[]) {
  let progress = createProgress(startMs);
  let maxFixCount = 0;
  const settledPoints = [];
  for (const { timestampMs } of fixes) {
    const unsettledFixes = sliceByTime(fixes, (progress.checkpoint?.untilMs ?? 0) + 1, timestampMs);
    maxFixCount = Math.max(maxFixCount, unsettledFixes.length);
    const update = advanceProgress(progress, unsettledFixes, startMs);
    settledPoints.push(...update.settledPoints);
    progress = update.progress;
  }
  return { ...progress, maxFixCount, points: [...settledPoints, ...progress.unsettledPoints] };
}

function createDrive(): Drive {
  return new Drive({ intervalS: 5 });
}

describe('the live distance', () => {
  it.each([
    ['a long drive', createDrive().drive(20_000).turn(90).drive(20_000, 90)],
    ['a tunnel', createDrive().drive(5000).loseSignal(19, 24_000).drive(5000)],
    ['a queue', createDrive().drive(5000).drive(4000, 4).drive(5000)],
    ['a visit on foot', createDrive().drive(5000).walk(400).stand(25).turn(180).walk(400).drive(5000)],
    ['a garage', createDrive().drive(5000).loseSignal(40, 30).drive(5000)],
    ['two trips', createDrive().drive(5000).stand(130).drive(5000)],
    ['a walk after a pause', createDrive().drive(5000).stand(16).walk(3000)],
  ])('is within 100 m of the final distance for %s', (_name, drive) => {
    const fixes = addCorrelatedNoise(drive.fixes, 3, 1);
    const finalM = buildDriveTracks(drive, fixes).reduce((totalM, track) => totalM + getTrackLengthM(track.points), 0);
    expect(Math.abs(followFixes(drive, fixes).distanceM - finalM)).toBeLessThan(100);
  });

  it.each([16, 16.5, 17, 17.5, 18])('loses under 100 m at the end of a pause of %f minutes', (durationMinutes) => {
    const drive = createDrive().drive(3000).stand(durationMinutes).drive(3000, 20);
    expect(followFixes(drive, drive.fixes).distanceM).toBeGreaterThan(5900);
  });

  it.each<[number, number]>([
    [0, 3],
    [60, 70],
  ])('ignores the wrong fixes %i to %i', (...range) => {
    const drive = createDrive().stand(0.5).drive(10_000);
    expect(followFixes(drive, displaceFixes(drive.fixes, range, 3000)).distanceM).toBeCloseTo(10_000, -1);
  });
});

it.each([
  ['3 hours of driving', createDrive().drive(180_000), 30],
  ['3 hours of standing', createDrive().drive(1000).stand(180), 200],
])('reads a bounded number of fixes in %s', (_name, drive, maxFixCount) => {
  expect(followFixes(drive, drive.fixes).maxFixCount).toBeLessThanOrEqual(maxFixCount);
});

it('gives each point of the live track once, across a pause', () => {
  const drive = createDrive().drive(3000).stand(20).drive(3000);
  expect(getTrackLengthM(followFixes(drive, drive.fixes).points)).toBeCloseTo(6000, -1);
});

it('is not paused after 14 minutes of standing', () => {
  const drive = createDrive().drive(5000).stand(14);
  expect(followFixes(drive, drive.fixes).pausedAtMs).toBeNull();
});

it('keeps the arrival time through a pause with walking', () => {
  const drive = createDrive().drive(5000).stand(16).walk(1000).stand(30);
  const arrivedAtMs = expect.closeTo(drive.startMs + 5 * MINUTE_MS, -4.5);
  expect(followFixes(drive, drive.fixes)).toMatchObject({ pausedAtMs: arrivedAtMs, lastMovedAtMs: arrivedAtMs });
});
