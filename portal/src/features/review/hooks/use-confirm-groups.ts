import { type AnsweredGroup, type Confirmation, saveConfirmations, undoConfirmations } from '@veilogg/domain/proposals';
import type { Trip } from '@veilogg/domain/records';
import { useState } from 'react';
import { createId } from '../../../platform/create-id';
import { useCommit } from '../../sync/hooks/use-commit';

interface GroupConfirmation {
  confirmGroups: (groups: AnsweredGroup[]) => void;
  /** The number of trips that `undoLatest` returns to drafts; 0 when there is nothing to undo. */
  undoableTripCount: number;
  undoLatest: () => void;
  isSaving: boolean;
}

export function useConfirmGroups(currentTrips: Trip[]): GroupConfirmation {
  const { commitChangeSet, isCommitting } = useCommit();
  const [undoStack, setUndoStack] = useState<Confirmation[][]>([]);
  const latestConfirmations = undoStack.at(-1) ?? [];

  function confirmGroups(groups: AnsweredGroup[]): void {
    const confirmations = groups.flatMap((group) => group.confirmations);
    commitChangeSet(saveConfirmations(confirmations), () => setUndoStack((stack) => [...stack, confirmations]));
  }

  function undoLatest(): void {
    commitChangeSet(undoConfirmations(latestConfirmations, currentTrips, createId), () =>
      setUndoStack((stack) => stack.filter((confirmations) => confirmations !== latestConfirmations)),
    );
  }

  return { confirmGroups, undoableTripCount: latestConfirmations.length, undoLatest, isSaving: isCommitting };
}
