import type { ChangeSet } from '@veilogg/domain/records';
import { useAction } from '../../../hooks/use-action';
import { commitChanges } from '../services/commit.service';

type OnCommitted = () => void;

interface Commit {
  commitChangeSet: (changeSet: ChangeSet, onCommitted?: OnCommitted) => void;
  /** For changes that need data from the server. Once `prepare` has succeeded, a retry does not run it again. */
  prepareAndCommit: (prepare: () => Promise<ChangeSet>, onCommitted?: OnCommitted) => void;
  isCommitting: boolean;
}

/** Commits the changes of a button. A retry sends the same changes, with the same ids. */
export function useCommit(): Commit {
  const { mutate: runStep, isPending } = useAction((step: () => Promise<void>) => step());

  function commitChangeSet(changeSet: ChangeSet, onCommitted?: OnCommitted): void {
    runStep(async () => {
      await commitChanges(changeSet);
      onCommitted?.();
    });
  }

  function prepareAndCommit(prepare: () => Promise<ChangeSet>, onCommitted?: OnCommitted): void {
    runStep(async () => commitChangeSet(await prepare(), onCommitted));
  }

  return { commitChangeSet, prepareAndCommit, isCommitting: isPending };
}
