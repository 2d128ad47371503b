import { getTripRate, listAllowanceTerms, priceDistances, roundKm } from '../allowance';
import { toOsloDate } from '../format';
import type { Expense, PrivateReportLine, Rate, ReportExpense, ReportLine, ReportTerm, Trip } from '../records';
import { isDistanceOverridden } from '../validation';
import { groupByTripId, type ReportSource } from './report-source';
import { sortByKey } from './sort-by-key';

export function sortTripsByStart(trips: Trip[]): Trip[] {
  return sortByKey(trips, (trip) => trip.startedAt + trip.id);
}

function buildTerms(trip: Trip, rate: Rate): ReportTerm[] {
  const taxFreeLimitsNok: Record<ReportTerm['kind'], number> = {
    distance: rate.taxFreePerKmNok,
    passenger: rate.taxFreePassengerPerKmNok,
    trailer: rate.trailerPerKmNok,
    forestRoad: rate.forestRoadPerKmNok,
  };
  return listAllowanceTerms(trip, rate).map(({ kind, distanceKm, perKmNok }) => ({
    kind,
    distanceKm: roundKm(distanceKm),
    perKmNok,
    taxFreePerKmNok: Math.min(perKmNok, taxFreeLimitsNok[kind]),
  }));
}

function buildExpenses(expenses: Expense[]): ReportExpense[] {
  return sortByKey(expenses, ({ date, passedAt, id }) => `${date}${passedAt}${id}`).map((expense) => ({
    expenseId: expense.id,
    kind: expense.kind,
    date: expense.date,
    passedAt: expense.passedAt,
    note: expense.note,
    // A blank amount blocks Generate, so this 0 only reaches the preview.
    amountNok: expense.amountNok ?? 0,
    receiptUri: expense.receiptUri,
  }));
}

function getFavouriteName(favouriteId: string | null, { favourites }: ReportSource): string {
  return favourites.find((favourite) => favourite.id === favouriteId)?.name ?? '';
}

function buildLine(trip: Trip, expenses: Expense[], source: ReportSource): ReportLine {
  const terms = buildTerms(trip, getTripRate(trip, source.rateTables));
  return {
    tripId: trip.id,
    startedAt: trip.startedAt,
    endedAt: trip.endedAt,
    vehicleId: trip.vehicleId,
    vehicleRegNo: source.vehicles.find((vehicle) => vehicle.id === trip.vehicleId)?.regNo ?? '',
    startAddress: trip.startAddress,
    endAddress: trip.endAddress,
    favouriteId: trip.favouriteId,
    favouriteName: getFavouriteName(trip.favouriteId, source),
    visits: trip.visits.map(({ address, favouriteId, arrivedAt, durationMinutes }) => ({
      address,
      favouriteName: getFavouriteName(favouriteId, source),
      arrivedAt,
      durationMinutes,
    })),
    purpose: trip.purpose,
    routeNote: trip.routeNote,
    gpsDistanceKm: trip.gpsDistanceKm,
    estimatedKm: trip.estimatedKm,
    ferryKm: trip.ferryKm,
    distanceKm: roundKm(trip.distanceKm),
    distanceOverrideReason: isDistanceOverridden(trip) ? trip.distanceOverrideReason : null,
    passengerNames: trip.passengerNames.filter((name) => name.trim() !== '').slice(0, trip.passengerCount),
    terms,
    amountNok: priceDistances(terms),
    expenses: buildExpenses(expenses),
  };
}

/** Builds a line for each of `workTrips`, in time order. */
export function buildReportLines(workTrips: Trip[], source: ReportSource): ReportLine[] {
  const expensesByTripId = groupByTripId(source.expenses);
  return sortTripsByStart(workTrips).map((trip) => buildLine(trip, expensesByTripId.get(trip.id) ?? [], source));
}

export function buildPrivateLines(privateTrips: Trip[]): PrivateReportLine[] {
  return sortTripsByStart(privateTrips).map((trip) => ({
    tripId: trip.id,
    date: toOsloDate(trip.startedAt),
    distanceKm: roundKm(trip.distanceKm),
  }));
}
