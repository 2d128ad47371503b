import { describe, expect, it } from 'vitest';
import { buildDriveTrack, buildDriveTracks } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { addCorrelatedNoise, createRandom, SEEDS, shuffleItems } from '../../test/noise';
import { MINUTE_MS } from '../format';
import { buildTracks } from './build-tracks';
import type { Fix } from './fix';
import { measureTrack } from './track-length';

function listTrips(drive: Drive, tracks = buildDriveTracks(drive)) {
  return tracks.map(({ points, startedAtMs, endedAtMs }) => ({
    distanceKm: measureTrack(points).gpsDistanceKm,
    startMinute: Math.round((startedAtMs - drive.startMs) / MINUTE_MS),
    endMinute: Math.round((endedAtMs - drive.startMs) / MINUTE_MS),
  }));
}

function degradeFixes(fixes: Fix[], isDegraded: (index: number) => boolean): Fix[] {
  return fixes.map((fix, index) => (isDegraded(index) ? { ...fix, accuracyM: 65 } : fix));
}

it('gives the same track for any order and repetition of the fixes', () => {
  const drive = new Drive().drive(800).turn(90).stand(6).drive(600).loseSignal(2, 1500).drive(300);
  const fixes = addCorrelatedNoise(drive.fixes, 5, 1);
  for (const seed of SEEDS) {
    expect(buildDriveTrack(drive, shuffleItems([...fixes, ...fixes.slice(seed * 10)], seed))).toEqual(
      buildDriveTrack(drive, fixes),
    );
  }
});

it.each([
  [null, 2],
  [50, 2],
  [50.1, 0],
])('measures a 2 km drive with accuracy %s as %i km', (accuracyM, expectedKm) => {
  expect(buildDriveTrack(new Drive({ accuracyM }).drive(2000)).gpsDistanceKm).toBe(expectedKm);
});

describe('a gap', () => {
  it.each([
    [1, 1],
    [19, 24],
    [35, 3],
    [10, 0.6],
    [180, 20],
  ])('of %i minutes and %f km counts as a straight line within one trip', (durationMinutes, gapKm) => {
    for (const intervalS of [1, 5, 10]) {
      const track = buildDriveTrack(
        new Drive({ intervalS })
          .drive(1000)
          .loseSignal(durationMinutes, gapKm * 1000)
          .drive(1000),
      );
      expect(track).toMatchObject({ gpsDistanceKm: gapKm + 2, estimatedKm: gapKm, visits: [], signalWarnings: [] });
      expect(track.points.filter((point) => point.isAfterGap)).toHaveLength(1);
    }
  });

  it('is not marked between fixes 32 s apart', () => {
    expect(buildDriveTrack(new Drive({ intervalS: 32 }).drive(8000, 90)).estimatedKm).toBe(0);
  });

  it('counts when its only later fix is the one taken at Stop', () => {
    expect(buildDriveTrack(new Drive().drive(3000).loseSignal(35, 4000))).toMatchObject({
      gpsDistanceKm: 7,
      estimatedKm: 4,
    });
  });

  it('counts when it follows a pause', () => {
    expect(buildDriveTrack(new Drive().drive(1000).stand(20).loseSignal(60, 5000).stand(1)).gpsDistanceKm).toBe(6);
  });
});

describe('a forgotten Stop', () => {
  it('ends the trip at the arrival time', () => {
    expect(listTrips(new Drive().drive(10_000).stand(45))).toEqual([{ distanceKm: 10, startMinute: 0, endMinute: 10 }]);
  });

  it('keeps one trip across a pause of 2 hours or less', () => {
    const drive = new Drive({ intervalS: 5 }).drive(10_000).stand(119).drive(5000);
    expect(listTrips(drive)).toEqual([{ distanceKm: 15, startMinute: 0, endMinute: 134 }]);
  });

  it.each([
    ['standing', (drive: Drive) => drive.stand(180)],
    ['in a garage without a signal', (drive: Drive) => drive.loseSignal(180, 300)],
    ['walking to an office and back', (drive: Drive) => drive.walk(500).stand(168).turn(180).walk(500)],
  ])('begins a separate trip after 3 hours %s', (_name, spendThreeHours) => {
    const drive = spendThreeHours(new Drive({ intervalS: 5 }).drive(10_000)).drive(5000);
    expect(listTrips(drive)).toEqual([
      { distanceKm: 10, startMinute: 0, endMinute: 10 },
      { distanceKm: 5, startMinute: 190, endMinute: 195 },
    ]);
  });

  it.each(SEEDS)('ends the work trip at the arrival after a random walk of 3 hours, seed %i', (seed) => {
    const random = createRandom(seed);
    const drive = new Drive({ intervalS: 5, accuracyM: 10 }).drive(10_000);
    for (let index = 0; index < 18; index++) {
      const walkMinutes = random() * 9;
      drive
        .turn(random() * 360)
        .walk((walkMinutes * 5000) / 60)
        .stand(10 - walkMinutes);
    }
    drive.drive(5000);
    expect(listTrips(drive, buildDriveTracks(drive, addCorrelatedNoise(drive.fixes, 5, seed)))).toEqual([
      { distanceKm: 10, startMinute: 0, endMinute: 10 },
      { distanceKm: 5, startMinute: 190, endMinute: 195 },
    ]);
  });

  it('ends the trip at the last fix when Stop comes after hours of silence', () => {
    const drive = new Drive().drive(10_000).loseSignal(300);
    expect(listTrips(drive, buildDriveTracks(drive, drive.fixes.slice(0, -1)))).toMatchObject([{ endMinute: 10 }]);
  });

  it('gives one trip from Start to Stop without auto-pause', () => {
    const drive = new Drive({ intervalS: 10 }).drive(10_000).stand(180).drive(5000).stand(30);
    const tracks = buildTracks(drive.fixes, {
      startedAtMs: drive.startMs,
      stoppedAtMs: drive.nowMs,
      hasAutoPause: false,
    });
    expect(listTrips(drive, tracks)).toEqual([{ distanceKm: 15, startMinute: 0, endMinute: 225 }]);
  });
});

it('starts the trip at the departure when Start is followed by a pause', () => {
  const drive = new Drive({ intervalS: 10 }).stand(150).drive(5000);
  expect(listTrips(drive)).toEqual([{ distanceKm: 5, startMinute: 150, endMinute: 155 }]);
});

describe('signal warnings', () => {
  it('reports silence before Stop', () => {
    const drive = new Drive().drive(3000).loseSignal(35, 20_000);
    const fixes = degradeFixes(drive.fixes, (index) => index === drive.fixes.length - 1);
    expect(buildDriveTrack(drive, fixes)).toMatchObject({ gpsDistanceKm: 3, signalWarnings: ['missing_end'] });
  });

  it.each([
    [30, []],
    [90, ['missing_start']],
  ])('gives %i s of silence after Start the warnings %j', (silenceS, expectedWarnings) => {
    const drive = new Drive().drive(5000);
    expect(buildDriveTrack(drive, drive.fixes.slice(silenceS)).signalWarnings).toEqual(expectedWarnings);
  });

  it('reports a weak signal when most fixes are discarded', () => {
    const drive = new Drive().drive(5000);
    expect(
      buildDriveTrack(
        drive,
        degradeFixes(drive.fixes, (index) => index % 3 > 0),
      ).signalWarnings,
    ).toEqual(['weak_signal']);
  });

  it('reports no weak signal for the fixes discarded during an indoor visit', () => {
    const drive = new Drive().drive(2000).stand(30).drive(2000);
    const fixes = degradeFixes(drive.fixes, (index) => index > 150 && index < 1890);
    expect(buildDriveTrack(drive, fixes).signalWarnings).toEqual([]);
  });

  it('reports a weak signal without any fix', () => {
    expect(buildDriveTrack(new Drive().drive(1000), [])).toMatchObject({ points: [], signalWarnings: ['weak_signal'] });
  });
});
