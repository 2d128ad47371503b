import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui/ConfirmProvider';

/** A form's edits are lost on any navigation. A page's edits survive when only the side panel opens or closes. */
type EditScope = 'form' | 'page';

// React Router supports one blocker at a time, so the editors share these counts and `DiscardGuard` owns the blocker.
const dirtyEditorCounts: Record<EditScope, number> = { form: 0, page: 0 };

export function hasUnsavedChanges({ isPageKept = false } = {}): boolean {
  return dirtyEditorCounts.form > 0 || (!isPageKept && dirtyEditorCounts.page > 0);
}

/** While `isDirty`, a navigation that would lose the edits needs a confirmation. */
export function useUnsavedChanges(isDirty: boolean, scope: EditScope = 'form'): void {
  useEffect(() => {
    if (!isDirty) return;
    dirtyEditorCounts[scope] += 1;
    return () => {
      dirtyEditorCounts[scope] -= 1;
    };
  }, [isDirty, scope]);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
