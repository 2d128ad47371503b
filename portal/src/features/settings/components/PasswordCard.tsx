import { PasswordInput } from '@mantine/core';
import { checkPassword, checkText, collectIssues, LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/ui/Section';
import { showSuccessToast } from '../../../components/ui/toast';
import { useEditor } from '../../../hooks/use-editor';
import { useAccount } from '../../account/hooks/use-account';
import { setPassword } from '../../account/services/account.service';
import { SettingsForm } from './SettingsForm';

export function PasswordCard(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { email, hasPassword } = useAccount();
  const editor = useEditor({
    storedValues: { currentPassword: '', password: '' },
    validate: ({ values }) =>
      collectIssues({
        currentPassword: checkText(values.currentPassword, LIMITS.maxPasswordLength),
        password: checkPassword(values.password),
      }),
    save: ({ values }) => setPassword(values.password, values.currentPassword),
    onSaved: () => showSuccessToast(t('password.saved')),
  });
  const { form } = editor;

  return (
    <SectionCard title={t('password.title')} description={t('password.description', { email })}>
      <SettingsForm editor={editor} submitLabel={t('password.submit')}>
        {/* Tells a password manager which entry to update. */}
        <input hidden readOnly autoComplete="username" value={email} />
        {hasPassword && (
          <PasswordInput
            label={t('password.current')}
            description={t('password.currentHint')}
            autoComplete="current-password"
            {...form.getInputProps('currentPassword')}
          />
        )}
        <PasswordInput
          label={t('password.new')}
          description={t('auth:passwordHint', { length: LIMITS.minPasswordLength })}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
      </SettingsForm>
    </SectionCard>
  );
}
