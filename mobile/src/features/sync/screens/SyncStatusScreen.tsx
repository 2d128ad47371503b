import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/api-error';
import { Banner, Button, ListCard, ListRow, QueryView, Screen, Section } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { FailedRecordRow } from '../components/FailedRecordRow';
import { SyncSummaryCard } from '../components/SyncSummaryCard';
import { useQueueSummary } from '../hooks/use-queue-summary';
import { useRetrySync } from '../hooks/use-retry-sync';
import { useSyncStatus } from '../hooks/use-sync-status';
import type { FailedRecord } from '../services/queue-summary.queries';

function FailedRecords({ failedRecords }: { failedRecords: FailedRecord[] }): ReactElement | null {
  const { t } = useTranslation('sync');
  if (failedRecords.length === 0) return null;
  return (
    <Section title={t('failed.title')} footnote={t('failed.footnote')}>
      <ListCard>
        {failedRecords.map((failedRecord) => (
          <FailedRecordRow key={failedRecord.recordKey} failedRecord={failedRecord} />
        ))}
      </ListCard>
    </Section>
  );
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { email } = useAccount();
  const { isSyncing, error } = useSyncStatus();
  const queue = useQueueSummary();
  const retrySync = useRetrySync();
  const buttonLabel = t(queue.data?.failedRecords.length ? 'status.retry' : 'status.syncNow');

  return (
    <Screen
      title={t('status.title')}
      footer={<Button icon="sync-outline" label={buttonLabel} isLoading={isSyncing} onPress={retrySync} />}
    >
      <SyncSummaryCard />
      {error !== null && (
        <Banner tone="warning" message={t(isConnectionError(error) ? 'status.offline' : 'status.interrupted')} />
      )}
      <QueryView query={queue}>{({ failedRecords }) => <FailedRecords failedRecords={failedRecords} />}</QueryView>
      <Section title={t('status.account')} footnote={t('status.explanation')}>
        <ListCard>
          <ListRow icon="person-outline" title={email} />
        </ListCard>
      </Section>
    </Screen>
  );
}
