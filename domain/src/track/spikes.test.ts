import { describe, expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { displaceFixes } from '../../test/noise';

describe.each([0, 60, 90, 180])('one fix 400 m off at bearing %i, which implies less than 200 km/h', (bearingDeg) => {
  it.each([
    ['a drive', new Drive({ intervalS: 10 }).drive(2000, 50), 2],
    ['a parked car', new Drive({ intervalS: 10 }).stand(3), 0],
  ])('adds nothing to %s', (_name, drive, expectedKm) => {
    expect(buildDriveTrack(drive, displaceFixes(drive.fixes, [7, 8], 400, bearingDeg)).gpsDistanceKm).toBe(expectedKm);
  });
});

it('keeps the fix at the tip of a U-turn', () => {
  expect(buildDriveTrack(new Drive({ intervalS: 10 }).drive(1000).turn(180).drive(1000)).gpsDistanceKm).toBe(2);
});

it('keeps a lone fix between two gaps', () => {
  const drive = new Drive().stand(1).loseSignal(10, 8000).turn(180).loseSignal(10, 8000).stand(1);
  expect(buildDriveTrack(drive).gpsDistanceKm).toBe(16);
});
