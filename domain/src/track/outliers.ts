import { MINUTE_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { getDistanceM, getOffset } from './geometry';
import { endsOnSameSpot, getDurationMs, getSpeedKmh, isSlow, MIN_MOVEMENT_M, splitItems } from './motion';
import { compareCredibility, getLink, hasJumpBetween, isTooFast, mergeRuns, type Run, splitIntoRuns } from './runs';
import type { Segment } from './track-length';

const CAR_TOP_SPEED_KMH = 260;
/** Fixes that keep travelling for longer than this are real, whatever jumps surround them. */
const MAX_EXCURSION_MS = 5 * MINUTE_MS;
/** The highest average speed that is believed of a car whose position was frozen from Start. */
const MAX_FROZEN_START_SPEED_KMH = 50;

/** Returns the length that two segments spend on cancelling each other: 0 if they point the same way. */
function getBacktrackM(first: Segment<Fix>, second: Segment<Fix>): number {
  const [a, b] = [getOffset(first.from, first.to), getOffset(second.from, second.to)];
  const netM = Math.hypot(a.eastM + b.eastM, a.northM + b.northM);
  return Math.hypot(a.eastM, a.northM) + Math.hypot(b.eastM, b.northM) - netM;
}

/** True when `run`, which is `earlier` or `later`, is the less credible one and travels less than the jump between them. */
function isContradicted(run: Run, earlier: Run, later: Run): boolean {
  const isWeaker = compareCredibility(run, run === earlier ? later : earlier) < 0;
  return isWeaker && isTooFast(getLink(earlier, later)) && run.travelM < getDistanceM(earlier.to, later.from);
}

/** True when the position jumps away to `run` and back again. A gap may hide one of the two jumps. */
function isExcursion(previous: Run, run: Run, next: Run): boolean {
  const [entry, exit] = [getLink(previous, run), getLink(run, next)];
  const isStuck = run.travelM === 0 && [entry, exit].some(isTooFast);
  if (getDurationMs(run) > MAX_EXCURSION_MS && !isStuck) return false;
  if (run.jumpOrigin === null) return isContradicted(run, run, next);
  if (!run.endsWithJump) return isContradicted(run, previous, run);

  // Once a wrong neighbour is removed, a link without a jump shows that a travelling run continues the track.
  const isDetached = run.travelM === 0 || (hasJumpBetween(previous, run) && hasJumpBetween(run, next));
  // A straight line replaces the run, so the jumps must add more than the run's bends do.
  const bendsM = Math.max(0, run.travelM - getDistanceM(run.from, run.to));
  return isDetached && getBacktrackM(entry, exit) > bendsM + MIN_MOVEMENT_M;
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
    if (getDistanceM(fix, earlier.to) >= MIN_MOVEMENT_M) break;
    freeze = fix;
  }
  const gap = { from: freeze, to: later.from };
  const isPlausibleStart = getDurationMs(gap) > MINUTE_MS && getSpeedKmh(gap) <= MAX_FROZEN_START_SPEED_KMH;
  const isPlausible = earlier.travelM > 0 ? !isTooFast(gap) : isPlausibleStart;
  return isPlausible && later.travelM > 0 ? freeze : null;
}

/** The fixes of a car that exceeds 200 km/h are discarded, but the driving on both sides of them is real. */
function isSpeeding(jump: Segment<Fix>, adjacentRun: Run): boolean {
  return adjacentRun.travelM > 0 && getDurationMs(jump) > MINUTE_MS / 2 && getSpeedKmh(jump) < CAR_TOP_SPEED_KMH;
}

/** The less credible side of a jump is wrong if it travels less than the jump would add. */
function isWrongSide(jump: Segment<Fix>, run: Run): boolean {
  // A phone may also correct its position by a small or slow jump, and then keep it.
  const [isSmall, isKept] = [endsOnSameSpot(jump), getDurationMs(run) > MINUTE_MS];
  const isCorrection = isTooFast(jump) ? isSmall && isKept : isSmall || isKept;
  return run.travelM < getDistanceM(jump.from, jump.to) && !isCorrection && !isSpeeding(jump, run);
}

/** Resolves a jump that the position does not return from. */
function joinRuns(earlier: Run, later: Run): Run {
  const runs = [earlier, later];
  const jump = getLink(earlier, later);
  if (!hasJumpBetween(earlier, later)) return mergeRuns(runs);

  const freeze = isTooFast(jump) ? findFreeze(earlier, later) : null;
  if (freeze) return mergeRuns(runs, [...sliceByTime(earlier.fixes, -Infinity, freeze.timestampMs), ...later.fixes]);

  const [weaker, stronger] = compareCredibility(earlier, later) < 0 ? [earlier, later] : [later, earlier];
  if (isWrongSide(jump, weaker)) return stronger;

  // Both runs are real, so the track continues at the first fix that is within reach.
  return mergeRuns(runs, [...earlier.fixes, ...later.fixes.filter((to) => !isTooFast({ from: earlier.to, to }))]);
}

/** A first fix that lies elsewhere and long before the second is a position from the phone's cache. */
function removeCachedFirstFix(fixes: Fix[]): Fix[] {
  const [from, to] = fixes;
  return from && to && isSlow({ from, to }) && !endsOnSameSpot({ from, to }) ? fixes.slice(1) : fixes;
}

/** Removes wrong fixes from `sortedFixes`, so that no two consecutive ones imply more than 200 km/h. */
export function removeOutliers(sortedFixes: Fix[]): Fix[] {
  const initialRuns = splitIntoRuns(sortedFixes);
  if (initialRuns.length <= 1) return sortedFixes;

  // Wrong fixes raise the surrounding speed, so some jumps show only in a second pass.
  const remainingFixes = removeExcursions(initialRuns).flatMap((run) => run.fixes);
  const runs = removeExcursions(splitIntoRuns(remainingFixes));
  const mergedRuns = splitItems(runs, ({ from, to }) => hasJumpBetween(from, to)).map((part) => mergeRuns(part));
  return removeCachedFirstFix(mergedRuns.reduce(joinRuns).fixes);
}
