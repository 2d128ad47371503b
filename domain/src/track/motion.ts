import { SECOND_MS } from '../format';
import { type Fix, sliceByTime } from './fix';
import { getDistanceM } from './geometry';
import { getTrackLengthM, type Segment } from './track-length';

/** Slower movement is a queue or a walk. */
const MIN_DRIVING_SPEED_KMH = 10;

/** The size of a car park, or the distance between the entrance and the exit of a garage. */
export const SAME_SPOT_RADIUS_M = 150;

/** Less movement than this is noise. */
export const MIN_MOVEMENT_M = 50;
/** Longer silence is lost signal. A phone that saves power may report only every 30 s, and a little late. */
const MAX_FIX_INTERVAL_MS = 35 * SECOND_MS;

export function getDurationMs({ from, to }: Segment<Fix>): number {
  return to.timestampMs - from.timestampMs;
}

/** Fixes less than a second apart count as a second apart: their timestamps are too rough to give a speed. */
export function getSpeedKmh(segment: Segment<Fix>): number {
  return (getDistanceM(segment.from, segment.to) / Math.max(getDurationMs(segment), SECOND_MS)) * 3600;
}

export function isSlow(segment: Segment<Fix>): boolean {
  return getSpeedKmh(segment) < MIN_DRIVING_SPEED_KMH;
}

export function endsOnSameSpot({ from, to }: Segment<Fix>): boolean {
  return getDistanceM(from, to) <= SAME_SPOT_RADIUS_M;
}

/** Returns how far apart two fixes of a standing phone may lie, going by their stated accuracy. */
export function getScatterM({ from, to }: Segment<Fix>): number {
  return (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}

export function hasMoved(segment: Segment<Fix>): boolean {
  return getDistanceM(segment.from, segment.to) > MIN_MOVEMENT_M + getScatterM(segment);
}

export function isGap(segment: Segment<Fix>): boolean {
  return getDurationMs(segment) > MAX_FIX_INTERVAL_MS && !endsOnSameSpot(segment);
}

export function sliceSpan(sortedFixes: Fix[], { from, to }: Segment<Fix>): Fix[] {
  return sliceByTime(sortedFixes, from.timestampMs, to.timestampMs);
}

/** Returns the segment from the first to the last of `items`, which must not be empty. */
export function getSpan<Item>(items: Item[]): Segment<Item> {
  return { from: items[0] as Item, to: items.at(-1) as Item };
}

/** Keeps the first fix, and then each fix whose segment from the last kept one satisfies `isFarEnough`. */
export function thinFixes<Item extends Fix>(fixes: Item[], isFarEnough: (segment: Segment<Item>) => boolean): Item[] {
  const keptFixes: Item[] = [];
  for (const fix of fixes) {
    const previous = keptFixes.at(-1);
    if (!previous || isFarEnough({ from: previous, to: fix })) keptFixes.push(fix);
  }
  return keptFixes;
}

/** Returns a rough length of the path through `fixes`, which is 0 for a standing phone. */
export function getTravelM(fixes: Fix[]): number {
  return getTrackLengthM(thinFixes(fixes, ({ from, to }) => getDistanceM(from, to) >= MIN_MOVEMENT_M));
}

/** Divides `items` at each consecutive pair that satisfies `isBoundary`. No part is empty. */
export function splitItems<Item>(items: Item[], isBoundary: (segment: Segment<Item>) => boolean): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    const part = parts.at(-1);
    if (part && !isBoundary({ from: getSpan(part).to, to: item })) part.push(item);
    else parts.push([item]);
  }
  return parts;
}
