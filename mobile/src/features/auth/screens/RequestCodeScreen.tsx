import { normaliseEmail } from '@veilogg/domain/format';
import { checkEmail, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, useValidatedForm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { EmailField } from '../components/CredentialFields';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { ScreenIntro } from '../components/ScreenIntro';
import { useRequestCode } from '../hooks/use-auth-mutations';

export function RequestCodeScreen({ route, navigation }: ScreenProps<'RequestCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { nextScreen } = route.params;
  const isReset = nextScreen === 'ResetPassword';
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useValidatedForm<{ email: string }>({
    defaultValues: { email: route.params.email },
    validate: ({ email }) => collectIssues({ email: checkEmail(normaliseEmail(email)) }),
  });
  const submitForm = handleSubmit((values) =>
    codeRequest.mutate(values, { onSuccess: () => navigation.navigate(nextScreen, values) }),
  );

  return (
    <Screen title={t(isReset ? 'reset.title' : 'signIn.withCode')}>
      <ScreenIntro
        icon={isReset ? 'key-outline' : 'mail-outline'}
        title={t('code.requestHeading')}
        message={t(isReset ? 'reset.requestMessage' : 'code.requestMessage')}
      />
      <Card>
        <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={() => submitForm()} />
        <RequestErrorBanner error={codeRequest.error} />
        <Button label={t('code.request')} isLoading={codeRequest.isPending} onPress={submitForm} />
      </Card>
    </Screen>
  );
}
