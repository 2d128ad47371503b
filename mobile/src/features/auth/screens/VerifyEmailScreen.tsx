import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton, Screen, useSaveErrorToast } from '../../../components/ui';
import type { UserIdentity } from '../../../preferences/preferences';
import { useSession, useSessionState } from '../../../providers/session-context';
import { CodeForm } from '../components/CodeForm';
import { useVerifyEmail } from '../hooks/use-auth-mutations';
import { signOut } from '../services/sign-out.service';

function EmailVerification({ user }: { user: UserIdentity }): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const showSaveError = useSaveErrorToast();
  const verification = useVerifyEmail(user);

  function returnToRegister(): void {
    signOut(session, user, 'wrongAddress').catch(showSaveError);
  }

  return (
    <>
      <BackButton onPress={returnToRegister} />
      <CodeForm
        email={user.email}
        submitLabel={t('code.confirmAddress')}
        verification={verification}
        onChangeAddress={returnToRegister}
      />
    </>
  );
}

export function VerifyEmailScreen(): ReactElement {
  const state = useSessionState();
  return <Screen>{state.status === 'unverified' && <EmailVerification user={state.user} />}</Screen>;
}
