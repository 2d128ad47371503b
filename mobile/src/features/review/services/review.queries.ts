import type { RateTables } from '@veilogg/domain/allowance';
import { getReviewHistoryPeriod, listReviewGroups, type ReviewGroup } from '@veilogg/domain/proposals';
import type { CalendarMonth, Favourite } from '@veilogg/domain/records';
import type { Database } from '../../../database/database';
import { getRateTables, listPeriodRecords, listRecords } from '../../../database/record.queries';
import { listTollPoints } from '../../suggestions/services/suggestions.queries';

export interface Review {
  groups: ReviewGroup[];
  favourites: Favourite[];
  rateTables: RateTables;
}

export async function getReview(database: Database, month: CalendarMonth): Promise<Review> {
  const history = await listPeriodRecords(database, getReviewHistoryPeriod(month));
  const favourites = await listRecords(database, 'favourite');
  const groups = listReviewGroups(month, history, { favourites, tollPoints: await listTollPoints(database) });
  return { groups, favourites, rateTables: await getRateTables(database) };
}
