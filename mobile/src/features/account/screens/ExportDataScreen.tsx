import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { RequestErrorBanner } from '../../auth/components/RequestErrorBanner';
import { ScreenIntro } from '../../auth/components/ScreenIntro';
import { useQueueSummary } from '../../sync/hooks/use-queue-summary';
import { DataInventory } from '../components/DataInventory';
import { useExportAllData } from '../hooks/use-account-mutations';

export function ExportDataScreen({ navigation }: ScreenProps<'ExportData'>): ReactElement {
  const { t } = useTranslation('account');
  const { mutate, error, isPending } = useExportAllData();
  const failedCount = useQueueSummary().data?.failedRecords.length ?? 0;

  const footer = (
    <>
      <RequestErrorBanner error={error} />
      <Button icon="share-outline" label={t('export.submit')} isLoading={isPending} onPress={mutate} />
    </>
  );
  return (
    <Screen title={t('export.title')} footer={footer}>
      <ScreenIntro icon="archive-outline" title={t('export.heading')} message={t('export.message')} />
      {failedCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.incomplete', { count: failedCount })}
          action={{ label: t('export.showFailed'), onPress: () => navigation.navigate('SyncStatus') }}
        />
      )}
      <DataInventory />
    </Screen>
  );
}
