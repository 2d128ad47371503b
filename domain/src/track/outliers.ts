import { MINUTE_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { getDistanceM, getOffset } from './geometry';
import { endsOnSameSpot, getDurationMs, getSpan, getSpeedKmh, isSlow, splitFixes, thinFixes } from './motion';
import { getTrackLengthM, type Segment } from './track-length';

const MAX_SPEED_KMH = 200;
const CAR_TOP_SPEED_KMH = 260;
/** Less movement than this is noise. */
const MIN_TRAVEL_M = 50;
/** Fixes that keep travelling for longer than this are real, whatever jumps surround them. */
const MAX_EXCURSION_MS = 5 * MINUTE_MS;
/** The highest average speed that is believed of a car whose position was frozen from Start. */
const MAX_FROZEN_START_SPEED_KMH = 50;

/** Consecutive fixes with no jump between them. They are right or wrong together. */
interface Run extends Segment<Fix> {
  fixes: Fix[];
  travelM: number;
}

function isJump(segment: Segment<Fix>): boolean {
  return getSpeedKmh(segment) > MAX_SPEED_KMH;
}

function toRun(fixes: Fix[]): Run {
  const waypoints = thinFixes(fixes, ({ from, to }) => getDistanceM(from, to) >= MIN_TRAVEL_M);
  return { ...getSpan(fixes), fixes, travelM: getTrackLengthM(waypoints) };
}

function splitIntoRuns(fixes: Fix[]): Run[] {
  return splitFixes(fixes, isJump).map(toRun);
}

/** Orders the less credible run first. A wrong position tends to stand still, or to be brief. */
function compareCredibility(a: Run, b: Run): number {
  return a.travelM - b.travelM || a.fixes.length - b.fixes.length;
}

/** Returns the length that two segments spend on cancelling each other: 0 if they point the same way. */
function getBacktrackM(first: Segment<Fix>, second: Segment<Fix>): number {
  const [a, b] = [getOffset(first.from, first.to), getOffset(second.from, second.to)];
  const netM = Math.hypot(a.eastM + b.eastM, a.northM + b.northM);
  return Math.hypot(a.eastM, a.northM) + Math.hypot(b.eastM, b.northM) - netM;
}

/** True when the position jumps away to `run` and back again. */
function isExcursion(previous: Run, run: Run, next: Run): boolean {
  const entry = { from: previous.to, to: run.from };
  const exit = { from: run.to, to: next.from };
  // Once a wrong neighbour is removed, the link across it may be slow enough to be no jump.
  const isDetached = [entry, exit].every((link) => isJump(link) || getDistanceM(link.from, link.to) > run.travelM);
  const isSuspect = isDetached && (run.travelM === 0 || getDurationMs(run) <= MAX_EXCURSION_MS);
  // A straight line replaces the run, so the jumps must add more than the run's bends do.
  const bendsM = Math.max(0, run.travelM - getDistanceM(run.from, run.to));
  return isSuspect && getBacktrackM(entry, exit) > bendsM + MIN_TRAVEL_M;
}

/** Removes the least credible excursions first, and never the most credible run. */
function removeExcursions(runs: Run[]): Run[] {
  const keptRuns = [...runs];
  for (const run of [...runs].sort(compareCredibility).slice(0, -1)) {
    const index = keptRuns.indexOf(run);
    const [previous, next] = [keptRuns[index - 1], keptRuns[index + 1]];
    if (previous && next && isExcursion(previous, run, next)) keptRuns.splice(index, 1);
  }
  // A wrong run between two others shows as an excursion only once they are gone.
  return keptRuns.length < runs.length ? removeExcursions(keptRuns) : runs;
}

/**
 * A phone without a signal may repeat its last position, and jump when the signal returns.
 * Returns the fix at which `earlier` froze, if the car could have driven from there to `later`.
 */
function findFreeze(earlier: Run, later: Run): Fix | null {
  let freeze = earlier.to;
  for (const fix of [...earlier.fixes].reverse()) {
    if (getDistanceM(fix, earlier.to) >= MIN_TRAVEL_M) break;
    freeze = fix;
  }
  const gap = { from: freeze, to: later.from };
  const isPlausibleStart = getDurationMs(gap) > MINUTE_MS && getSpeedKmh(gap) <= MAX_FROZEN_START_SPEED_KMH;
  const isPlausible = earlier.travelM > 0 ? !isJump(gap) : isPlausibleStart;
  return isPlausible && later.travelM > 0 ? freeze : null;
}

/** The fixes of a car that exceeds 200 km/h are discarded, but the driving on both sides of them is real. */
function isSpeeding(jump: Segment<Fix>, adjacentRun: Run): boolean {
  return adjacentRun.travelM > 0 && getDurationMs(jump) > MINUTE_MS / 2 && getSpeedKmh(jump) < CAR_TOP_SPEED_KMH;
}

/** Resolves a jump that the position does not return from. */
function joinRuns(earlier: Run, later: Run): Run {
  const jump = { from: earlier.to, to: later.from };
  if (!isJump(jump)) return toRun([...earlier.fixes, ...later.fixes]);

  const freeze = findFreeze(earlier, later);
  if (freeze) return toRun([...sliceByTime(earlier.fixes, -Infinity, freeze.timestampMs), ...later.fixes]);

  // A run that travels less than the jump would add is wrong.
  const [weaker, stronger] = compareCredibility(earlier, later) < 0 ? [earlier, later] : [later, earlier];
  if (weaker.travelM < getDistanceM(jump.from, jump.to) && !isSpeeding(jump, weaker)) return stronger;

  // Both runs are real, so the track continues at the first fix that is within reach.
  return toRun([...earlier.fixes, ...later.fixes.filter((fix) => !isJump({ from: earlier.to, to: fix }))]);
}

/** A first fix that lies elsewhere and long before the second is a position from the phone's cache. */
function removeCachedFirstFix(fixes: Fix[]): Fix[] {
  const [from, to] = fixes;
  return from && to && isSlow({ from, to }) && !endsOnSameSpot({ from, to }) ? fixes.slice(1) : fixes;
}

/** Removes wrong fixes from `sortedFixes`, so that no two consecutive ones imply more than 200 km/h. */
export function removeOutliers(sortedFixes: Fix[]): Fix[] {
  const runs = splitIntoRuns(removeExcursions(splitIntoRuns(sortedFixes)).flatMap((run) => run.fixes));
  return runs.length === 0 ? [] : removeCachedFirstFix(runs.reduce(joinRuns).fixes);
}
