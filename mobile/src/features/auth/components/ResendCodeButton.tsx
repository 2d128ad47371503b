import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '../../../components/ui';
import { useRequestCode } from '../hooks/use-auth-mutations';
import { RequestErrorBanner } from './RequestErrorBanner';

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate, error, isPending } = useRequestCode();

  function resendCode(): void {
    mutate({ email }, { onSuccess: () => showToast({ message: t('code.resent') }) });
  }

  return (
    <>
      <RequestErrorBanner error={error} />
      <Button variant="text" label={t('code.resend')} isLoading={isPending} onPress={resendCode} />
    </>
  );
}
