import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { DRIVE_START, DRIVE_START_MS, movePosition } from '../../test/drives';
import { buildTracks } from './build-tracks';
import { type Fix, isUsableFix, sliceByTime } from './fix';
import { advanceProgress, createProgress } from './progress';
import { listSegments } from './track-length';

// An exception here would make a recording impossible to stop, so these tests feed it arbitrary fixes.

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

const arbitraryStep = fc.record({
  durationS: fc.constantFrom(0, 0.1, 1, 5, 10, 40, 100, 400, 1000, 8000),
  distanceM: fc.constantFrom(0, 0, 5, 30, 60, 120, 200, 600, 5000),
  bearingDeg: fc.constantFrom(0, 80, 180, 270),
  accuracyM: fc.constantFrom(null, 5, 50, 65),
});

const arbitraryFixes = fc.array(arbitraryStep, { maxLength: 30, size: 'max' }).map((steps) => {
  let fix: Fix = { ...DRIVE_START, timestampMs: DRIVE_START_MS, accuracyM: null };
  return steps.map(({ durationS, distanceM, bearingDeg, accuracyM }) => {
    fix = { ...movePosition(fix, distanceM, bearingDeg), timestampMs: fix.timestampMs + durationS * 1000, accuracyM };
    return fix;
  });
});

it('returns at least one track, with finite points in strict time order within its trip', () => {
  const property = fc.property(arbitraryFixes, fc.boolean(), (fixes, hasAutoPause) => {
    const stoppedAtMs = fixes.at(-1)?.timestampMs ?? DRIVE_START_MS;
    const tracks = buildTracks(fixes, { startedAtMs: DRIVE_START_MS, stoppedAtMs, hasAutoPause });
    expect(tracks).not.toEqual([]);
    for (const { points, startedAtMs, endedAtMs } of tracks) {
      expect(points.filter(({ lat, lng }) => !Number.isFinite(lat + lng))).toEqual([]);
      expect(listSegments(points).filter(({ from, to }) => to.timestampMs <= from.timestampMs)).toEqual([]);
      expect(sliceByTime(points, startedAtMs, endedAtMs)).toEqual(points);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it('keeps the live distance a number of at least 0', () => {
  const property = fc.property(arbitraryFixes, (fixes) => {
    const usableFixes = fixes.filter(isUsableFix);
    let progress = createProgress(DRIVE_START_MS);
    for (const { timestampMs } of usableFixes) {
      const unsettledFixes = sliceByTime(usableFixes, (progress.checkpoint?.untilMs ?? 0) + 1, timestampMs);
      progress = advanceProgress(progress, unsettledFixes, DRIVE_START_MS).progress;
    }
    expect(progress.distanceM).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, RUN_OPTIONS);
});
