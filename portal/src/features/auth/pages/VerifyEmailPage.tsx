import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../components/AuthPage';
import { CodeForm } from '../components/CodeForm';
import { signOut } from '../services/auth.service';

export function VerifyEmailPage({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthPage title={t('code.title')} description={t('code.description', { email })}>
      <CodeForm email={email} onChangeEmail={signOut} />
    </AuthPage>
  );
}
