import { useNavigation } from '@react-navigation/native';
import type { Place } from '@veilogg/domain/favourites';
import { isSamePlace } from '@veilogg/domain/trips';
import { useRecords } from '../../../database/hooks/use-records';

/** Returns a function that opens the favourite editor for `place`, or null if it is unknown or a favourite already. */
export function useSaveAsFavourite({ address, lat, lng }: Place, defaultPurpose: string): (() => void) | null {
  const navigation = useNavigation();
  const { data: favourites } = useRecords('favourite');
  const place = { address, lat, lng };
  if (address === '' || !favourites || favourites.some((favourite) => isSamePlace(favourite, place))) return null;
  return () => navigation.navigate('FavouriteEditor', { initialValues: { place, defaultPurpose } });
}
