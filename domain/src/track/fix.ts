import { MINUTE_MS } from '../format';
import type { Position } from '../records';

const MAX_ACCURACY_M = 50;
/** A fix may carry satellite time, which can be ahead of the phone's clock. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** One position as the phone reported it. It may be wrong. */
export interface Fix extends Position {
  timestampMs: number;
  /** Null where the phone does not say. */
  accuracyM: number | null;
}

/** Rejects an accuracy worse than 50 m, coordinates that do not exist, and the 0,0 of a receiver without a position. */
export function isUsableFix({ lat, lng, accuracyM }: Fix): boolean {
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return hasPosition && (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M));
}

/** False for a cached fix from before Start, and for one dated in the future. */
export function isFixInRecording({ timestampMs }: Fix, startedAtMs: number, nowMs: number): boolean {
  return timestampMs >= startedAtMs && timestampMs <= nowMs + MAX_CLOCK_SKEW_MS;
}

function compareFixes(a: Fix, b: Fix): number {
  return a.timestampMs - b.timestampMs || (a.accuracyM ?? 0) - (b.accuracyM ?? 0) || a.lat - b.lat || a.lng - b.lng;
}

/** Returns the fixes in time order without duplicates. The result does not depend on the order of `fixes`. */
export function sortFixes(fixes: Fix[]): Fix[] {
  return [...fixes].sort(compareFixes).filter((fix, index, sortedFixes) => {
    const previous = sortedFixes[index - 1];
    return !previous || compareFixes(previous, fix) !== 0;
  });
}

function countFixesBefore(sortedFixes: Fix[], isBefore: (fix: Fix) => boolean): number {
  let [low, high] = [0, sortedFixes.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sortedFixes[middle] as Fix)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the fixes from `fromMs` to `toMs`, both inclusive, by binary search. */
export function sliceByTime<Item extends Fix>(sortedFixes: Item[], fromMs: number, toMs: number): Item[] {
  return sortedFixes.slice(
    countFixesBefore(sortedFixes, (fix) => fix.timestampMs < fromMs),
    countFixesBefore(sortedFixes, (fix) => fix.timestampMs <= toMs),
  );
}
