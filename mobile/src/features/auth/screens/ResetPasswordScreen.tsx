import { checkPassword, checkSignInCode, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, useValidatedForm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { CodeIntro } from '../components/CodeIntro';
import { CodeField, PasswordField } from '../components/CredentialFields';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useResetPassword } from '../hooks/use-auth-mutations';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const reset = useResetPassword(email);
  const { control, handleSubmit } = useValidatedForm<{ code: string; password: string }>({
    defaultValues: { code: '', password: '' },
    validate: ({ code, password }) => collectIssues({ code: checkSignInCode(code), password: checkPassword(password) }),
  });
  const submitForm = handleSubmit((values) => reset.mutate(values));

  return (
    <Screen title={t('reset.title')}>
      <CodeIntro email={email} />
      <Card>
        <CodeField control={control} name="code" />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('fields.newPassword')}
          onSubmitEditing={() => submitForm()}
        />
        <RequestErrorBanner error={reset.error} />
        <Button label={t('reset.submit')} isLoading={reset.isPending} onPress={submitForm} />
      </Card>
      <ResendCodeButton email={email} />
    </Screen>
  );
}
