import { type Expense, isDeepEqual, type Trip } from '../records';
import type { WorkingSet } from './working-set';

/** Compares what the driver entered or recorded, without the stamp and the fields that the server derives. */
export function hasTripChanged(stored: Trip, edit: Trip): boolean {
  const { updatedAt, state, reportId, rateId, perKmNok, passengerPerKmNok, amountNok } = stored;
  const comparableEdit = { ...edit, updatedAt, state, reportId, rateId, perKmNok, passengerPerKmNok, amountNok };
  return !isDeepEqual(comparableEdit, stored);
}

export function hasExpenseChanged(stored: Expense, edit: Expense): boolean {
  return !isDeepEqual({ ...edit, updatedAt: stored.updatedAt }, stored);
}

/** Flags the report that claimed the trip, and returns the trip to `complete`. No `updatedAt` changes. */
export function flagClaimAsChanged(records: WorkingSet, tripId: string): void {
  const trip = records.findRecord('trip', tripId);
  if (!trip) return;
  if (trip.state === 'reported') records.writeVersion({ kind: 'trip', record: { ...trip, state: 'complete' } });

  const report = records.findRecord('report', trip.reportId);
  if (report && !report.isChangedAfterSending) {
    records.writeVersion({ kind: 'report', record: { ...report, isChangedAfterSending: true } });
  }
}
