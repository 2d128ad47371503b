import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Screen, ToggleRow, useConfirm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { useAccount } from '../../../providers/account-context';
import { RequestErrorBanner } from '../../auth/components/RequestErrorBanner';
import { ScreenIntro } from '../../auth/components/ScreenIntro';
import { useDeleteAccount } from '../hooks/use-account-mutations';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const confirm = useConfirm();
  const deletion = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      <RequestErrorBanner error={deletion.error} />
      <Button
        variant="destructive"
        label={t('deletion.submit')}
        isDisabled={!isAcknowledged}
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <ScreenIntro icon="trash-outline" tone="error" title={t('deletion.heading')} message={t('deletion.message')} />
      <ListCard>
        <ListRow
          icon="archive-outline"
          title={t('deletion.exportFirst')}
          subtitle={t('deletion.exportReason')}
          onPress={() => navigation.navigate('ExportData')}
        />
      </ListCard>
      <ListCard>
        <ToggleRow
          kind="checkbox"
          title={t('deletion.acknowledge')}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </ListCard>
    </Screen>
  );
}
