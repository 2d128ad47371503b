import { Group, TextInput } from '@mantine/core';
import { tagRecords } from '@veilogg/domain/records';
import { applyProfileForm, createProfile, toProfileFormValues } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/ui/Section';
import { showSuccessToast } from '../../../components/ui/toast';
import { useAccount } from '../../account/hooks/use-account';
import { useRecordEditor } from '../../sync/hooks/use-record-editor';
import { SettingsForm } from './SettingsForm';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  const profile = account.profile ?? createProfile(account.id);
  const editor = useRecordEditor({
    storedValues: toProfileFormValues(profile),
    applyForm: (values) => applyProfileForm(profile, values),
    createChanges: (record) => ({ upserts: tagRecords('profile', [record]) }),
    onSaved: () => showSuccessToast(t('profile.saved')),
  });
  const { form } = editor;

  return (
    <SectionCard title={t('profile.title')} description={t('profile.description')}>
      <SettingsForm editor={editor} submitLabel={t('common:save')}>
        <TextInput label={t('profile.name')} autoComplete="name" {...form.getInputProps('displayName')} />
        <TextInput
          label={t('profile.postalAddress')}
          description={t('profile.postalAddressHint')}
          autoComplete="street-address"
          {...form.getInputProps('postalAddress')}
        />
        <Group grow align="flex-start">
          <TextInput
            label={t('profile.employer')}
            description={t('profile.employerHint')}
            autoComplete="organization"
            {...form.getInputProps('employerName')}
          />
          <TextInput label={t('profile.employeeNumber')} {...form.getInputProps('employeeNumber')} />
        </Group>
      </SettingsForm>
    </SectionCard>
  );
}
