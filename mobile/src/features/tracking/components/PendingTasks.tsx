import { useNavigation } from '@react-navigation/native';
import { addMonths, formatMonth, getMonthName, getMonthPeriod } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { useQueueSummary } from '../../sync/hooks/use-queue-summary';
import { useOldestDrafts } from '../hooks/use-oldest-drafts';
import { useUnclaimedTripCount } from '../hooks/use-unclaimed-trip-count';

/** Links to rejected changes, the oldest month with drafts, and the unclaimed trips of the month before `month`. */
export function PendingTasks({ month }: { month: CalendarMonth }): ReactElement | null {
  const { t } = useTranslation(['tracking', 'sync']);
  const navigation = useNavigation();
  const language = useLanguage();
  const lastMonth = addMonths(month, -1);
  const { data: unclaimedCount = 0 } = useUnclaimedTripCount(lastMonth);
  const { data: drafts } = useOldestDrafts();
  const failedCount = useQueueSummary().data?.failedRecords.length ?? 0;
  if (!drafts && unclaimedCount === 0 && failedCount === 0) return null;

  return (
    <ListCard>
      {failedCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          tone="error"
          title={t('sync:summary.failed', { count: failedCount })}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      {drafts && (
        <ListRow
          icon="create-outline"
          tone="warning"
          title={t('shortcuts.drafts', { count: drafts.tripCount })}
          subtitle={
            drafts.month === month
              ? undefined
              : t('shortcuts.draftsMonth', { month: formatMonth(drafts.month, language) })
          }
          onPress={() => navigation.navigate('Review', { month: drafts.month })}
        />
      )}
      {unclaimedCount > 0 && (
        <ListRow
          icon="paper-plane-outline"
          title={t('shortcuts.unsent', { month: getMonthName(lastMonth, language) })}
          subtitle={t('shortcuts.unsentTrips', { count: unclaimedCount })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Reports', params: { period: getMonthPeriod(lastMonth) } })
          }
        />
      )}
    </ListCard>
  );
}
