import type { RateTables } from '@veilogg/domain/allowance';
import {
  type ChangeSet,
  type Expense,
  type Suggestion,
  tagRecords,
  type Trip,
  type TripAggregate,
} from '@veilogg/domain/records';
import { acceptSuggestions, denyFerryCrossing, dismissSuggestion } from '@veilogg/domain/suggestions';
import { useSaveErrorToast } from '../../../components/ui';
import type { Database } from '../../../database/database';
import { useCommitChanges } from '../../../database/hooks/use-commit-changes';
import { findTripAggregate, getRateTables } from '../../../database/record.queries';
import { useConfirmClaimChange } from '../../trips/hooks/use-confirm-claim-change';

export interface SuggestionAnswers {
  accept: (suggestions: Suggestion[]) => void;
  dismiss: (suggestion: Suggestion) => void;
  denyFerry: (suggestion: Suggestion) => void;
  setAmount: (expense: Expense, amountNok: number) => void;
}

type BuildChanges = (aggregate: TripAggregate, rateTables: RateTables) => ChangeSet;

export function useSuggestionAnswers(trip: Trip): SuggestionAnswers {
  const { mutate } = useCommitChanges();
  const showSaveError = useSaveErrorToast();
  const confirmClaimChange = useConfirmClaimChange();

  async function changeTrip(buildChanges: BuildChanges): Promise<void> {
    // The trip is read again in the transaction, because a second tap can come before the screen has refreshed.
    async function readChanges(transaction: Database): Promise<ChangeSet> {
      const aggregate = await findTripAggregate(transaction, trip.id);
      return aggregate ? buildChanges(aggregate, await getRateTables(transaction)) : {};
    }
    if (await confirmClaimChange([trip])) mutate(readChanges, { onError: showSaveError });
  }

  return {
    accept: (suggestions) =>
      void changeTrip((aggregate, rateTables) => acceptSuggestions(aggregate, suggestions, rateTables)),
    dismiss: (suggestion) => mutate(dismissSuggestion(suggestion), { onError: showSaveError }),
    denyFerry: (suggestion) =>
      void changeTrip((aggregate, rateTables) => denyFerryCrossing(aggregate, suggestion, rateTables)),
    setAmount: ({ id }, amountNok) =>
      void changeTrip(({ expenses }) => {
        const expense = expenses.find((storedExpense) => storedExpense.id === id);
        return expense ? { upserts: tagRecords('expense', [{ ...expense, amountNok }]) } : {};
      }),
  };
}
