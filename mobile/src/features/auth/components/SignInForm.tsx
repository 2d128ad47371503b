import { useNavigation } from '@react-navigation/native';
import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, useValidatedForm } from '../../../components/ui';
import { useSignInWithPassword } from '../hooks/use-auth-mutations';
import type { Credentials } from '../services/auth.service';
import { EmailField, PasswordField } from './CredentialFields';
import { RequestErrorBanner } from './RequestErrorBanner';

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const signIn = useSignInWithPassword();
  const { control, getValues, handleSubmit, setFocus } = useValidatedForm<Credentials>({
    defaultValues: { email: initialEmail, password: '' },
    validate: ({ email, password }) =>
      collectIssues({ email: checkEmail(normaliseEmail(email)), password: password ? null : { code: 'required' } }),
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  function openCodeRequest(nextScreen: 'EnterCode' | 'ResetPassword'): void {
    navigation.navigate('RequestCode', { email: getValues('email'), nextScreen });
  }

  return (
    <>
      <Card>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={() => submitForm()}
        />
        <RequestErrorBanner error={signIn.error} />
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
        <Button variant="text" label={t('signIn.forgotPassword')} onPress={() => openCodeRequest('ResetPassword')} />
      </Card>
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signIn.withCode')}
        onPress={() => openCodeRequest('EnterCode')}
      />
      <Button
        variant="text"
        label={t('register.submit')}
        onPress={() => navigation.navigate('Register', { email: getValues('email') })}
      />
    </>
  );
}
