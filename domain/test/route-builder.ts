import type { Position, TollPoint, TrackPoint } from '../src/records';
import { addOffset, getDistanceM, interpolatePosition, listSegments } from '../src/track';

// Tracks and toll points laid out in metres from one origin.

const ORIGIN: Position = { lat: 59.913, lng: 10.748 };

/** A corner of a route. The options describe the leg that ends there. */
export interface Waypoint {
  eastM?: number;
  northM: number;
  speedKmh?: number;
  isGap?: boolean;
  waitMinutes?: number;
}

export function toPosition({ eastM = 0, northM }: Waypoint): Position {
  return addOffset(ORIGIN, { eastM, northM });
}

/** The default start is Monday 4 May 2026 at 08:00 in Oslo, as for `buildTrip`. */
export function buildRouteTrack(waypoints: Waypoint[], { stepM = 50, startedAt = '2026-05-04T06:00:00.000Z' } = {}) {
  let timestampMs = Date.parse(startedAt);
  const points: TrackPoint[] = [];
  function addPoint(position: Position, isAfterGap = false) {
    points.push({ ...position, timestampMs: Math.round(timestampMs), accuracyM: 5, isAfterGap });
  }

  waypoints.slice(0, 1).forEach((start) => addPoint(toPosition(start)));
  for (const { from, to } of listSegments(waypoints)) {
    const { speedKmh = 72, isGap = false, waitMinutes = 0 } = to;
    const lengthM = getDistanceM(toPosition(from), toPosition(to));
    const stepCount = isGap ? 1 : Math.max(1, Math.round(lengthM / stepM));
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
      timestampMs += (lengthM / stepCount / speedKmh) * 3600;
      addPoint(interpolatePosition(toPosition(from), toPosition(to), stepIndex / stepCount), isGap);
    }
    timestampMs += waitMinutes * 60_000;
    if (waitMinutes > 0) addPoint(toPosition(to));
  }
  return points;
}

/** A station with only the fields that every toll point has. */
export function buildStation(waypoint: Waypoint, overrides: Partial<TollPoint> = {}): TollPoint {
  return { id: 't1', name: 'Ring 1 Nord', ...toPosition(waypoint), radiusM: 60, kind: 'toll', ...overrides };
}

export function buildQuay(name: string, waypoint: Waypoint, ferryConnectionIds = ['c1']): TollPoint {
  return { id: name, name, ...toPosition(waypoint), radiusM: 250, kind: 'ferry', ferryConnectionIds };
}

/** 5 km of road, a wait, 8 km of ferry and 5 km of road. */
export const FERRY_ROUTE: Waypoint[] = [
  { northM: 0 },
  { northM: 5000, waitMinutes: 12 },
  { northM: 13_000, speedKmh: 24 },
  { northM: 18_000 },
];

export const FERRY_QUAYS = [buildQuay('Sørkaia', { northM: 5000 }), buildQuay('Nordkaia', { northM: 13_000 })];
