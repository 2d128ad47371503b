import { addDays } from '../format';
import type { Period, ReportLine, Trip } from '../records';
import { findOverlappingTrips, type TripInterval } from '../trips';
import { computeLineChanges } from './line-changes';
import type { ReportSource } from './report-source';
import { isReportPending, listDeliveredCorrections } from './report-state';
import { sortByKey } from './sort-by-key';

const SURROUNDING_DAY_COUNT = 7;

/** Returns `period` with the days around it, on which a trip that overlaps one of its trips can start. */
export function getSurroundingPeriod({ from, to }: Period): Period {
  return { from: addDays(from, -SURROUNDING_DAY_COUNT), to: addDays(to, SURROUNDING_DAY_COUNT) };
}

/** Returns the members of `trips` that share time with a member of `others`, in one sweep over both. */
export function selectOverlappingTrips(trips: Trip[], others: TripInterval[]): Trip[] {
  const otherIntervals = new Set(others);
  const overlappingIntervals = new Set<TripInterval>();
  let openIntervals: TripInterval[] = [];
  for (const interval of sortByKey([...new Set([...trips, ...others])], ({ startedAt }) => startedAt)) {
    openIntervals = openIntervals.filter(({ endedAt }) => endedAt > interval.startedAt);
    for (const earlierInterval of findOverlappingTrips(interval, openIntervals)) {
      if (otherIntervals.has(earlierInterval)) overlappingIntervals.add(interval);
      if (otherIntervals.has(interval)) overlappingIntervals.add(earlierInterval);
    }
    openIntervals.push(interval);
  }
  return trips.filter((trip) => overlappingIntervals.has(trip));
}

/**
 * A manual trip's times are typed from memory, so its overlaps prove nothing. A merged one is the exception, because two
 * devices can each merge the same trips.
 */
export function canDuplicateDrive(trip: Trip | ReportLine): boolean {
  return trip.gpsDistanceKm !== null || ('mergedTripIds' in trip && trip.mergedTripIds.length > 0);
}

/** Lists what the pending and the changed claims state after their corrections, which their trips may no longer show. */
function listUnsettledLines(source: ReportSource, ignoredClaimId: string | null): ReportLine[] {
  return source.reports
    .filter(({ kind, id }) => kind === 'claim' && id !== ignoredClaimId)
    .filter((claim) => claim.isChangedAfterSending || isReportPending(claim, source.queuedReportIds))
    .flatMap((claim) => computeLineChanges([], [claim, ...listDeliveredCorrections(claim, source)]).previousLines);
}

/** Lists the times of the driving that claims other than `ignoredClaimId` ask payment for. */
export function listClaimedIntervals(source: ReportSource, ignoredClaimId: string | null): TripInterval[] {
  const claimedTrips = source.trips.filter(
    ({ type, reportId }) => type === 'work' && reportId !== null && reportId !== ignoredClaimId,
  );
  const lines = listUnsettledLines(source, ignoredClaimId).map((line) => ({ ...line, id: line.tripId }));
  return [...claimedTrips, ...lines].filter(canDuplicateDrive);
}
