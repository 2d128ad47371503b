import { SECOND_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import { getDurationMs, getSpan, hasMoved, isSlow, sliceSpan, splitItems, thinFixes } from './motion';
import { listSegments, type Segment } from './track-length';

/** Silence that ends further away was a drive, however long it took. */
const MAX_UNSEEN_WALK_M = 1000;
/** Over this interval, the speed of a standing phone is low in spite of its scatter. */
const SPEED_INTERVAL_MS = 10 * SECOND_MS;

function isDriven(segment: Segment<Fix>): boolean {
  return hasMoved(segment) && (!isSlow(segment) || getDistanceM(segment.from, segment.to) > MAX_UNSEEN_WALK_M);
}

/** Divides `span` into intervals that are long enough to have a reliable speed. */
function listSpeedIntervals(fixes: Fix[], span: Segment<Fix>): Segment<Fix>[] {
  const samples = thinFixes(sliceSpan(fixes, span), (segment) => getDurationMs(segment) >= SPEED_INTERVAL_MS);
  return listSegments([...samples, span.to]);
}

function filterSlowSegments(segments: Segment<Fix>[]): Segment<Fix>[] {
  return segments.filter((segment) => getDurationMs(segment) > 0 && isSlow(segment));
}

/** Removes the last metres of the arrival and the first of the departure: to 10 s first, and then to the fix. */
function trimDriving(fixes: Fix[], span: Segment<Fix>): Segment<Fix> | null {
  const slowIntervals = filterSlowSegments(listSpeedIntervals(fixes, span));
  if (slowIntervals.length === 0) return null;

  const { from: firstInterval, to: lastInterval } = getSpan(slowIntervals);
  const { from } = filterSlowSegments(listSegments(sliceSpan(fixes, firstInterval)))[0] ?? firstInterval;
  const { to } = filterSlowSegments(listSegments(sliceSpan(fixes, lastInterval))).at(-1) ?? lastInterval;
  // No arrival precedes the first fix, and no departure follows the last.
  return { from: span.from === fixes[0] ? span.from : from, to: span.to === fixes.at(-1) ? span.to : to };
}

/** Lists the spans without driving: the phone stands, is carried, or crawls in a queue. */
export function listSlowSpans(fixes: Fix[]): Segment<Fix>[] {
  const waypoints = [...thinFixes(fixes, hasMoved), ...fixes.slice(-1)];
  return splitItems(waypoints, isDriven).flatMap((part) => trimDriving(fixes, getSpan(part)) ?? []);
}
