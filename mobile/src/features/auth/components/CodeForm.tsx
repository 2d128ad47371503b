import type { UseMutationResult } from '@tanstack/react-query';
import { checkSignInCode, collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, useValidatedForm } from '../../../components/ui';
import { CodeIntro } from './CodeIntro';
import { CodeField } from './CredentialFields';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  verification: UseMutationResult<unknown, Error, { code: string }>;
  onChangeAddress: () => void;
}

export function CodeForm({ email, submitLabel, verification, onChangeAddress }: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useValidatedForm({
    defaultValues: { code: '' },
    validate: ({ code }: { code: string }) => collectIssues({ code: checkSignInCode(code) }),
  });
  const submitForm = form.handleSubmit((values) => verification.mutate(values));

  return (
    <>
      <CodeIntro email={email} />
      <Card>
        <CodeField control={form.control} name="code" onSubmitEditing={() => submitForm()} />
        <RequestErrorBanner error={verification.error} />
        <Button label={submitLabel} isLoading={verification.isPending} onPress={submitForm} />
      </Card>
      <Column gap="xs">
        <ResendCodeButton email={email} />
        <Button variant="text" label={t('code.changeAddress')} onPress={onChangeAddress} />
      </Column>
    </>
  );
}
