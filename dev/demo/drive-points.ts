import type { Position, TrackPoint } from '@veilogg/domain/records';
import { getDistanceM, interpolatePosition } from '@veilogg/domain/track';
import type { DemoDrive } from './drives';

const POINT_SPACING_M = 50;

function createPoint({ lat, lng }: Position, timestampMs: number): TrackPoint {
  return { lat, lng, timestampMs: Math.round(timestampMs), accuracyM: 5, isAfterGap: false };
}

/** Returns a point every 50 m along `drive`, timed by the speed of each segment. */
export function listDrivePoints(drive: DemoDrive, startedAtMs: number): TrackPoint[] {
  const points = [createPoint(drive.start, startedAtMs)];
  let timestampMs = startedAtMs;
  for (const { from, to, speedKmh } of drive.segments) {
    const pointCount = Math.round(getDistanceM(from, to) / POINT_SPACING_M);
    for (let pointIndex = 1; pointIndex <= pointCount; pointIndex++) {
      timestampMs += (POINT_SPACING_M / speedKmh) * 3600;
      points.push(createPoint(interpolatePosition(from, to, pointIndex / pointCount), timestampMs));
    }
  }
  return points;
}
