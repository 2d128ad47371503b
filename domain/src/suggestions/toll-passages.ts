import type { Position, TollPoint, TrackPoint } from '../records';
import { getAngleBetweenDeg, getBearingDeg, getDistanceM } from '../track';
import { type Approach, listApproaches, sliceTrack } from './track-approaches';

/** Stations this close along a drive are lanes, ramps or duplicates of one toll plaza. */
const PLAZA_LENGTH_M = 150;

/** The travel heading is measured between points this far before and after the station, which evens out GPS noise. */
const HEADING_BASELINE_M = 25;
const MAX_HEADING_ERROR_DEG = 45;
const MAX_GAP_HEADING_ERROR_DEG = 60;

/** From a station to the outer lanes of its road. */
const ROAD_HALF_WIDTH_M = 10;
/** A phone on a road is seldom further from it than this many times its stated accuracy. */
const MAX_ERROR_RATIO = 1.5;
const ASSUMED_ACCURACY_M = 15;
/** In a bend, the road lies up to this share of a segment's length from it. */
const CORNER_CUT_RATIO = 1 / 3;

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

function getMaxErrorM({ from, to }: Approach): number {
  return MAX_ERROR_RATIO * Math.max(from.accuracyM ?? ASSUMED_ACCURACY_M, to.accuracyM ?? ASSUMED_ACCURACY_M);
}

/** True when accurate fixes place the track on another road, in the outer half of the station's radius. */
function isBesideRoad(approach: Approach): boolean {
  const { tollPoint, from, to, distanceM } = approach;
  if (to.isAfterGap || to.accuracyM === null) return false;
  const cornerCutM = getDistanceM(from, to) * CORNER_CUT_RATIO;
  return distanceM > Math.max(tollPoint.radiusM / 2, cornerCutM, ROAD_HALF_WIDTH_M + getMaxErrorM(approach));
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
  return headingDeg === null || (!isBesideRoad(approach) && crossesGate(track, approach, headingDeg));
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

/** True on a gap, and where the track is too far from the station to rule out a road beside the tolled one. */
export function isUncertainPassage(approach: Approach): boolean {
  const { tollPoint, to, distanceM } = approach;
  return to.isAfterGap || (hasHeading(tollPoint) && distanceM > Math.max(ROAD_HALF_WIDTH_M, getMaxErrorM(approach)));
}

/** Returns one approach per passage of a toll plaza: that of the station nearest to the track. */
export function findTollPassages(track: TrackPoint[], stations: TollPoint[]): Approach[] {
  const passages: Approach[] = [];
  for (const approach of listApproaches(track, stations)) {
    if (!isCharged(track, approach)) continue;
    const lastPassage = passages.at(-1);
    if (!lastPassage || !isSamePassage(track, lastPassage, approach)) passages.push(approach);
    else if (approach.distanceM < lastPassage.distanceM) passages[passages.length - 1] = approach;
  }
  return passages;
}
