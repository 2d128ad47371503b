import { describe, expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive, DRIVE_START, movePosition } from '../../test/drives';
import { createRandom, displaceFixes, SEEDS } from '../../test/noise';
import { MINUTE_MS } from '../format';
import type { Position } from '../records';
import type { Fix } from './fix';
import { removeOutliers } from './outliers';

const BEARINGS_DEG = [0, 45, 90, 180, 250];

function pinFixes(fixes: Fix[], [fromIndex, toIndex]: [number, number], { lat, lng }: Position): Fix[] {
  return fixes.map((fix, index) => (index >= fromIndex && index < toIndex ? { ...fix, lat, lng } : fix));
}

/** Lists a range of `length` fixes at the start, just after it, in the middle, just before the end and at the end. */
function listRanges(fixes: Fix[], length: number): [number, number][] {
  const lastIndex = fixes.length - length;
  return [0, 1, Math.floor(lastIndex / 2), lastIndex - 1, lastIndex].map((index) => [index, index + length]);
}

function omitRange(fixes: Fix[], [fromIndex, toIndex]: [number, number]): Fix[] {
  return [...fixes.slice(0, fromIndex), ...fixes.slice(toIndex)];
}

describe.each([
  { intervalS: 1, speedKmh: 30 },
  { intervalS: 1, speedKmh: 110 },
  { intervalS: 5, speedKmh: 60 },
  { intervalS: 10, speedKmh: 50 },
])('with a fix every $intervalS s at $speedKmh km/h', ({ intervalS, speedKmh }) => {
  const { fixes } = new Drive({ intervalS }).drive(6000, speedKmh);

  it.each([1, 2, 5, 12])('removes exactly a displaced run of length %i', (length) => {
    for (const range of listRanges(fixes, length)) {
      for (const distanceM of [2000, 5000, 300_000]) {
        const results = BEARINGS_DEG.map((bearingDeg) =>
          removeOutliers(displaceFixes(fixes, range, distanceM, bearingDeg)),
        );
        expect(results, `${distanceM} m at ${range}`).toEqual(BEARINGS_DEG.map(() => omitRange(fixes, range)));
      }
    }
  });

  it.each([3, 30])('removes exactly a run of length %i that stands at one wrong position', (length) => {
    for (const range of listRanges(fixes, length)) {
      const faultyFixes = pinFixes(fixes, range, movePosition(DRIVE_START, 5000, 90));
      expect(removeOutliers(faultyFixes), `at ${range}`).toEqual(omitRange(fixes, range));
    }
  });

  it('removes a run whose fixes are each wrong in another way', () => {
    for (const random of SEEDS.map(createRandom)) {
      const faultyFixes = fixes.map((fix, index) =>
        index >= 15 && index < 23 ? { ...fix, ...movePosition(fix, 2000 + random() * 6000, random() * 360) } : fix,
      );
      expect(removeOutliers(faultyFixes)).toEqual(omitRange(fixes, [15, 23]));
    }
  });

  it('keeps the good fixes when every third fix is wrong', () => {
    const wrongPosition = movePosition(DRIVE_START, 3000, 90);
    const faultyFixes = fixes.map((fix, index) => (index % 3 === 1 ? { ...fix, ...wrongPosition } : fix));
    expect(removeOutliers(faultyFixes)).toEqual(fixes.filter((_, index) => index % 3 !== 1));
  });

  describe('a 2 km drive', () => {
    const drive = new Drive({ intervalS }).stand(0.5).drive(2000, speedKmh).stand(0.5);
    const lastIndex = drive.fixes.length - 1;
    const middleIndex = Math.floor(lastIndex / 2);
    const zeroPosition = { lat: 0, lng: 0 };
    const staleFix = {
      ...movePosition(DRIVE_START, 5000, 90),
      timestampMs: drive.startMs - 40 * MINUTE_MS,
      accuracyM: 5,
    };

    it.each([
      ['a 0,0 fix first', pinFixes(drive.fixes, [0, 1], zeroPosition)],
      ['a 0,0 fix in the middle', pinFixes(drive.fixes, [middleIndex, middleIndex + 1], zeroPosition)],
      ['a 0,0 fix last', pinFixes(drive.fixes, [lastIndex, lastIndex + 1], zeroPosition)],
      ['a NaN fix', pinFixes(drive.fixes, [middleIndex, middleIndex + 1], { lat: NaN, lng: NaN })],
      ['a first fix 300 km away', displaceFixes(drive.fixes, [0, 1], 300_000)],
      ['a 40-minute-old first fix 5 km away', [staleFix, ...drive.fixes]],
    ])('measures 2.0 km from the right start with %s', (_name, faultyFixes) => {
      const { gpsDistanceKm, points } = buildDriveTrack(drive, faultyFixes);
      expect({ gpsDistanceKm, start: points[0] }).toMatchObject({ gpsDistanceKm: 2, start: DRIVE_START });
    });
  });
});

describe('a phone that repeats its last position', () => {
  it('gets a gap from the tunnel entrance to the exit', () => {
    const drive = new Drive().drive(6000);
    const fixes = pinFixes(drive.fixes, [60, 300], movePosition(DRIVE_START, 1000));
    expect(buildDriveTrack(drive, fixes)).toMatchObject({ gpsDistanceKm: 6, estimatedKm: expect.closeTo(4, 0) });
  });

  it('keeps the far side of a round trip through one tunnel', () => {
    const drive = new Drive().drive(5000).stand(6).turn(180).drive(5000);
    const outward = pinFixes(drive.fixes, [60, 240], movePosition(DRIVE_START, 1000));
    expect(buildDriveTrack(drive, pinFixes(outward, [720, 900], movePosition(DRIVE_START, 4000))).gpsDistanceKm).toBe(
      10,
    );
  });

  it.each([10, 44, 120])('adds nothing by jumping back to the tunnel entrance for %i s', (durationS) => {
    const drive = new Drive().drive(6000);
    const fixes = pinFixes(drive.fixes, [160, 160 + durationS], movePosition(DRIVE_START, 1000));
    expect(buildDriveTrack(drive, fixes).gpsDistanceKm).toBe(6);
  });

  it('keeps a start position that stays frozen for the first two minutes', () => {
    const drive = new Drive().drive(3000, 36);
    expect(buildDriveTrack(drive, pinFixes(drive.fixes, [0, 120], DRIVE_START)).gpsDistanceKm).toBe(3);
  });
});

it.each([100, 300, 1000])('adds nothing for a minute of fixes that follow the car %i m to one side', (distanceM) => {
  const drive = new Drive().drive(4000);
  expect(buildDriveTrack(drive, displaceFixes(drive.fixes, [90, 150], distanceM)).gpsDistanceKm).toBe(4);
});

it('keeps the winding road between two small corrections', () => {
  const drive = new Drive().drive(3000).turn(90).drive(500).turn(90).drive(3000);
  expect(buildDriveTrack(drive, displaceFixes(drive.fixes, [150, 240], 70)).gpsDistanceKm).toBeOneOf([6.5, 6.6]);
});

it('replaces a lone first fix from long before the others with a warning', () => {
  const drive = new Drive().loseSignal(40, 5000).drive(2000);
  expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, signalWarnings: ['missing_start'] });
});

it('keeps every fix at 195 km/h', () => {
  expect(removeOutliers(new Drive().drive(3250, 195).fixes)).toHaveLength(61);
});

it('keeps the driving on both sides of a stretch at 215 km/h', () => {
  expect(buildDriveTrack(new Drive().drive(3000).drive(10_000, 215).drive(3000)).gpsDistanceKm).toBe(16);
});

describe.each(BEARINGS_DEG)('a wrong position at bearing %i', (bearingDeg) => {
  it.each([
    ['before', 179],
    ['after', 181],
  ])('adds nothing directly %s a tunnel', (_name, index) => {
    const drive = new Drive().drive(3000).loseSignal(19, 24_000).drive(2000);
    const fixes = displaceFixes(drive.fixes, [index, index + 2], 4000, bearingDeg);
    expect(buildDriveTrack(drive, fixes).gpsDistanceKm).toBe(29);
  });

  it('adds nothing directly after a garage', () => {
    const drive = new Drive().drive(2000).loseSignal(30).stand(1).drive(2000);
    expect(buildDriveTrack(drive, displaceFixes(drive.fixes, [121, 122], 3000, bearingDeg))).toMatchObject({
      gpsDistanceKm: 4,
      estimatedKm: 0,
    });
  });
});

it.each<[number, number]>([
  [0, 1],
  [0, 3],
  [20, 22],
  [20, 28],
  [52, 55],
])('adds nothing for fixes %i to %i, 10 s apart and 400 m off, which imply under 200 km/h', (...range) => {
  const drive = new Drive({ intervalS: 10 }).stand(2).drive(5000).stand(2);
  expect(buildDriveTrack(drive, displaceFixes(drive.fixes, range, 400)).gpsDistanceKm).toBe(5);
});

it('keeps a visit that two sparse fixes lead to and two lead back from', () => {
  const drive = new Drive({ intervalS: 15 }).stand(1).drive(400, 48).stand(7).turn(180).drive(400, 48).stand(1);
  expect(buildDriveTrack(drive).gpsDistanceKm).toBe(0.8);
});

it('keeps the fixes of a parked phone after it corrects its position by 80 m', () => {
  const fixes = displaceFixes(new Drive().drive(2000).stand(20).fixes, [180, Infinity], 80);
  expect(removeOutliers(fixes).at(-1)).toBe(fixes.at(-1));
});
