import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import {
  endsOnSameSpot,
  getDurationMs,
  getScatterM,
  getSpan,
  getTravelM,
  hasMoved,
  SAME_SPOT_RADIUS_M,
  sliceSpan,
} from './motion';
import { listSlowSpans } from './slow-spans';
import { listSegments, type Segment } from './track-length';
import { exceedsWalkingPace, isWalk, startsWithHalt } from './walking';

/** Longer than a red light or a three-point turn. */
export const MIN_STANDSTILL_MS = 90 * SECOND_MS;
export const MIN_VISIT_MS = 5 * MINUTE_MS;
export const MIN_PAUSE_MS = 15 * MINUTE_MS;
/** Driving after a longer pause begins a separate trip. */
export const MAX_PAUSE_WITHIN_TRIP_MS = 2 * HOUR_MS;

/** The time that it takes to park and leave the car. */
const MIN_PARKING_MS = 30 * SECOND_MS;
/** A queue advances further than this in 5 minutes. */
const MAX_MOTIONLESS_M = 20;
/** Indoors, a position may drift this far at a car's speed. */
const MAX_DRIFT_M = 250;

/** From the car's arrival to its departure. The phone may have been carried about in between. */
export type Standstill = Segment<Fix>;

export function isPause(standstill: Standstill): boolean {
  return getDurationMs(standstill) >= MIN_PAUSE_MS;
}

/** Lists the spans of 5 minutes or more in which the phone itself does not move. */
function listMotionlessSpans(fixes: Fix[]): Segment<Fix>[] {
  const spans: Segment<Fix>[] = [];
  let toIndex = 0;
  for (const [fromIndex, from] of fixes.entries()) {
    while ((fixes[toIndex]?.timestampMs ?? Infinity) < from.timestampMs + MIN_VISIT_MS) toIndex++;
    const to = fixes[toIndex];
    if (!to) break;
    const isSilence = toIndex === fromIndex + 1;
    const toleranceM = isSilence ? SAME_SPOT_RADIUS_M : Math.max(MAX_MOTIONLESS_M, getScatterM({ from, to }) / 2);
    if (getDistanceM(from, to) > toleranceM) continue;
    const previous = spans.at(-1);
    if (previous && previous.to.timestampMs >= from.timestampMs) previous.to = to;
    else spans.push({ from, to });
  }
  return spans;
}

/** True when the phone leaves the spot in the car: in a queue, or without a signal for less than a pause. */
function isSlowDrive(fixes: Fix[]): boolean {
  return !endsOnSameSpot(getSpan(fixes)) && !isWalk(fixes) && !listSegments(fixes).some(isPause);
}

/** True when the driver carries the phone about and back to the car, or away from it after the last drive. */
function isOnFoot(spanFixes: Fix[], followsLastDrive: boolean): boolean {
  const span = getSpan(spanFixes);
  const staysNearCar = getDurationMs(span) >= MIN_VISIT_MS && endsOnSameSpot(span);
  if (followsLastDrive) return staysNearCar || (startsWithHalt(spanFixes, MIN_PARKING_MS) && isWalk(spanFixes));
  // A queue can also end on the same spot: it advances little, or it circles a block in moves that outrun a walk.
  const turnsBack = getDistanceM(span.from, span.to) < getTravelM(spanFixes) / 2;
  return staysNearCar && turnsBack && (isPause(span) || !exceedsWalkingPace(spanFixes));
}

/** Slow movement is a queue, and counts, unless it is on foot or around a pause. */
function listStandstillsInSpan(fixes: Fix[], slowSpan: Segment<Fix>): Standstill[] {
  if (getDurationMs(slowSpan) < MIN_STANDSTILL_MS) return [];
  const { from, to } = slowSpan;
  const spanFixes = sliceSpan(fixes, slowSpan);
  const isMotionless = spanFixes.every((fix) => !hasMoved({ from, to: fix }));
  if (isMotionless || isOnFoot(spanFixes, from !== fixes[0] && to === fixes.at(-1))) return [slowSpan];

  const motionlessSpans = listMotionlessSpans(spanFixes);
  const isParked = motionlessSpans.some(isPause) || getDurationMs(slowSpan) > MAX_PAUSE_WITHIN_TRIP_MS;
  if (!isParked) return motionlessSpans;
  const arrival = motionlessSpans[0]?.from ?? from;
  return [isSlowDrive(sliceSpan(fixes, { from, to: arrival })) ? { from: arrival, to } : slowSpan];
}

function isDrift(fixes: Fix[], span: Segment<Fix>): boolean {
  return sliceSpan(fixes, span).every((fix) => getDistanceM(span.from, fix) <= MAX_DRIFT_M);
}

/** Lists the times when the car stood still, in order. `fixes` are sorted and free of outliers. */
export function findStandstills(fixes: Fix[]): Standstill[] {
  const standstills: Standstill[] = [];
  for (const slowSpan of listSlowSpans(fixes)) {
    const previous = standstills.at(-1);
    const continuesPause = previous && isPause(previous) && isDrift(fixes, { from: previous.to, to: slowSpan.from });
    if (continuesPause) previous.to = slowSpan.to;
    else standstills.push(...listStandstillsInSpan(fixes, slowSpan));
  }
  return standstills;
}
