import { roundKm } from '../allowance';
import type { Position, TrackPoint, Trip } from '../records';
import { getDistanceM } from './geometry';

export interface Segment<Point> {
  from: Point;
  to: Point;
}

/** Lists each pair of consecutive points. */
export function listSegments<Point>(points: Point[]): Segment<Point>[] {
  return points.slice(1).map((to, index) => ({ from: points[index] as Point, to }));
}

function sumLengthsM(segments: Segment<Position>[]): number {
  return segments.reduce((totalM, { from, to }) => totalM + getDistanceM(from, to), 0);
}

export function getTrackLengthM(points: Position[]): number {
  return sumLengthsM(listSegments(points));
}

/** Returns the distance fields of the trip that `points` belong to, each rounded once. */
export function measureTrack(points: TrackPoint[]): { gpsDistanceKm: number } & Pick<Trip, 'estimatedKm'> {
  const gaps = listSegments(points).filter(({ to }) => to.isAfterGap);
  return { gpsDistanceKm: roundKm(getTrackLengthM(points) / 1000), estimatedKm: roundKm(sumLengthsM(gaps) / 1000) };
}
