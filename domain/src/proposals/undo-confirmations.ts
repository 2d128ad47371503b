import { type ChangeSet, isDeepEqual, type RecordKey, type Suggestion, tagRecords, type Trip } from '../records';
import type { Confirmation } from './confirm-groups';

function isUnchanged({ trip }: Confirmation, currentTrips: Trip[]): boolean {
  return currentTrips.some(
    (current) => current.id === trip.id && isDeepEqual(current, { ...trip, updatedAt: current.updatedAt }),
  );
}

/**
 * Returns the trips to their drafts, but not those that were edited, reported or deleted since. Suggestions are
 * reopened under new ids: an expense's id derives from its suggestion's, and a deleted id cannot be used again.
 */
export function undoConfirmations(
  confirmations: Confirmation[],
  currentTrips: Trip[],
  createId: () => string,
): ChangeSet {
  const undoable = confirmations.filter((confirmation) => isUnchanged(confirmation, currentTrips));
  const suggestions = undoable.flatMap(({ acceptedSuggestions }) => acceptedSuggestions);
  const expenses = undoable.flatMap(({ createdExpenses }) => createdExpenses);
  const drafts = undoable.map(({ draft }) => draft);
  const reopenedSuggestions = suggestions.map((suggestion): Suggestion => ({
    ...suggestion,
    id: createId(),
    status: 'open',
  }));
  return {
    upserts: [...tagRecords('trip', drafts), ...tagRecords('suggestion', reopenedSuggestions)],
    deletions: [
      ...suggestions.map(({ id }): RecordKey => ({ kind: 'suggestion', id })),
      ...expenses.map(({ id }): RecordKey => ({ kind: 'expense', id })),
    ],
  };
}
