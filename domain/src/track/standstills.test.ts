import { describe, expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive, DRIVE_START, movePosition } from '../../test/drives';
import { scatterFixes, SEEDS } from '../../test/noise';
import { getDistanceM } from './geometry';

describe.each([1, 5, 10])('with a fix every %i s', (intervalS) => {
  describe.each([
    { radiusM: 15, accuracyM: 20 },
    { radiusM: 12, accuracyM: null },
    { radiusM: 50, accuracyM: 50 },
  ])('and a scatter of $radiusM m at accuracy $accuracyM', ({ radiusM, accuracyM }) => {
    it.each([0.5, 3, 16])('a car parked for %f minutes gains no distance', (durationMinutes) => {
      const drive = new Drive({ intervalS, accuracyM }).stand(durationMinutes);
      const distancesKm = SEEDS.map(
        (seed) => buildDriveTrack(drive, scatterFixes(drive.fixes, radiusM, seed)).gpsDistanceKm,
      );
      expect(new Set(distancesKm)).toEqual(new Set([0]));
    });

    it('a car parked for 16 minutes is paused', () => {
      const drive = new Drive({ intervalS, accuracyM }).stand(16);
      const pauses = SEEDS.map((seed) => buildDriveTrack(drive, scatterFixes(drive.fixes, radiusM, seed)).finalPause);
      expect(pauses).not.toContain(null);
    });
  });

  it('a parked car gains no distance when its fixes scatter beyond their stated accuracy', () => {
    const drive = new Drive({ intervalS, accuracyM: 5 }).stand(3);
    const distancesKm = SEEDS.map((seed) => buildDriveTrack(drive, scatterFixes(drive.fixes, 25, seed)).gpsDistanceKm);
    expect(new Set(distancesKm)).toEqual(new Set([0]));
  });

  it.each([3, 5, 8])('counts a queue at %i km/h, with no visit and no pause', (speedKmh) => {
    const drive = new Drive({ intervalS }).drive(1000).drive(1000, speedKmh).turn(90).drive(1000, speedKmh);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 3, visits: [], finalPause: null });
  });

  it('counts stop-and-go traffic', () => {
    const drive = new Drive({ intervalS });
    for (let index = 0; index < 50; index++) drive.drive(20, 12).stand(0.7);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 1, visits: [], finalPause: null });
  });

  it.each([
    [4.5, 0],
    [5.5, 1],
    [90, 1],
  ])('gives a scattered standstill of %f minutes %i visits', (durationMinutes, visitCount) => {
    const drive = new Drive({ intervalS, accuracyM: 20 }).drive(1000, 40).stand(durationMinutes).drive(1000, 40);
    const visitCounts = SEEDS.map((seed) => buildDriveTrack(drive, scatterFixes(drive.fixes, 15, seed)).visits.length);
    expect(new Set(visitCounts)).toEqual(new Set([visitCount]));
  });

  it('records the position, arrival and duration of a visit', () => {
    const drive = new Drive({ intervalS }).drive(3000).stand(25).turn(180).drive(3000);
    const { lat, lng } = movePosition(DRIVE_START, 3000);
    expect(buildDriveTrack(drive).visits).toMatchObject([
      { lat: expect.closeTo(lat, 3), lng, arrivedAt: expect.stringMatching(/T06:0(2:5|3:0)/), durationMinutes: 25 },
    ]);
  });

  it('counts no walk from the car to the customer and back', () => {
    const drive = new Drive({ intervalS }).drive(2000).turn(90).walk(400).stand(10).turn(180).walk(400).drive(2000);
    expect(buildDriveTrack(drive)).toMatchObject({
      gpsDistanceKm: 4,
      visits: [{ durationMinutes: expect.closeTo(20, -0.5) }],
    });
  });

  it('does not resume a paused trip on a walk', () => {
    const drive = new Drive({ intervalS }).drive(2000).stand(16).walk(2000);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, finalPause: expect.anything() });
  });

  it('ends a paused trip at the car, although the driver walked away at once', () => {
    const drive = new Drive({ intervalS }).drive(2000).walk(400).stand(20);
    const end = buildDriveTrack(drive).points.at(-1) ?? DRIVE_START;
    expect(getDistanceM(end, movePosition(DRIVE_START, 2000))).toBeLessThan(30);
  });

  it('resumes a paused trip on driving', () => {
    const drive = new Drive({ intervalS }).drive(2000).stand(40).drive(1000, 20);
    expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 3, finalPause: null });
  });
});

it('finds a visit after a slow approach', () => {
  const drive = new Drive().drive(1000).drive(400, 7).stand(8).drive(1000);
  expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2.4, visits: [expect.anything()] });
});

it('has no visit at either end', () => {
  expect(buildDriveTrack(new Drive().stand(8).drive(2000).stand(8).drive(60, 15)).visits).toEqual([]);
});

it('stays paused when the position drifts 200 m and back', () => {
  const drive = new Drive().drive(2000).stand(20).drive(200, 40).stand(1).turn(180).drive(200, 40).stand(2);
  expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, finalPause: expect.anything() });
});

it.each([0, 40, 120])('treats 30 minutes of silence that end %i m away as a visit, not a gap', (distanceM) => {
  const drive = new Drive()
    .drive(1000)
    .loseSignal(30, distanceM)
    .drive(1000 - distanceM);
  expect(buildDriveTrack(drive)).toMatchObject({ gpsDistanceKm: 2, estimatedKm: 0, visits: [{ durationMinutes: 30 }] });
});
