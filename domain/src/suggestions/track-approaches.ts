import type { Position, TollPoint, TrackPoint } from '../records';
import { addOffset, getBounds, getDistanceM, interpolatePosition, projectOntoSegment } from '../track';

/** Segments per bounding box. One box test per toll point stands in for this many projections. */
const SECTION_SEGMENT_COUNT = 128;

/** The real route bends away from a gap's straight line, so a gap gets a corridor that widens with its length. */
const GAP_CORRIDOR_RATIO = 0.1;
const MAX_GAP_CORRIDOR_M = 500;

/** The point of one track segment that is nearest to a toll point. */
export interface Approach {
  tollPoint: TollPoint;
  /** The index in the track of `from`. */
  segmentIndex: number;
  from: TrackPoint;
  to: TrackPoint;
  nearestPoint: TrackPoint;
  distanceM: number;
}

function listTollPointsAround(positions: Position[], tollPoints: TollPoint[], marginM: number): TollPoint[] {
  const { southWest, northEast } = getBounds(positions);
  const min = addOffset(southWest, { eastM: -marginM, northM: -marginM });
  const max = addOffset(northEast, { eastM: marginM, northM: marginM });
  return tollPoints.filter(({ lat, lng }) => lat >= min.lat && lat <= max.lat && lng >= min.lng && lng <= max.lng);
}

function interpolatePoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  const timestampMs = Math.round(from.timestampMs + (to.timestampMs - from.timestampMs) * fraction);
  return { ...to, ...interpolatePosition(from, to, fraction), timestampMs };
}

/** Lists, in track order, each segment that comes within a toll point's radius, or whose corridor holds the point. */
export function listApproaches(track: TrackPoint[], tollPoints: TollPoint[]): Approach[] {
  const marginM = Math.max(MAX_GAP_CORRIDOR_M, ...tollPoints.map((tollPoint) => tollPoint.radiusM));
  const approaches: Approach[] = [];
  let nearbyTollPoints: TollPoint[] = [];

  track.forEach((from, segmentIndex) => {
    const to = track[segmentIndex + 1];
    if (!to) return;
    if (segmentIndex % SECTION_SEGMENT_COUNT === 0) {
      const section = track.slice(segmentIndex, segmentIndex + SECTION_SEGMENT_COUNT + 1);
      nearbyTollPoints = listTollPointsAround(section, tollPoints, marginM);
    }
    const corridorM = to.isAfterGap ? Math.min(MAX_GAP_CORRIDOR_M, getDistanceM(from, to) * GAP_CORRIDOR_RATIO) : 0;
    for (const tollPoint of nearbyTollPoints) {
      const { distanceM, fraction } = projectOntoSegment(tollPoint, from, to);
      if (distanceM > Math.max(tollPoint.radiusM, corridorM)) continue;
      const nearestPoint = interpolatePoint(from, to, fraction);
      approaches.push({ tollPoint, segmentIndex, from, to, nearestPoint, distanceM });
    }
  });
  return approaches.sort(compareByTime);
}

export function compareByTime(first: Approach, second: Approach): number {
  return first.nearestPoint.timestampMs - second.nearestPoint.timestampMs;
}

/** Returns the part of `track` from one approach to a later one. */
export function sliceTrack(track: TrackPoint[], start: Approach, end: Approach): TrackPoint[] {
  return [start.nearestPoint, ...track.slice(start.segmentIndex + 1, end.segmentIndex + 1), end.nearestPoint];
}
