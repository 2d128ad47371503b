import type { Position, TollPoint, TrackPoint } from '../records';
import { getAngleBetweenDeg, getBearingDeg, getDistanceM } from '../track';
import { type Approach, listApproaches, sliceTrack } from './track-approaches';

/** Stations this close along a drive are lanes, ramps or duplicates of one toll plaza. */
const PLAZA_LENGTH_M = 150;

/** The travel heading is measured between points this far before and after the station, which evens out GPS noise. */
const HEADING_BASELINE_M = 25;
const MAX_HEADING_ERROR_DEG = 45;

/** A tunnel bends away from its gap's straight line, so a gap gets a corridor that widens with its length. */
const GAP_CORRIDOR_RATIO = 0.1;
const MAX_GAP_CORRIDOR_M = 500;
const MAX_GAP_HEADING_ERROR_DEG = 60;

/** Further from the station than this, and than twice its accuracy, the track may be on a road beside the tolled one. */
const MAX_CERTAIN_DISTANCE_M = 20;

function hasHeading({ headingDeg }: TollPoint): boolean {
  return typeof headingDeg === 'number';
}

function getTravelHeadingDeg(track: TrackPoint[], { segmentIndex, nearestPoint }: Approach): number {
  function findBaselineEnd(startIndex: number, step: 1 | -1): Position {
    let index = startIndex;
    while (track[index + step] && getDistanceM(track[index] ?? nearestPoint, nearestPoint) < HEADING_BASELINE_M) {
      index += step;
    }
    return track[index] ?? nearestPoint;
  }
  return getBearingDeg(findBaselineEnd(segmentIndex, -1), findBaselineEnd(segmentIndex + 1, 1));
}

function isWithinCorridor({ tollPoint, from, to, distanceM }: Approach): boolean {
  return distanceM <= Math.max(tollPoint.radiusM, getDistanceM(from, to) * GAP_CORRIDOR_RATIO);
}

/** True when the segment crosses the line across the road at the station, along the road and in a charged direction. */
function crossesGate(track: TrackPoint[], approach: Approach, headingDeg: number): boolean {
  const { tollPoint, from, to } = approach;
  const [startsPastGate, endsPastGate] = [from, to].map(
    (point) => getAngleBetweenDeg(getBearingDeg(tollPoint, point), headingDeg) < 90,
  );
  if (startsPastGate === endsPastGate || (tollPoint.isOneWay && startsPastGate)) return false;

  const roadHeadingDeg = endsPastGate ? headingDeg : headingDeg + 180;
  const headingErrorDeg = getAngleBetweenDeg(getTravelHeadingDeg(track, approach), roadHeadingDeg);
  return headingErrorDeg <= (to.isAfterGap ? MAX_GAP_HEADING_ERROR_DEG : MAX_HEADING_ERROR_DEG);
}

function isCharged(track: TrackPoint[], approach: Approach): boolean {
  const headingDeg = approach.tollPoint.headingDeg ?? null;
  return isWithinCorridor(approach) && (headingDeg === null || crossesGate(track, approach, headingDeg));
}

/** Only a gate crossing has a reliable heading; within a plain radius, the car may be manoeuvring. */
function hasTurnedAround(track: TrackPoint[], first: Approach, second: Approach): boolean {
  const areGateCrossings = [first, second].every(({ tollPoint }) => hasHeading(tollPoint));
  const turnDeg = getAngleBetweenDeg(getTravelHeadingDeg(track, first), getTravelHeadingDeg(track, second));
  return areGateCrossings && turnDeg > 180 - MAX_HEADING_ERROR_DEG;
}

function isSamePassage(track: TrackPoint[], first: Approach, second: Approach): boolean {
  const reachM = Math.max(PLAZA_LENGTH_M, 2 * first.tollPoint.radiusM);
  const staysAtPlaza = sliceTrack(track, first, second).every(
    (point) =>
      getDistanceM(point, first.nearestPoint) <= reachM ||
      getDistanceM(point, second.tollPoint) <= second.tollPoint.radiusM,
  );
  return staysAtPlaza && !hasTurnedAround(track, first, second);
}

export function isUncertainPassage({ tollPoint, to, distanceM }: Approach): boolean {
  if (to.isAfterGap) return true;
  const isBesideRoad = distanceM > Math.max(MAX_CERTAIN_DISTANCE_M, 2 * (to.accuracyM ?? 0));
  return isBesideRoad && hasHeading(tollPoint);
}

/** Returns one approach per passage of a toll plaza: that of the station nearest to the track. */
export function findTollPassages(track: TrackPoint[], stations: TollPoint[]): Approach[] {
  const passages: Approach[] = [];
  for (const approach of listApproaches(track, stations, MAX_GAP_CORRIDOR_M)) {
    if (!isCharged(track, approach)) continue;
    const lastPassage = passages.at(-1);
    if (!lastPassage || !isSamePassage(track, lastPassage, approach)) passages.push(approach);
    else if (approach.distanceM < lastPassage.distanceM) passages[passages.length - 1] = approach;
  }
  return passages;
}
