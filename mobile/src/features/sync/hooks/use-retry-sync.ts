import { useMutation } from '@tanstack/react-query';
import { useSaveErrorToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { retryFailedEntries } from '../services/failed-entries.service';

/** Returns a function that syncs now, the failed records included. */
export function useRetrySync(): () => void {
  const account = useAccount();
  return useMutation({ mutationFn: () => retryFailedEntries(account), onError: useSaveErrorToast() }).mutate;
}
