import { SECOND_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import { getDurationMs, getSpan, getSpeedKmh, getTravelM, isGap, MIN_MOVEMENT_M, splitItems } from './motion';
import { listSegments, type Segment } from './track-length';

const MAX_SPEED_KMH = 200;
/** Brisk driving, in m/s². */
const MAX_SUSTAINED_ACCELERATION_MPS2 = 2;

/** Consecutive fixes with no jump or gap between them. They are right or wrong together. */
export interface Run extends Segment<Fix> {
  fixes: Fix[];
  travelM: number;
  /** The fix from which the position jumped to this run. Null after Start and after a gap. */
  jumpOrigin: Fix | null;
  endsWithJump: boolean;
}

export function isTooFast(segment: Segment<Fix>): boolean {
  return getSpeedKmh(segment) > MAX_SPEED_KMH;
}

/**
 * True when a car could not cover the segment by accelerating from the surrounding speed and braking back to it.
 * The 200 km/h limit alone lets an error of 500 m through when fixes are 10 s apart.
 */
function isTooSudden(segment: Segment<Fix>, surroundingSpeedsKmh: number[]): boolean {
  const excessM = getDistanceM(segment.from, segment.to) - MIN_MOVEMENT_M;
  if (excessM <= 0) return false;
  const sortedSpeedsKmh = [...surroundingSpeedsKmh].sort((a, b) => a - b);
  const medianSpeedKmh = sortedSpeedsKmh[Math.floor(sortedSpeedsKmh.length / 2)] ?? 0;
  const durationS = getDurationMs(segment) / SECOND_MS;
  const reachM = (medianSpeedKmh / 3.6) * durationS + (MAX_SUSTAINED_ACCELERATION_MPS2 * durationS ** 2) / 4;
  return excessM > reachM;
}

function listJumps(fixes: Fix[]): Segment<Fix>[] {
  const segments = listSegments(fixes);
  const speedsKmh = segments.map(getSpeedKmh);
  return segments.filter(
    (segment, index) => isTooFast(segment) || isTooSudden(segment, speedsKmh.slice(Math.max(0, index - 2), index + 3)),
  );
}

export function splitIntoRuns(sortedFixes: Fix[]): Run[] {
  const jumps = listJumps(sortedFixes);
  const originsByTarget = new Map(jumps.map(({ from, to }) => [to, from]));
  const origins = new Set(originsByTarget.values());
  return splitItems(sortedFixes, (segment) => originsByTarget.has(segment.to) || isGap(segment)).map((fixes) => {
    const { from, to } = getSpan(fixes);
    const jumpOrigin = originsByTarget.get(from) ?? null;
    return { from, to, fixes, travelM: getTravelM(fixes), jumpOrigin, endsWithJump: origins.has(to) };
  });
}

/** Returns the segment that joins two runs. */
export function getLink(earlier: Run, later: Run): Segment<Fix> {
  return { from: earlier.to, to: later.from };
}

export function hasJumpBetween(earlier: Run, later: Run): boolean {
  return later.jumpOrigin === earlier.to || isTooFast(getLink(earlier, later));
}

/** Orders the less credible run first. A wrong position tends to stand still, or to be brief. */
export function compareCredibility(a: Run, b: Run): number {
  return a.travelM - b.travelM || a.fixes.length - b.fixes.length;
}

/** Joins consecutive runs into one, of all their fixes or of `fixes`. */
export function mergeRuns(runs: Run[], fixes = runs.flatMap((run) => run.fixes)): Run {
  const { from: firstRun, to: lastRun } = getSpan(runs);
  const { jumpOrigin } = firstRun;
  return { ...getSpan(fixes), fixes, travelM: getTravelM(fixes), jumpOrigin, endsWithJump: lastRun.endsWithJump };
}
