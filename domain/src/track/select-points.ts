import { SECOND_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { addOffset, getDistanceM, getOffset, toRadians } from './geometry';
import { getDurationMs, getScatterM, getSpan, isSlow, thinFixes } from './motion';
import { listSegments, type Segment } from './track-length';
import { type Bend, insertIntoBends } from './turns';

/** Close enough to follow a roundabout or a hairpin bend. */
const MIN_DRIVING_SPACING_M = 15;
/** The position wanders while the car is slow, so closer points would add more noise than shape. */
const MIN_SLOW_SPACING_M = 40;
/** Longer than a hairpin bend takes. */
const DRIVING_WINDOW_MS = 20 * SECOND_MS;
const MAX_SPACING_M = 50;
const MAX_INTERVAL_MS = 10 * SECOND_MS;
const MIN_CORNER_DEG = 60;
/** With less precise fixes, a second point in a corner adds more noise than shape. */
const MAX_PRECISE_ACCURACY_M = 8;
/** Between fixes this far apart in time, a straight line is measurably shorter than the road. */
const MIN_SPARSE_INTERVAL_MS = 4 * SECOND_MS;
/** The share of a bend's turn that gives the road's length: 0.29 for a circular arc and 1 for a sharp corner. */
const CURVE_TURN_SHARE = 0.4;
const MIN_CURVE_DEG = 5;

function exceedsScatter(segment: Segment<Fix>): boolean {
  return getDistanceM(segment.from, segment.to) > Math.max(MIN_SLOW_SPACING_M, getScatterM(segment));
}

/** True when the car drives both in the 20 s before `fix` and in the 20 s after it. */
function isDrivingAt(fixes: Fix[], fix: Fix): boolean {
  const { from, to } = getSpan(
    sliceByTime(fixes, fix.timestampMs - DRIVING_WINDOW_MS, fix.timestampMs + DRIVING_WINDOW_MS),
  );
  return listSegments([from, fix, to]).every(exceedsScatter);
}

/** Keeps fixes that are too far apart to differ by noise alone. */
function spaceFixes(fixes: Fix[]): Fix[] {
  const drivingFixes = new Set(fixes.filter((fix) => isDrivingAt(fixes, fix)));
  return thinFixes(fixes, (segment) => {
    const { from, to } = segment;
    if (getDurationMs(segment) === 0 || getDistanceM(from, to) <= MIN_DRIVING_SPACING_M) return false;
    return exceedsScatter(segment) || (drivingFixes.has(from) && drivingFixes.has(to));
  });
}

function listFixesWithin(fixes: Fix[], { from, to }: Segment<Fix>): Fix[] {
  return sliceByTime(fixes, from.timestampMs + 1, to.timestampMs - 1);
}

/** Returns the fix that divides the segment most evenly. The one furthest from the line would favour noise. */
function findMiddleFix(fixes: Fix[], { from, to }: Segment<Fix>): Fix | null {
  let middleFix: Fix | null = null;
  let shortestHalfM = getDistanceM(from, to);
  for (const fix of listFixesWithin(fixes, { from, to })) {
    const longerHalfM = Math.max(getDistanceM(from, fix), getDistanceM(fix, to));
    if (longerHalfM < shortestHalfM) [middleFix, shortestHalfM] = [fix, longerHalfM];
  }
  return middleFix;
}

function findCornerFix(fixes: Fix[], bend: Bend): Fix | null {
  return Math.abs(bend.entryTurnDeg + bend.exitTurnDeg) > MIN_CORNER_DEG ? findMiddleFix(fixes, bend) : null;
}

function findPreciseCornerFix(fixes: Fix[], bend: Bend): Fix | null {
  const fix = findCornerFix(fixes, bend);
  return (fix?.accuracyM ?? Infinity) <= MAX_PRECISE_ACCURACY_M ? fix : null;
}

/** Halves the segment until its parts are at most 50 m and 10 s long. Returns the end point of each part. */
function subdivideSegment(fixes: Fix[], segment: Segment<Fix>): Fix[] {
  const { from, to } = segment;
  const isTooLong = getDistanceM(from, to) > MAX_SPACING_M || getDurationMs(segment) > MAX_INTERVAL_MS;
  const middleFix = isTooLong && !isSlow(segment) ? findMiddleFix(fixes, segment) : null;
  if (!middleFix) return [to];
  return listSegments([from, middleFix, to]).flatMap((half) => subdivideSegment(fixes, half));
}

/** Returns a point on the curve through a bend in which the phone reported no fix. */
function interpolateCurve(fixes: Fix[], bend: Bend): Fix | null {
  // The geometric mean is near 0 when all of the turn is at one end, where a fix already marks the corner.
  const turnDeg = Math.min(90, Math.sqrt(bend.entryTurnDeg * bend.exitTurnDeg));
  const isSparse = getDurationMs(bend) >= MIN_SPARSE_INTERVAL_MS && listFixesWithin(fixes, bend).length === 0;
  if (!isSparse || turnDeg < MIN_CURVE_DEG) return null;

  const slope = Math.sign(bend.entryTurnDeg) * Math.tan(toRadians(turnDeg * CURVE_TURN_SHARE));
  const { eastM, northM } = getOffset(bend.from, bend.to);
  const position = addOffset(bend.from, { eastM: (eastM - northM * slope) / 2, northM: (northM + eastM * slope) / 2 });
  return { ...bend.from, ...position, timestampMs: bend.from.timestampMs + Math.round(getDurationMs(bend) / 2) };
}

/** Chooses the track points of a stretch without gaps. A phone that never leaves its scatter gets one point. */
export function selectPoints(fixes: Fix[]): Fix[] {
  const spacedFixes = spaceFixes(fixes);
  if (spacedFixes.length === 1) return spacedFixes;
  const lastFix = getSpan(fixes).to;
  if (lastFix.timestampMs > getSpan(spacedFixes).to.timestampMs) spacedFixes.push(lastFix);

  const laterPoints = listSegments(spacedFixes).flatMap((segment) => subdivideSegment(fixes, segment));
  const points = insertIntoBends([getSpan(fixes).from, ...laterPoints], (bend) => findPreciseCornerFix(fixes, bend));
  return insertIntoBends(points, (bend) => findCornerFix(fixes, bend) ?? interpolateCurve(fixes, bend));
}
