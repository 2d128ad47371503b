import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ConfirmProvider';

interface DiscardGuard {
  /** Leaves without asking, after a save or a delete. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** While `isDirty`, asks before the back button, the swipe gesture or Android's back action closes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  function leaveScreen(navigate: () => void = navigation.goBack): void {
    isLeavingRef.current = true;
    navigate();
    isLeavingRef.current = false;
  }

  return { leaveScreen };
}
