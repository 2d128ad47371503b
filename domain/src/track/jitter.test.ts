import { expect, it } from 'vitest';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { scatterFixes, SEEDS } from '../../test/noise';
import { dampJitter } from './jitter';

it('measures 5.0 km at 80 km/h when each fix scatters within 10 m', () => {
  const drive = new Drive({ accuracyM: 10 }).drive(5000, 80);
  const distancesKm = SEEDS.map((seed) => buildDriveTrack(drive, scatterFixes(drive.fixes, 10, seed)).gpsDistanceKm);
  expect(new Set(distancesKm)).toEqual(new Set([5]));
});

it('moves no fix of a car that brakes and turns', () => {
  const braking = new Drive().drive(100, 36).drive(7, 25.2).drive(4, 14.4);
  const { fixes } = braking.turn(45).drive(4, 14.4).turn(45).drive(40, 14.4);
  expect(dampJitter(fixes)).toEqual(fixes);
});

it('moves no fix of a U-turn between fixes 5 s apart', () => {
  const { fixes } = new Drive({ intervalS: 5 }).drive(500).turn(180).drive(500);
  expect(dampJitter(fixes)).toEqual(fixes);
});
