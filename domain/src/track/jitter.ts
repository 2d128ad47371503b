import { SECOND_MS } from '../format';
import type { Fix } from './fix';
import { getDistanceM, interpolatePosition } from './geometry';
import { getDurationMs } from './motion';

/** Hard braking, in m/s². */
const MAX_ACCELERATION_MPS2 = 5;
/** Over a longer time, a corner moves a fix further from the line between its neighbours than noise does. */
const MAX_NEIGHBOUR_SPAN_S = 5;

function dampFix(fix: Fix, index: number, fixes: Fix[]): Fix {
  const [previous, next] = [fixes[index - 1], fixes[index + 1]];
  if (!previous || !next) return fix;
  const beforeS = getDurationMs({ from: previous, to: fix }) / SECOND_MS;
  const afterS = getDurationMs({ from: fix, to: next }) / SECOND_MS;
  const spanS = beforeS + afterS;
  if (spanS === 0 || spanS > MAX_NEIGHBOUR_SPAN_S) return fix;

  const steadyPosition = interpolatePosition(previous, next, beforeS / spanS);
  const isJitter = getDistanceM(fix, steadyPosition) > (MAX_ACCELERATION_MPS2 * beforeS * afterS) / 2;
  return isJitter ? { ...fix, ...interpolatePosition(fix, steadyPosition, 0.5) } : fix;
}

/** Moves each fix that implies more acceleration than a car has halfway towards its neighbours, in two passes. */
export function dampJitter(sortedFixes: Fix[]): Fix[] {
  return sortedFixes.map(dampFix).map(dampFix);
}
