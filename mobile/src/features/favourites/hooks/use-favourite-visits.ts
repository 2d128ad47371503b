import type { UseQueryResult } from '@tanstack/react-query';
import { type FavouriteVisit, listFavouriteVisits } from '@veilogg/domain/favourites';
import type { Favourite } from '@veilogg/domain/records';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listTripsNearFavourite } from '../services/favourite.queries';

export function useFavouriteVisits(favourite: Favourite): UseQueryResult<FavouriteVisit[]> {
  return useLocalQuery(['favouriteVisits', favourite], async (database) =>
    listFavouriteVisits(favourite, await listTripsNearFavourite(database, favourite)),
  );
}
