import { useNavigation } from '@react-navigation/native';
import { addMonths, getMonthName } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { useUnclaimedTripCount } from '../hooks/use-unclaimed-trip-count';

/** What stands between the driver and their pay: the drafts of `month`, and the unclaimed trips of the month before. */
export function PendingTasks({ month, draftCount }: { month: CalendarMonth; draftCount: number }): ReactElement | null {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const language = useLanguage();
  const lastMonth = addMonths(month, -1);
  const unclaimedCount = useUnclaimedTripCount(lastMonth) ?? 0;
  if (draftCount === 0 && unclaimedCount === 0) return null;

  return (
    <ListCard>
      {draftCount > 0 && (
        <ListRow
          icon="create-outline"
          tone="warning"
          title={t('shortcuts.drafts', { count: draftCount })}
          onPress={() => navigation.navigate('Review', { month })}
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
