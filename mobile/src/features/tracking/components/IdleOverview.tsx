import { getMonthPeriod, toInstant, toOsloMonth } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/ui';
import { usePeriodTrips } from '../../../database/hooks/use-records';
import { useNowMs } from '../hooks/use-now';
import { LatestTrip } from './LatestTrip';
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
          <PendingTasks month={month} />
          <ShortcutTiles />
          <LatestTrip aggregate={aggregates.at(-1)} />
        </>
      )}
    </QueryView>
  );
}
