import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { getDistanceM } from './geometry';
import { endsOnSameSpot, getDurationMs, getScatterM, getSpan, isSlow, splitFixes, thinFixes } from './motion';
import { listSegments, type Segment } from './track-length';

/** Longer than a red light or a three-point turn. */
const MIN_STANDSTILL_MS = 90 * SECOND_MS;
export const MIN_VISIT_MS = 5 * MINUTE_MS;
export const MIN_PAUSE_MS = 15 * MINUTE_MS;
/** Driving after a longer pause begins a separate trip. */
export const MAX_PAUSE_WITHIN_TRIP_MS = 2 * HOUR_MS;

/** A phone has moved once it is this far beyond the scatter of its fixes. */
const MIN_MOVEMENT_M = 50;
/** Silence that ends further away was a drive, however long it took. */
const MAX_UNSEEN_WALK_M = 1000;
/** Indoors, a position may drift this far at a car's speed. */
const MAX_DRIFT_M = 250;
/** Over this interval, the speed of a standing phone is low in spite of its scatter. */
const SPEED_INTERVAL_MS = 10 * SECOND_MS;

/** From the car's arrival to its departure. The phone may have been carried about in between. */
export type Standstill = Segment<Fix>;

export function isPause(standstill: Standstill): boolean {
  return getDurationMs(standstill) >= MIN_PAUSE_MS;
}

function hasMoved(segment: Segment<Fix>): boolean {
  return getDistanceM(segment.from, segment.to) > MIN_MOVEMENT_M + getScatterM(segment);
}

function isDriven(segment: Segment<Fix>): boolean {
  return hasMoved(segment) && (!isSlow(segment) || getDistanceM(segment.from, segment.to) > MAX_UNSEEN_WALK_M);
}

function sliceSpan(fixes: Fix[], { from, to }: Segment<Fix>): Fix[] {
  return sliceByTime(fixes, from.timestampMs, to.timestampMs);
}

function listSlowSegments(fixes: Fix[]): Segment<Fix>[] {
  return listSegments(fixes).filter((segment) => getDurationMs(segment) > 0 && isSlow(segment));
}

/** Removes the last metres of the arrival and the first of the departure: to 10 s first, and then to the fix. */
function trimDriving(fixes: Fix[], span: Segment<Fix>): Segment<Fix> | null {
  const samples = thinFixes(sliceSpan(fixes, span), (segment) => getDurationMs(segment) >= SPEED_INTERVAL_MS);
  const slowIntervals = listSlowSegments([...samples, span.to]);
  if (slowIntervals.length === 0) return null;

  const { from: firstInterval, to: lastInterval } = getSpan(slowIntervals);
  const { from } = listSlowSegments(sliceSpan(fixes, firstInterval))[0] ?? firstInterval;
  const { to } = listSlowSegments(sliceSpan(fixes, lastInterval)).at(-1) ?? lastInterval;
  // No arrival precedes the first fix, and no departure follows the last.
  return { from: span.from === fixes[0] ? span.from : from, to: span.to === fixes.at(-1) ? span.to : to };
}

/** Lists the spans without driving: the phone stands, is carried, or crawls in a queue. */
function listSlowSpans(fixes: Fix[]): Segment<Fix>[] {
  const waypoints = [...thinFixes(fixes, hasMoved), ...fixes.slice(-1)];
  return splitFixes(waypoints, isDriven).flatMap((part) => trimDriving(fixes, getSpan(part)) ?? []);
}

/** Lists the spans of 5 minutes or more in which the phone itself does not move. */
function listMotionlessSpans(fixes: Fix[]): Segment<Fix>[] {
  const spans: Segment<Fix>[] = [];
  let toIndex = 0;
  for (const from of fixes) {
    while ((fixes[toIndex]?.timestampMs ?? Infinity) < from.timestampMs + MIN_VISIT_MS) toIndex++;
    const to = fixes[toIndex];
    if (!to || hasMoved({ from, to })) continue;
    const previous = spans.at(-1);
    if (previous && previous.to.timestampMs >= from.timestampMs) previous.to = to;
    else spans.push({ from, to });
  }
  return spans;
}

/** If the car was parked, all movement in the span was on foot. Otherwise it was a queue, and counts. */
function listStandstillsInSpan(fixes: Fix[], slowSpan: Segment<Fix>): Standstill[] {
  const durationMs = getDurationMs(slowSpan);
  if (durationMs < MIN_STANDSTILL_MS) return [];
  const spanFixes = sliceSpan(fixes, slowSpan);
  if (durationMs < MIN_VISIT_MS) return spanFixes.some((to) => hasMoved({ from: slowSpan.from, to })) ? [] : [slowSpan];

  const motionlessSpans = listMotionlessSpans(spanFixes);
  const isParked = endsOnSameSpot(slowSpan) || motionlessSpans.some(isPause) || durationMs > MAX_PAUSE_WITHIN_TRIP_MS;
  return isParked ? [slowSpan] : motionlessSpans;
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
