import { toInstant } from '../format';
import type { Instant, Suggestion, TrackPoint, TripAggregate, Visit } from '../records';
import { getDistanceM, listSegments } from '../track';
import { splitDistances, type TrackLength, type TripDistances } from './split-distances';
import { sumFerryKm } from './trip-distance';

/** A track point at which a trip can be split or trimmed, with the distances of the two parts. */
export interface CutPoint {
  pointIndex: number;
  point: TrackPoint;
  /** The visit at this point, which becomes the end of the first part and the start of the second. */
  visit: Visit | null;
  first: TripDistances;
  second: TripDistances;
}

/** An expense or suggestion without a time stays with the first part, which keeps the trip's id. */
export function isAfterPoint({ passedAt }: { passedAt: Instant | null }, point: TrackPoint): boolean {
  return passedAt !== null && passedAt >= toInstant(point.timestampMs);
}

/** Returns the length from the start to each point. */
function accumulateLengths(points: TrackPoint[]): TrackLength[] {
  const length: TrackLength = { recordedM: 0, gapM: 0 };
  const lengths = [{ ...length }];
  for (const { from, to } of listSegments(points)) {
    length[to.isAfterGap ? 'gapM' : 'recordedM'] += getDistanceM(from, to);
    lengths.push({ ...length });
  }
  return lengths;
}

/** Returns the index of the point whose following segment contains `instant`, or a negative number. */
function findPointIndex(points: TrackPoint[], instant: Instant): number {
  const timestampMs = Date.parse(instant);
  return points.findIndex((point) => point.timestampMs > timestampMs) - 1;
}

/** Returns the stretch of each ferry crossing, in metres from the start. */
function listCrossingRanges(
  crossings: Suggestion[],
  points: TrackPoint[],
  lengths: TrackLength[],
): { fromM: number; toM: number }[] {
  return crossings.flatMap(({ passedAt, ferryKm }) => {
    const length = passedAt === null ? undefined : lengths[findPointIndex(points, passedAt)];
    if (!length) return [];
    const fromM = length.recordedM + length.gapM;
    return [{ fromM, toM: fromM + ferryKm * 1000 }];
  });
}

/** Lists the cut points in track order. None is on a ferry, and each leaves both parts at least 0.1 km. */
export function listCutPoints({ trip, suggestions }: TripAggregate, points: TrackPoint[]): CutPoint[] {
  const lengths = accumulateLengths(points);
  const totalLength = lengths.at(-1);
  const crossings = suggestions.filter((suggestion) => suggestion.ferryKm > 0);
  const crossingRanges = listCrossingRanges(crossings, points, lengths);
  const visitsByPointIndex = new Map(trip.visits.map((visit) => [findPointIndex(points, visit.arrivedAt), visit]));

  return points.flatMap((point, pointIndex) => {
    const cutLength = lengths[pointIndex];
    const previousPoint = points[pointIndex - 1];
    // A standstill is two points at one position, and is cut at the first of them.
    if (!cutLength || !totalLength || !previousPoint || getDistanceM(previousPoint, point) === 0) return [];
    const cutM = cutLength.recordedM + cutLength.gapM;
    if (crossingRanges.some(({ fromM, toM }) => fromM < cutM && cutM < toM)) return [];

    const firstFerryKm = sumFerryKm(crossings.filter((crossing) => !isAfterPoint(crossing, point)));
    const parts = splitDistances(trip, { cutLength, totalLength, firstFerryKm });
    return parts ? [{ pointIndex, point, visit: visitsByPointIndex.get(pointIndex) ?? null, ...parts }] : [];
  });
}

/** Keeps the visits and one cut point for each other length of the first part: the steps of a slider. */
export function listCutSteps(cutPoints: CutPoint[]): CutPoint[] {
  const visitDistancesKm = new Set(cutPoints.filter((cut) => cut.visit).map((cut) => cut.first.distanceKm));
  return cutPoints.filter(({ visit, first: { distanceKm } }, index) => {
    return (
      visit !== null || (!visitDistancesKm.has(distanceKm) && distanceKm !== cutPoints[index - 1]?.first.distanceKm)
    );
  });
}

/** Returns the index of the longest visit, else of the middle step. */
export function getDefaultCutIndex(cutSteps: CutPoint[]): number {
  const durationsMinutes = cutSteps.map((cut) => cut.visit?.durationMinutes ?? -1);
  const longestMinutes = durationsMinutes.reduce((a, b) => Math.max(a, b), -1);
  return longestMinutes < 0 ? Math.floor(cutSteps.length / 2) : durationsMinutes.indexOf(longestMinutes);
}
