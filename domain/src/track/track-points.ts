import { SECOND_MS } from '../format';
import type { TrackPoint } from '../records';
import { type Fix, sliceByTime } from './fix';
import { endsOnSameSpot, getDurationMs, getSpan, splitFixes } from './motion';
import { selectPoints } from './select-points';
import type { Standstill } from './standstills';
import type { Segment } from './track-length';

const MAX_FIX_INTERVAL_MS = 30 * SECOND_MS;

function isGap(segment: Segment<Fix>): boolean {
  return getDurationMs(segment) > MAX_FIX_INTERVAL_MS && !endsOnSameSpot(segment);
}

function toTrackPoint({ lat, lng, timestampMs, accuracyM }: Fix, isAfterGap: boolean): TrackPoint {
  return { lat, lng, timestampMs, accuracyM, isAfterGap };
}

/** A leg is the driving between two standstills. */
function buildLegPoints(fixes: Fix[]): TrackPoint[] {
  return splitFixes(fixes, isGap).flatMap((part, partIndex) =>
    selectPoints(part).map((fix, index) => toTrackPoint(fix, partIndex > 0 && index === 0)),
  );
}

/**
 * Converts one trip's fixes, which must not be empty, to its track. A standstill becomes two points at the same
 * position, for the arrival and the departure, or a gap if the car departs from somewhere else.
 */
export function buildTrackPoints(fixes: Fix[], standstills: Standstill[]): TrackPoint[] {
  const legs = [buildLegPoints(sliceByTime(fixes, -Infinity, standstills[0]?.from.timestampMs ?? Infinity))];
  standstills.forEach((standstill, index) => {
    const arrival = getSpan(getSpan(legs).to).to;
    const departureMs = standstill.to.timestampMs;
    const isAfterGap = !endsOnSameSpot(standstill);
    const departure = toTrackPoint(isAfterGap ? standstill.to : { ...arrival, timestampMs: departureMs }, isAfterGap);
    const legFixes = sliceByTime(fixes, departureMs + 1, standstills[index + 1]?.from.timestampMs ?? Infinity);
    legs.push([departure, ...buildLegPoints([departure, ...legFixes]).slice(1)]);
  });
  return legs.flat();
}
