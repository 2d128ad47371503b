import { PasswordInput } from '@mantine/core';
import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, checkPassword, collectIssues, LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/ui/EmailField';
import { useEditor } from '../../../hooks/use-editor';
import { useLanguage } from '../../../i18n/use-format';
import { AuthForm } from '../components/AuthForm';
import { AuthLink } from '../components/AuthLink';
import { AuthPage } from '../components/AuthPage';
import { registerAccount } from '../services/auth.service';

export function RegisterPage(): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const editor = useEditor({
    storedValues: { email: '', password: '' },
    validate: ({ values }) =>
      collectIssues({ email: checkEmail(normaliseEmail(values.email)), password: checkPassword(values.password) }),
    save: ({ values }) => registerAccount(values, language),
  });
  const { form } = editor;

  return (
    <AuthPage title={t('register.title')} description={t('register.description')}>
      <AuthForm editor={editor} submitLabel={t('register.title')}>
        <EmailField label={t('email')} size="md" autoComplete="username" autoFocus {...form.getInputProps('email')} />
        <PasswordInput
          label={t('password')}
          description={t('passwordHint', { length: LIMITS.minPasswordLength })}
          size="md"
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
      </AuthForm>
      <AuthLink question={t('register.hasAccount')} label={t('signIn.title')} to="/sign-in" />
    </AuthPage>
  );
}
