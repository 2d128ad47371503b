import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';
import { useQueueSummary } from './use-queue-summary';
import { useSyncStatus } from './use-sync-status';

interface SyncSummary {
  title: string;
  icon: IconName;
  tone: Tone;
}

/** Describes the state of sync in one line, by the fact that most needs the driver's attention. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { isSyncing, error } = useSyncStatus();
  const queue = useQueueSummary().data;

  if (queue && queue.failedRecords.length > 0) {
    return {
      title: t('summary.failed', { count: queue.failedRecords.length }),
      icon: 'alert-circle-outline',
      tone: 'error',
    };
  }
  if (isSyncing || !queue) return { title: t('summary.syncing'), icon: 'sync-outline', tone: 'info' };
  if (queue.pendingCount > 0) {
    return {
      title: t('summary.pending', { count: queue.pendingCount }),
      icon: 'cloud-upload-outline',
      tone: 'warning',
    };
  }
  if (error !== null) return { title: t('summary.interrupted'), icon: 'cloud-offline-outline', tone: 'warning' };
  return { title: t('summary.synced'), icon: 'cloud-done-outline', tone: 'success' };
}
