import { addOffset, type Fix } from '../src/track';
import { movePosition } from './drives';

// Seeded faults for synthetic drives, so that a failing test fails the same way each time.

export const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

/** Returns a generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 2_654_435_761);
  return () => {
    state = Math.imul(state, 1_664_525) + 1_013_904_223;
    return (state >>> 0) / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: Item[], seed: number): Item[] {
  const random = createRandom(seed);
  const keyedItems = items.map((item) => ({ item, key: random() }));
  return keyedItems.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/** Moves the fixes from `fromIndex` up to, but not including, `toIndex`. */
export function displaceFixes(
  fixes: Fix[],
  [fromIndex, toIndex]: [number, number],
  distanceM: number,
  bearingDeg = 90,
): Fix[] {
  return fixes.map((fix, index) =>
    index >= fromIndex && index < toIndex ? { ...fix, ...movePosition(fix, distanceM, bearingDeg) } : fix,
  );
}

/** Moves each fix independently, to anywhere within `radiusM`. */
export function scatterFixes(fixes: Fix[], radiusM: number, seed: number): Fix[] {
  const random = createRandom(seed);
  return fixes.map((fix) => ({ ...fix, ...movePosition(fix, radiusM * Math.sqrt(random()), random() * 360) }));
}

/** Adds an error that wanders as a receiver's does: normally distributed, and correlated over a minute. */
export function addCorrelatedNoise(fixes: Fix[], standardDeviationM: number, seed: number): Fix[] {
  const random = createRandom(seed);
  const drawNormal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let error = { eastM: 0, northM: 0 };
  return fixes.map((fix, index) => {
    const correlation = Math.exp(-(fix.timestampMs - (fixes[index - 1]?.timestampMs ?? 0)) / 60_000);
    const advanceError = (errorM: number) =>
      errorM * correlation + drawNormal() * standardDeviationM * Math.sqrt(1 - correlation ** 2);
    error = { eastM: advanceError(error.eastM), northM: advanceError(error.northM) };
    return { ...fix, ...addOffset(fix, error) };
  });
}
