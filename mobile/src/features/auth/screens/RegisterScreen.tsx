import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, checkPassword, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, useValidatedForm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { ScreenIntro } from '../components/ScreenIntro';
import { useRegisterAccount } from '../hooks/use-auth-mutations';
import type { Credentials } from '../services/auth.service';

export function RegisterScreen({ route, navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('auth');
  const registration = useRegisterAccount();
  const { control, handleSubmit, setFocus } = useValidatedForm<Credentials>({
    defaultValues: { email: route.params.email, password: '' },
    validate: ({ email, password }) =>
      collectIssues({ email: checkEmail(normaliseEmail(email)), password: checkPassword(password) }),
  });
  const submitForm = handleSubmit((credentials) => registration.mutate(credentials));

  return (
    <Screen title={t('register.title')}>
      <ScreenIntro icon="car-outline" title={t('register.heading')} message={t('register.message')} />
      <Card>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={() => submitForm()}
        />
        <RequestErrorBanner error={registration.error} />
        <Button label={t('register.submit')} isLoading={registration.isPending} onPress={submitForm} />
      </Card>
      <Button
        variant="text"
        icon="shield-checkmark-outline"
        label={t('register.privacy')}
        onPress={() => navigation.navigate('HelpArticle', { articleId: 'privacy' })}
      />
    </Screen>
  );
}
