import { useNavigation } from '@react-navigation/native';
import { addMonths, formatMonth, getMonthName } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { useOldestDrafts } from '../hooks/use-oldest-drafts';
import { useUnclaimedTripCount } from '../hooks/use-unclaimed-trip-count';

/** Links to the drafts of the oldest month that has any, and to the unclaimed trips of the month before `month`. */
export function PendingTasks({ month }: { month: CalendarMonth }): ReactElement | null {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const language = useLanguage();
  const lastMonth = addMonths(month, -1);
  const { data: unclaimedCount = 0 } = useUnclaimedTripCount(lastMonth);
  const { data: drafts } = useOldestDrafts();
  if (!drafts && unclaimedCount === 0) return null;

  return (
    <ListCard>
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
          onPress={() => navigation.navigate('Tabs', { screen: 'Reports', params: { month: lastMonth } })}
        />
      )}
    </ListCard>
  );
}
