import { tagRecords } from '@veilogg/domain/records';
import { applyProfileForm, toProfileFormValues } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '../../../components/record-editor/RecordEditor';
import { AppText, Card, TextField } from '../../../components/ui';
import { useProfile } from '../../../database/hooks/use-records';
import { INPUT_PROPS } from '../input-props';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  return (
    <RecordEditor
      title={t('title')}
      query={useProfile()}
      toFormValues={toProfileFormValues}
      applyForm={applyProfileForm}
      buildChanges={(profile) => ({ upserts: tagRecords('profile', [profile]) })}
    >
      {(control) => (
        <>
          <AppText color="secondary">{t('intro')}</AppText>
          <Card>
            <TextField control={control} name="displayName" label={t('name')} {...INPUT_PROPS.personName} />
            <TextField
              control={control}
              name="postalAddress"
              label={t('postalAddress')}
              hint={t('postalAddressHint')}
              {...INPUT_PROPS.postalAddress}
            />
          </Card>
          <Card>
            <TextField
              control={control}
              name="employerName"
              label={t('employer')}
              hint={t('employerHint')}
              {...INPUT_PROPS.organisationName}
            />
            <TextField control={control} name="employeeNumber" label={t('employeeNumber')} autoCorrect={false} />
          </Card>
        </>
      )}
    </RecordEditor>
  );
}
