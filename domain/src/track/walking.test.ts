import { describe, expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';

/** Advances 40 m in each move, with 70 s of standing before it. */
function driveInQueue(drive: Drive, moveCount: number): Drive {
  for (let index = 0; index < moveCount; index++) drive.stand(70 / 60).drive(40, 12);
  return drive;
}

describe.each([1, 5, 10])('with a fix every %i s', (intervalS) => {
  function driveTwoKm(): Drive {
    return new Drive({ intervalS }).drive(2000);
  }

  it('finds no visit in a queue that advances 120 m in 6 minutes', () => {
    const drive = driveInQueue(driveTwoKm(), 3).stand(2).drive(880);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 3, visits: [] });
  });

  it('counts a queue around a block that is faster than a walk', () => {
    const drive = driveTwoKm();
    for (let sideIndex = 0; sideIndex < 4; sideIndex++) drive.stand(1).drive(200, 9).turn(90);
    expect(buildDriveTrack(drive.drive(1000))).toMatchObject({ gpsDistanceKm: 3.8, visits: [] });
  });

  it('counts stop-and-go traffic that leads into the final pause', () => {
    expect(buildDriveTrack(driveInQueue(driveTwoKm(), 25).stand(20)).gpsDistanceKm).toBe(3);
  });

  it('counts a crawl at 9 km/h that leads into the final pause', () => {
    expect(buildDriveTrack(driveTwoKm().drive(1000, 9).stand(20)).gpsDistanceKm).toBe(3);
  });

  it('counts 10 minutes of silence that lead 700 m on to the final pause as a gap', () => {
    const drive = driveTwoKm().loseSignal(10, 700).stand(20);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2.7, estimatedKm: 0.7 });
  });

  it.each([2, 7])('counts no walk before Stop from a car that was parked for %i minutes', (durationMinutes) => {
    const drive = driveTwoKm().stand(durationMinutes).walk(400);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, visits: [], signalWarnings: [] });
  });

  it.each([
    ['walking pace after a halt of only 30 s', driveTwoKm().stand(0.5).walk(600)],
    ['walking pace that leads straight into the final pause', driveTwoKm().walk(600).stand(20)],
    ['slow silence after the final pause', driveTwoKm().stand(20).loseSignal(10, 700)],
  ])('warns that it left out %s', (_name, drive) => {
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, signalWarnings: ['missing_end'] });
  });
});
