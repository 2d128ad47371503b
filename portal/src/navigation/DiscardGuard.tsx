import { useEffect } from 'react';
import { type BlockerFunction, type Location, NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { hasUnsavedChanges, useConfirmDiscard } from '../hooks/use-unsaved-changes';

function preventUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedChanges()) event.preventDefault();
}

function getPageKey({ pathname, search }: Location): string {
  return `${pathname} ${new URLSearchParams(search).get('month')}`;
}

/** A replacing navigation, as after a save or for a filter, always passes. */
const shouldBlock: BlockerFunction = ({ historyAction, currentLocation, nextLocation }) => {
  const isPageKept = getPageKey(currentLocation) === getPageKey(nextLocation);
  return historyAction !== NavigationType.Replace && hasUnsavedChanges({ isPageKept });
};

/** Asks before a navigation discards edits. */
export function DiscardGuard(): null {
  const confirmDiscard = useConfirmDiscard();
  const blocker = useBlocker(shouldBlock);
  useBeforeUnload(preventUnload);

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmDiscard().then((isConfirmed) => (isConfirmed ? blocker.proceed() : blocker.reset()));
  }, [blocker, confirmDiscard]);
  return null;
}
