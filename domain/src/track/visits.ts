import { MINUTE_MS, toInstant } from '../format';
import type { TrackPoint, Visit } from '../records';
import { LIMITS } from '../validation';
import { sliceByTime } from './fix';
import { getDurationMs, SAME_SPOT_RADIUS_M } from './motion';
import { MIN_VISIT_MS, type Standstill } from './standstills';
import { getTrackLengthM } from './track-length';

function isAwayFromEnds({ from, to }: Standstill, points: TrackPoint[]): boolean {
  const lengthBeforeM = getTrackLengthM(sliceByTime(points, -Infinity, from.timestampMs));
  const lengthAfterM = getTrackLengthM(sliceByTime(points, to.timestampMs, Infinity));
  return Math.min(lengthBeforeM, lengthAfterM) > SAME_SPOT_RADIUS_M;
}

function toVisit(standstill: Standstill): Visit {
  const { lat, lng, timestampMs } = standstill.from;
  const durationMinutes = Math.round(getDurationMs(standstill) / MINUTE_MS);
  return { lat, lng, address: '', favouriteId: null, arrivedAt: toInstant(timestampMs), durationMinutes };
}

export function listVisits(standstills: Standstill[], points: TrackPoint[]): Visit[] {
  return standstills
    .filter((standstill) => getDurationMs(standstill) >= MIN_VISIT_MS && isAwayFromEnds(standstill, points))
    .slice(0, LIMITS.maxVisitCount)
    .map(toVisit);
}
