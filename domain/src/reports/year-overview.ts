import { computeLogbookTotals } from '../allowance';
import { addMonths, getMonthPeriod, getPeriodBounds } from '../format';
import type { CalendarMonth, Period } from '../records';
import type { ReportSource } from './report-source';
import { findClaimedTripIds } from './report-state';

export interface PeriodOverview {
  workKm: number;
  privateKm: number;
  claimedNok: number;
  /** Includes work drafts. */
  unclaimedNok: number;
}

export interface YearOverview extends PeriodOverview {
  months: (PeriodOverview & { month: CalendarMonth })[];
}

export function getYearPeriod(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function computeYearOverview(source: ReportSource, year: number): YearOverview {
  const claimedTripIds = findClaimedTripIds(source);

  function computePeriodOverview(period: Period): PeriodOverview {
    const { start, end } = getPeriodBounds(period);
    const trips = source.trips.filter((trip) => start <= trip.startedAt && trip.startedAt < end);
    const claimedTrips = trips.filter((trip) => claimedTripIds.has(trip.id));
    const unclaimedTrips = trips.filter((trip) => !claimedTripIds.has(trip.id));
    const { workKm, privateKm } = computeLogbookTotals(trips, []);
    return {
      workKm,
      privateKm,
      claimedNok: computeLogbookTotals(claimedTrips, source.expenses).totalNok,
      unclaimedNok: computeLogbookTotals(unclaimedTrips, source.expenses).totalNok,
    };
  }

  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return {
    ...computePeriodOverview(getYearPeriod(year)),
    months: months.map((month) => ({ month, ...computePeriodOverview(getMonthPeriod(month)) })),
  };
}
