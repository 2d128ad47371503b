import { MINUTE_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import { getDurationMs, getSpeedKmh } from './motion';
import { getTrackLengthM, listSegments } from './track-length';

const MIN_SPIKE_DETOUR_M = 100;
/** In more time, a car can speed up, turn back and slow down again. */
const MAX_SPIKE_DURATION_MS = MINUTE_MS / 2;
const MIN_SPIKE_SPEED_RATIO = 2;

function listSpeedsKmh(fixes: Fix[]): number[] {
  return listSegments(fixes).map(getSpeedKmh);
}

function isSpike(fix: Fix, index: number, fixes: Fix[]): boolean {
  const [from, to] = [fixes[index - 1], fixes[index + 1]];
  if (!from || !to || getDurationMs({ from, to }) > MAX_SPIKE_DURATION_MS) return false;
  if (getTrackLengthM([from, fix, to]) - getDistanceM(from, to) < MIN_SPIKE_DETOUR_M) return false;

  const surroundingSpeedKmh = Math.max(...listSpeedsKmh([fixes[index - 2] ?? from, from, to, fixes[index + 2] ?? to]));
  return Math.max(...listSpeedsKmh([from, fix, to])) > MIN_SPIKE_SPEED_RATIO * surroundingSpeedKmh;
}

/**
 * Removes each single fix that implies a dash away and back at twice the surrounding speed.
 * Such a fix can be too close to the road to make a jump, and still add 100 m.
 */
export function removeSpikes(sortedFixes: Fix[]): Fix[] {
  return sortedFixes.filter((fix, index) => !isSpike(fix, index, sortedFixes));
}
