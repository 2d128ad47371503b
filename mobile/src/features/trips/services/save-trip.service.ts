import { moveExpenseDates } from '@veilogg/domain/expenses';
import { type ChangeSet, tagRecords, type Trip, UNSAVED } from '@veilogg/domain/records';
import { applyTripForm, editTrips, type TripEdit, type TripFormValues } from '@veilogg/domain/trips';
import { assertNoIssues, type FormSubmission } from '@veilogg/domain/validation';
import { eq } from 'drizzle-orm';
import { commitChanges } from '../../../database/commit-changes';
import type { Database } from '../../../database/database';
import { findRecord, getRateTables, listRecords } from '../../../database/record.queries';
import { RECORD_TABLES } from '../../../database/record.tables';
import { isInList } from '../../../database/sql-lists';
import type { Account } from '../../../session/account.types';
import { getPassengerSuggestionChanges } from '../../suggestions/services/suggestions.service';

// Each edit is applied to the version that is stored when the transaction starts, not to the one on screen.

/** Returns `trips` with their passenger suggestions, which depend on the favourite. */
async function buildTripChanges(transaction: Database, trips: Trip[]): Promise<ChangeSet> {
  const upserts = tagRecords('trip', trips);
  const deletions = [];
  for (const trip of trips) {
    const suggestions = await listRecords(transaction, 'suggestion', eq(RECORD_TABLES.suggestion.tripId, trip.id));
    const suggestionChanges = await getPassengerSuggestionChanges(transaction, { trip, suggestions });
    upserts.push(...suggestionChanges.upserts);
    deletions.push(...suggestionChanges.deletions);
  }
  return { upserts, deletions };
}

export function saveTripForm(account: Account, openedTrip: Trip, form: FormSubmission<TripFormValues>): Promise<void> {
  return commitChanges(account, async (transaction) => {
    const storedTrip = await findRecord(transaction, 'trip', openedTrip.id);
    if (!storedTrip && openedTrip.updatedAt !== UNSAVED) throw new Error(`Trip ${openedTrip.id} was deleted.`);
    const { trip, issues, isChanged } = applyTripForm(storedTrip ?? openedTrip, form, await getRateTables(transaction));
    assertNoIssues(issues);
    if (!isChanged) return {};
    const expenses = await listRecords(transaction, 'expense', eq(RECORD_TABLES.expense.tripId, trip.id));
    const movedExpenses = moveExpenseDates(expenses, storedTrip ?? openedTrip, trip);
    const { upserts = [], deletions } = await buildTripChanges(transaction, [trip]);
    return { upserts: [...upserts, ...tagRecords('expense', movedExpenses)], deletions };
  });
}

export function saveTripEdit(account: Account, tripIds: string[], edit: TripEdit): Promise<void> {
  return commitChanges(account, async (transaction) => {
    const trips = await listRecords(transaction, 'trip', isInList(RECORD_TABLES.trip.id, tripIds));
    const rateTables = await getRateTables(transaction);
    const favourites = await listRecords(transaction, 'favourite');
    const { changedTrips, issues } = editTrips(trips, edit, { rateTables, favourites });
    assertNoIssues(issues);
    return edit.favouriteId === undefined
      ? { upserts: tagRecords('trip', changedTrips) }
      : buildTripChanges(transaction, changedTrips);
  });
}
