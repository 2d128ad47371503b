import { Button, PasswordInput } from '@mantine/core';
import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, checkRequiredText, collectIssues, LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmailField } from '../../../components/ui/EmailField';
import { useEditor } from '../../../hooks/use-editor';
import { useLanguage } from '../../../i18n/use-format';
import { AuthForm } from '../components/AuthForm';
import { AuthLink } from '../components/AuthLink';
import { AuthPage } from '../components/AuthPage';
import { signIn } from '../services/auth.service';

export function SignInPage(): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const editor = useEditor({
    storedValues: { email: '', password: '' },
    validate: ({ values }) =>
      collectIssues({
        email: checkEmail(normaliseEmail(values.email)),
        password: checkRequiredText(values.password, LIMITS.maxPasswordLength),
      }),
    save: ({ values }) => signIn(values, language),
  });
  const { form } = editor;

  return (
    <AuthPage title={t('signIn.title')} description={t('signIn.description')}>
      <AuthForm editor={editor} submitLabel={t('signIn.title')}>
        <EmailField label={t('email')} size="md" autoComplete="username" autoFocus {...form.getInputProps('email')} />
        <PasswordInput
          label={t('password')}
          description={t('signIn.forgottenPassword')}
          size="md"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
      </AuthForm>
      <Button component={Link} to="/sign-in/code" variant="default" size="md">
        {t('codeSignIn.title')}
      </Button>
      <AuthLink question={t('signIn.noAccount')} label={t('register.title')} to="/register" />
    </AuthPage>
  );
}
