import { type AnsweredGroup, type Confirmation, saveConfirmations } from '@veilogg/domain/proposals';
import { useState } from 'react';
import { useSaveErrorToast } from '../../../components/ui';
import { useCommitChanges } from '../../../database/hooks/use-commit-changes';
import { getUndoChanges } from '../services/review.service';

export interface GroupConfirmation {
  confirmGroups: (groups: AnsweredGroup[]) => void;
  undoLastConfirmation: () => void;
  /** The number of trips in the last confirmation; 0 when there is nothing to undo. */
  undoableCount: number;
  isSaving: boolean;
}

export function useConfirmGroups(): GroupConfirmation {
  const { mutate: commitChanges, isPending } = useCommitChanges();
  const onError = useSaveErrorToast();
  const [lastConfirmations, setLastConfirmations] = useState<Confirmation[]>([]);

  function confirmGroups(groups: AnsweredGroup[]): void {
    const confirmations = groups.flatMap((group) => group.confirmations);
    commitChanges(saveConfirmations(confirmations), { onError, onSuccess: () => setLastConfirmations(confirmations) });
  }

  function undoLastConfirmation(): void {
    commitChanges((transaction) => getUndoChanges(transaction, lastConfirmations), {
      onError,
      onSuccess: () => setLastConfirmations([]),
    });
  }

  return { confirmGroups, undoLastConfirmation, undoableCount: lastConfirmations.length, isSaving: isPending };
}
