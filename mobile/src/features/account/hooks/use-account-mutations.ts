import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../../providers/account-context';
import { useSession } from '../../../providers/session-context';
import { deleteAccount, exportAllData } from '../services/account.service';

export interface PasswordChange {
  /** Empty if the account has no password, or the user has just signed in with a code. */
  currentPassword: string;
  password: string;
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: ({ currentPassword, password }) =>
      api.requestNoContent('put', '/account/password', {
        body: { password, currentPassword: currentPassword || undefined },
      }),
  });
}

export function useExportAllData(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => exportAllData(account) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const account = useAccount();
  return useMutation({ mutationFn: () => deleteAccount(session, account) });
}
