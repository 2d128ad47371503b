import { getMonthPeriod, toInstant, toOsloMonth } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/ui';
import { usePeriodTrips } from '../../../database/hooks/use-records';
import { useNowMs } from '../hooks/use-now';
import { LocationAccessBanner } from './LocationAccessBanner';
import { MonthSummary } from './MonthSummary';
import { PendingTasks } from './PendingTasks';
import { ShortcutTiles } from './ShortcutTiles';

export function IdleOverview(): ReactElement {
  const month = toOsloMonth(toInstant(useNowMs()));
  return (
    <QueryView query={usePeriodTrips(getMonthPeriod(month))}>
      {(aggregates) => (
        <>
          <MonthSummary month={month} aggregates={aggregates} />
          <LocationAccessBanner />
          <PendingTasks month={month} draftCount={aggregates.filter(({ trip }) => trip.state === 'draft').length} />
          <ShortcutTiles />
        </>
      )}
    </QueryView>
  );
}
