import { checkPassword, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Screen, showToast, useDiscardGuard, useValidatedForm } from '../../../components/ui';
import { PasswordField } from '../../auth/components/CredentialFields';
import { RequestErrorBanner } from '../../auth/components/RequestErrorBanner';
import { type PasswordChange, useChangePassword } from '../hooks/use-account-mutations';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const change = useChangePassword();
  const { control, formState, handleSubmit, setFocus } = useValidatedForm<PasswordChange>({
    defaultValues: { currentPassword: '', password: '' },
    validate: ({ password }) => collectIssues({ password: checkPassword(password) }),
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  function handleSuccess(): void {
    showToast({ message: t('auth:reset.succeeded') });
    leaveScreen();
  }

  const submitForm = handleSubmit((values) => change.mutate(values, { onSuccess: handleSuccess }));

  return (
    <Screen
      title={t('password.title')}
      footer={<Button label={t('common:save')} isLoading={change.isPending} onPress={submitForm} />}
    >
      <RequestErrorBanner error={change.error} />
      <Card>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          hint={t('password.currentHint')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('auth:fields.newPassword')}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Banner tone="neutral" message={t('password.notice')} />
    </Screen>
  );
}
