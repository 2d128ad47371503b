import { SECOND_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import { getDurationMs, getScatterM, getSpeedKmh, getTravelM, hasMoved, isGap, splitItems, thinFixes } from './motion';
import { getTrackLengthM, listSegments, type Segment } from './track-length';

const WALKING_SPEED_KMH = 5;
const MIN_WALKING_SPEED_KMH = 2.5;
const MAX_WALKING_SPEED_KMH = 7.5;
const MIN_PACE_INTERVAL_MS = 15 * SECOND_MS;
/** One move in a queue can span two intervals. */
const MIN_STEADY_INTERVAL_COUNT = 3;

function isAtWalkingSpeed(segment: Segment<Fix>): boolean {
  const speedKmh = getSpeedKmh(segment);
  return speedKmh >= MIN_WALKING_SPEED_KMH && speedKmh <= MAX_WALKING_SPEED_KMH && !isGap(segment);
}

/** True when a walk would outrun the scatter of the fixes within the segment's duration. */
function showsPace(segment: Segment<Fix>): boolean {
  return getDurationMs(segment) >= Math.max(MIN_PACE_INTERVAL_MS, (getScatterM(segment) / WALKING_SPEED_KMH) * 3600);
}

/** A walk covers most of its length at a steady pace. A queue alternates between standing and moving faster. */
export function isWalk(fixes: Fix[]): boolean {
  const samples = thinFixes(fixes, showsPace);
  const walkedM = splitItems(samples, (interval) => !isAtWalkingSpeed(interval))
    .filter((part) => part.length > MIN_STEADY_INTERVAL_COUNT)
    .reduce((totalM, part) => totalM + getTrackLengthM(part), 0);
  return walkedM > getTravelM(fixes) / 2;
}

/** True when over a third of the length is covered faster than a person walks. */
export function exceedsWalkingPace(fixes: Fix[]): boolean {
  const fastM = listSegments(thinFixes(fixes, showsPace))
    .filter((interval) => getSpeedKmh(interval) > MAX_WALKING_SPEED_KMH)
    .reduce((totalM, { from, to }) => totalM + getDistanceM(from, to), 0);
  return fastM > getTravelM(fixes) / 3;
}

/** True when the phone stands for `durationMs` from the first of `fixes`. */
export function startsWithHalt(fixes: Fix[], durationMs: number): boolean {
  const [from, to] = thinFixes(fixes, (segment) => getDurationMs(segment) >= durationMs);
  if (!from || !to) return false;
  return !hasMoved({ from, to }) && getSpeedKmh({ from, to }) < MIN_WALKING_SPEED_KMH;
}
