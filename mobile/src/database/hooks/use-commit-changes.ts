import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../providers/account-context';
import { type ChangeSource, commitChanges } from '../commit-changes';

export function useCommitChanges(): UseMutationResult<void, Error, ChangeSource> {
  const account = useAccount();
  return useMutation({ mutationFn: (changeSource: ChangeSource) => commitChanges(account, changeSource) });
}
