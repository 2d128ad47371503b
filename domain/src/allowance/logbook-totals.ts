import type { Expense, Trip } from '../records';
import { sumKm, sumNok } from './units';

export interface LogbookTotals {
  workTripCount: number;
  draftCount: number;
  workKm: number;
  privateKm: number;
  allowanceNok: number;
  expensesNok: number;
  totalNok: number;
}

/** Work drafts are included. The expenses of private trips, and of trips outside `trips`, are not. */
export function computeLogbookTotals(trips: Trip[], expenses: Expense[]): LogbookTotals {
  const workTrips = trips.filter((trip) => trip.type === 'work');
  const workTripIds = new Set(workTrips.map((trip) => trip.id));
  const workExpenses = expenses.filter((expense) => workTripIds.has(expense.tripId));
  const allowanceNok = sumNok(workTrips.map((trip) => trip.amountNok));
  const expensesNok = sumNok(workExpenses.map((expense) => expense.amountNok ?? 0));
  return {
    workTripCount: workTrips.length,
    draftCount: trips.filter((trip) => trip.state === 'draft').length,
    workKm: sumKm(workTrips.map((trip) => trip.distanceKm)),
    privateKm: sumKm(trips.filter((trip) => trip.type === 'private').map((trip) => trip.distanceKm)),
    allowanceNok,
    expensesNok,
    totalNok: sumNok([allowanceNok, expensesNok]),
  };
}
