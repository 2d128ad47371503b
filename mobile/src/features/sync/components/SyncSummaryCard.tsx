import { formatDate, toOsloDateTime } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, Row } from '../../../components/ui';
import { useSyncStatus } from '../hooks/use-sync-status';
import { useSyncSummary } from '../hooks/use-sync-summary';

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation('sync');
  const { title, icon, tone } = useSyncSummary();
  const { lastSyncedAt } = useSyncStatus();
  const lastSync = lastSyncedAt === null ? null : toOsloDateTime(lastSyncedAt);
  return (
    <Card>
      <Row>
        <IconTile name={icon} tone={tone} size={56} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading" aria-live="polite">
            {title}
          </AppText>
          {lastSync && (
            <AppText variant="caption" color="secondary">
              {t('status.lastSynced', { date: formatDate(lastSync.date), time: lastSync.time })}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
