import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { UserIdentity } from '../../../preferences/preferences';
import { useSession } from '../../../providers/session-context';
import {
  type Credentials,
  registerAccount,
  requestCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  verifyEmail,
} from '../services/auth.service';

type Mutation<Values> = UseMutationResult<unknown, Error, Values>;

export function useSignInWithPassword(): Mutation<Credentials> {
  const session = useSession();
  const language = useLanguage();
  return useMutation({ mutationFn: (credentials) => signInWithPassword(session, credentials, language) });
}

export function useRegisterAccount(): Mutation<Credentials> {
  const session = useSession();
  const language = useLanguage();
  return useMutation({ mutationFn: (credentials) => registerAccount(session, credentials, language) });
}

export function useRequestCode(): Mutation<{ email: string }> {
  const session = useSession();
  const language = useLanguage();
  return useMutation({ mutationFn: ({ email }) => requestCode(session, email, language) });
}

export function useSignInWithCode(email: string): Mutation<{ code: string }> {
  const session = useSession();
  return useMutation({ mutationFn: ({ code }) => signInWithCode(session, { email, code }) });
}

export function useVerifyEmail(user: UserIdentity): Mutation<{ code: string }> {
  const session = useSession();
  return useMutation({ mutationFn: ({ code }) => verifyEmail(session, user, code) });
}

export function useResetPassword(email: string): Mutation<{ code: string; password: string }> {
  const session = useSession();
  const { t } = useTranslation('auth');
  return useMutation({
    mutationFn: (values) => resetPassword(session, { email, ...values }),
    onSuccess: (isPasswordSet) =>
      showToast(isPasswordSet ? { message: t('reset.succeeded') } : { message: t('reset.failed'), tone: 'error' }),
  });
}
