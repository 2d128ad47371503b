import { HOUR_MS } from '../format';
import type { TollPoint, TrackPoint } from '../records';
import { getDistanceM, getTrackLengthM, listSegments } from '../track';
import { type Approach, compareByTime, listApproaches, sliceTrack } from './track-approaches';

/** The lower limit allows for a gap that includes the wait at the quay. The fastest car ferries make 21 knots, 39 km/h. */
const MIN_FERRY_SPEED_KMH = 2;
const MAX_FERRY_SPEED_KMH = 45;

/** The sailed length over the straight distance. The road around a fjord is longer than this. */
const MAX_DETOUR_RATIO = 1.8;

/** A shorter movement away from a quay and back is manoeuvring or GPS noise. */
const MIN_EXCURSION_M = 200;

export interface FerryCrossing {
  departure: Approach;
  arrival: Approach;
  lengthM: number;
}

function hasLeftQuayBetween(track: TrackPoint[], first: Approach, second: Approach): boolean {
  const limitM = Math.max(first.distanceM, second.distanceM) + MIN_EXCURSION_M;
  return sliceTrack(track, first, second).some((point) => getDistanceM(point, first.tollPoint) > limitM);
}

/** Returns the nearest approach for each time that the track calls at a quay. */
function listQuayCalls(track: TrackPoint[], quays: TollPoint[]): Approach[] {
  const endedCalls: Approach[] = [];
  const latestCalls = new Map<TollPoint, Approach>();
  for (const approach of listApproaches(track, quays)) {
    const call = latestCalls.get(approach.tollPoint);
    const hasEnded = call !== undefined && hasLeftQuayBetween(track, call, approach);
    if (hasEnded) endedCalls.push(call);
    if (!call || hasEnded || approach.distanceM < call.distanceM) latestCalls.set(approach.tollPoint, approach);
  }
  return [...endedCalls, ...latestCalls.values()].sort(compareByTime);
}

function areConnected(first: TollPoint, second: TollPoint): boolean {
  return first !== second && (first.ferryConnectionIds ?? []).some((id) => second.ferryConnectionIds?.includes(id));
}

/** Judged by distance, not by time, so that waiting on board does not make a drive look slow. */
function isMostlyAtFerrySpeed(points: TrackPoint[]): boolean {
  let ferrySpeedLengthM = 0;
  for (const { from, to } of listSegments(points)) {
    const lengthM = getDistanceM(from, to);
    const speedKmh = lengthM / 1000 / ((to.timestampMs - from.timestampMs) / HOUR_MS);
    if (speedKmh >= MIN_FERRY_SPEED_KMH && speedKmh <= MAX_FERRY_SPEED_KMH) ferrySpeedLengthM += lengthM;
  }
  return ferrySpeedLengthM > getTrackLengthM(points) / 2;
}

/** Returns the sailing from `departure` to the next connected quay, if the track got there as a ferry does. */
function findLeg(track: TrackPoint[], departure: Approach, laterCalls: Approach[]): FerryCrossing | null {
  const quay = departure.tollPoint;
  const arrival = laterCalls.find(({ tollPoint }) => tollPoint === quay || areConnected(quay, tollPoint));
  if (!arrival || arrival.tollPoint === quay) return null;

  const points = sliceTrack(track, departure, arrival);
  const lengthM = getTrackLengthM(points);
  const detourRatio = lengthM / getDistanceM(quay, arrival.tollPoint);
  // A ratio far below 1 is a road that touches the overlapping radii of two close quays.
  const isDirect = detourRatio >= 1 / MAX_DETOUR_RATIO && detourRatio <= MAX_DETOUR_RATIO;
  return isDirect && isMostlyAtFerrySpeed(points) ? { departure, arrival, lengthM } : null;
}

/** Finds the crossings in track order. Staying on board at an intermediate quay continues the same crossing. */
export function findFerryCrossings(track: TrackPoint[], quays: TollPoint[]): FerryCrossing[] {
  const calls = listQuayCalls(track, quays);
  const crossings: FerryCrossing[] = [];
  calls.forEach((call, callIndex) => {
    const lastCrossing = crossings.at(-1);
    const isUnderWay = lastCrossing !== undefined && compareByTime(call, lastCrossing.arrival) < 0;
    const leg = isUnderWay ? null : findLeg(track, call, calls.slice(callIndex + 1));
    if (!leg) return;
    if (lastCrossing?.arrival === call && areConnected(lastCrossing.departure.tollPoint, leg.arrival.tollPoint)) {
      lastCrossing.arrival = leg.arrival;
      lastCrossing.lengthM += leg.lengthM;
    } else {
      crossings.push(leg);
    }
  });
  return crossings;
}

export function isOnBoard(crossings: FerryCrossing[], timestampMs: number): boolean {
  return crossings.some(
    ({ departure, arrival }) =>
      timestampMs > departure.nearestPoint.timestampMs && timestampMs < arrival.nearestPoint.timestampMs,
  );
}
