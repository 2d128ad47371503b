import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, collectIssues } from '@veilogg/domain/validation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/ui/EmailField';
import { useEditor } from '../../../hooks/use-editor';
import { useLanguage } from '../../../i18n/use-format';
import { AuthForm } from '../components/AuthForm';
import { AuthLink } from '../components/AuthLink';
import { AuthPage } from '../components/AuthPage';
import { CodeForm } from '../components/CodeForm';
import { requestCode } from '../services/auth.service';

export function CodeSignInPage(): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  const editor = useEditor({
    storedValues: { email },
    validate: ({ values }) => collectIssues({ email: checkEmail(normaliseEmail(values.email)) }),
    save: ({ values }) => requestCode(values.email, language),
    onSaved: ({ values }) => setStep({ email: normaliseEmail(values.email), isCodeSent: true }),
  });

  if (isCodeSent) {
    return (
      <AuthPage title={t('code.title')} description={t('code.description', { email })}>
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      </AuthPage>
    );
  }
  return (
    <AuthPage title={t('codeSignIn.title')} description={t('codeSignIn.description')}>
      <AuthForm editor={editor} submitLabel={t('codeSignIn.submit')}>
        <EmailField
          label={t('email')}
          size="md"
          autoComplete="username"
          autoFocus
          {...editor.form.getInputProps('email')}
        />
      </AuthForm>
      <AuthLink question={t('codeSignIn.hasPassword')} label={t('codeSignIn.usePassword')} to="/sign-in" />
    </AuthPage>
  );
}
