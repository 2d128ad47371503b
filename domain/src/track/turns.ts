import type { Position } from '../records';
import type { Fix } from './fix';
import { getBearingDeg } from './geometry';
import { listSegments, type Segment } from './track-length';

/** A segment with a turn to the same side at both ends, so that it cuts a corner. Noise turns to alternate sides. */
export interface Bend extends Segment<Fix> {
  /** Positive to the right, negative to the left. */
  entryTurnDeg: number;
  exitTurnDeg: number;
}

function getTurnDeg(previous: Position | undefined, point: Position, next: Position | undefined): number {
  if (!previous || !next) return 0;
  return ((getBearingDeg(point, next) - getBearingDeg(previous, point) + 540) % 360) - 180;
}

/** Returns `points` with the result of `findPoint`, where it has one, inserted into each bend. */
export function insertIntoBends(points: Fix[], findPoint: (bend: Bend) => Fix | null): Fix[] {
  const laterPoints = listSegments(points).flatMap(({ from, to }, index) => {
    const entryTurnDeg = getTurnDeg(points[index - 1], from, to);
    const exitTurnDeg = getTurnDeg(from, to, points[index + 2]);
    const point = entryTurnDeg * exitTurnDeg > 0 ? findPoint({ from, to, entryTurnDeg, exitTurnDeg }) : null;
    return point ? [point, to] : [to];
  });
  return [...points.slice(0, 1), ...laterPoints];
}
