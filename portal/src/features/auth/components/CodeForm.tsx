import { Button, Group, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { collectIssues } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { useEditor } from '../../../hooks/use-editor';
import { useLanguage } from '../../../i18n/use-format';
import { requestCode, verifyCode } from '../services/auth.service';
import { AuthForm } from './AuthForm';

const CODE_LENGTH = 6;

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const resend = useMutation({ mutationFn: () => requestCode(email, language) });
  const editor = useEditor({
    storedValues: { code: '' },
    validate: ({ values }) =>
      collectIssues({ code: values.code.length < CODE_LENGTH ? { code: 'too_short', min: CODE_LENGTH } : null }),
    save: ({ values }) => verifyCode(email, values.code),
  });

  /** A code that is copied from the e-mail can hold spaces. */
  function setCode(text: string): void {
    editor.form.setFieldValue('code', text.replace(/\D/g, '').slice(0, CODE_LENGTH));
  }

  return (
    <>
      <AuthForm editor={editor} submitLabel={t('code.submit')}>
        <TextInput
          label={t('code.label')}
          size="lg"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          styles={{ input: { fontSize: 24, fontWeight: 700, letterSpacing: '0.4em', textAlign: 'center' } }}
          {...editor.form.getInputProps('code')}
          onChange={(event) => setCode(event.currentTarget.value)}
        />
      </AuthForm>
      {resend.isSuccess && <Banner tone="success">{t('code.resent')}</Banner>}
      <ErrorBanner error={resend.error} />
      <Group justify="space-between" gap={0}>
        <Button variant="subtle" px="xs" loading={resend.isPending} onClick={() => resend.mutate()}>
          {t('code.resend')}
        </Button>
        <Button variant="subtle" px="xs" onClick={onChangeEmail}>
          {t('code.changeEmail')}
        </Button>
      </Group>
    </>
  );
}
