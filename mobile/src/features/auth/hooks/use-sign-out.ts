import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSaveErrorToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { useSession } from '../../../providers/session-context';
import { getQueueSummary } from '../../sync/services/queue-summary.queries';
import { signOut } from '../services/sign-out.service';

/** Returns a function that asks first, and says what would be left waiting on this phone. */
export function useSignOut(): () => void {
  const { t } = useTranslation('auth');
  const session = useSession();
  const account = useAccount();
  const confirm = useConfirm();

  async function describeConsequence(): Promise<string> {
    const { recordingOwner } = await account.preferences.read();
    if (recordingOwner?.userId === account.userId) return t('signOut.whileRecording');
    const { pendingCount, failedRecords } = await account.database.read(getQueueSummary);
    const count = pendingCount + failedRecords.length;
    return count > 0 ? t('signOut.unsynced', { count }) : t('signOut.synced');
  }

  async function confirmAndSignOut(): Promise<void> {
    const question = {
      title: t('signOut.title'),
      message: await describeConsequence(),
      confirmLabel: t('signOut.confirm'),
    };
    if (await confirm(question)) await signOut(session, account, 'requested');
  }

  const { mutate } = useMutation({ mutationFn: confirmAndSignOut, onError: useSaveErrorToast() });
  return () => mutate();
}
