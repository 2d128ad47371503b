import type { Position } from '../records';

const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** A displacement on a plane that touches the globe at some origin. Exact enough within tens of kilometres. */
export interface Offset {
  eastM: number;
  northM: number;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getOffset(origin: Position, position: Position): Offset {
  return {
    eastM: (position.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function addOffset(origin: Position, { eastM, northM }: Offset): Position {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(toRadians(origin.lat))),
  };
}

/** Returns 0 for north and 90 for east, in the range [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  const { eastM, northM } = getOffset(from, to);
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

/** Returns the smaller angle between two bearings, in the range [0, 180]. */
export function getAngleBetweenDeg(firstBearingDeg: number, secondBearingDeg: number): number {
  const differenceDeg = Math.abs(firstBearingDeg - secondBearingDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Returns `from` at `fraction` 0 and `to` at 1. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

export interface SegmentProjection {
  /** From the position to the nearest point of the segment. */
  distanceM: number;
  /** Where that point lies: 0 at the segment's start and 1 at its end. */
  fraction: number;
}

export function projectOntoSegment(position: Position, from: Position, to: Position): SegmentProjection {
  const start = getOffset(position, from);
  const end = getOffset(position, to);
  const eastM = end.eastM - start.eastM;
  const northM = end.northM - start.northM;
  const squaredLength = eastM ** 2 + northM ** 2;
  const lineFraction = squaredLength === 0 ? 0 : -(start.eastM * eastM + start.northM * northM) / squaredLength;
  const fraction = Math.min(1, Math.max(0, lineFraction));
  return { distanceM: Math.hypot(start.eastM + eastM * fraction, start.northM + northM * fraction), fraction };
}
