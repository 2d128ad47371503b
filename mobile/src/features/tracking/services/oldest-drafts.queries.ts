import { getMonthPeriod, getPeriodBounds, toOsloMonth } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import { and, count, eq, lt } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { trips } from '../../../database/record.tables';

export interface MonthDrafts {
  month: CalendarMonth;
  tripCount: number;
}

/** Counts the drafts in the oldest month that has any. */
export async function findOldestDrafts(database: Database): Promise<MonthDrafts | null> {
  const isDraft = eq(trips.state, 'draft');
  const [oldest] = await database
    .select({ trip: trips.record })
    .from(trips)
    .where(isDraft)
    .orderBy(trips.startedAt)
    .limit(1);
  if (!oldest) return null;

  const month = toOsloMonth(oldest.trip.startedAt);
  const { end } = getPeriodBounds(getMonthPeriod(month));
  const [row] = await database
    .select({ tripCount: count() })
    .from(trips)
    .where(and(isDraft, lt(trips.startedAt, end)));
  return { month, tripCount: row?.tripCount ?? 0 };
}
