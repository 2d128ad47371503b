import type { TrackPoint } from '../records';
import { type Fix, sliceByTime } from './fix';
import { dampJitter } from './jitter';
import { endsOnSameSpot, getSpan, isGap, splitItems } from './motion';
import { selectPoints } from './select-points';
import type { Standstill } from './standstills';

function toTrackPoint({ lat, lng, timestampMs, accuracyM }: Fix, isAfterGap: boolean): TrackPoint {
  return { lat, lng, timestampMs, accuracyM, isAfterGap };
}

/** A leg is the driving between two standstills. */
function buildLegPoints(fixes: Fix[]): TrackPoint[] {
  return splitItems(fixes, isGap).flatMap((part, partIndex) =>
    selectPoints(dampJitter(part)).map((fix, index) => toTrackPoint(fix, partIndex > 0 && index === 0)),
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
    // No departure follows the last fix: the car is still where it arrived.
    const isAfterGap = standstill.to !== fixes.at(-1) && !endsOnSameSpot(standstill);
    const departure = toTrackPoint(isAfterGap ? standstill.to : { ...arrival, timestampMs: departureMs }, isAfterGap);
    const legFixes = sliceByTime(fixes, departureMs + 1, standstills[index + 1]?.from.timestampMs ?? Infinity);
    legs.push([departure, ...buildLegPoints([departure, ...legFixes]).slice(1)]);
  });
  return legs.flat();
}
