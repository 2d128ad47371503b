import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { type FavouriteVisit, listFavouriteVisits } from '@veilogg/domain/favourites';
import type { Favourite } from '@veilogg/domain/records';
import type { Database } from '../../../database/database';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listTripsNearFavourite } from '../services/favourite.queries';

interface VisitPage {
  visits: FavouriteVisit[];
  hasMore: boolean;
}

/** Loads the visits of the latest `tripCount` trips to `favourite`. */
export function useFavouriteVisits(favourite: Favourite, tripCount: number): UseQueryResult<VisitPage> {
  async function loadVisits(database: Database): Promise<VisitPage> {
    const trips = await listTripsNearFavourite(database, favourite, tripCount + 1);
    return { visits: listFavouriteVisits(favourite, trips.slice(0, tripCount)), hasMore: trips.length > tripCount };
  }
  return useLocalQuery(['favouriteVisits', favourite, tripCount], loadVisits, { placeholderData: keepPreviousData });
}
