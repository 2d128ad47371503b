import { type Place, searchFavourites } from '@veilogg/domain/favourites';
import type { Favourite } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, ListCard, ListRow } from '../../../components/ui';
import { useAddressSearch } from '../hooks/use-address-search';

const MAX_FAVOURITE_COUNT = 4;
const MAX_ADDRESS_COUNT = 5;

interface AddressSuggestionsProps {
  query: string;
  favourites: Favourite[];
  onPick: (place: Place) => void;
}

export function AddressSuggestions({ query, favourites, onPick }: AddressSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('favourites');
  const search = useAddressSearch(query);
  const matchingFavourites = searchFavourites(favourites, query).slice(0, MAX_FAVOURITE_COUNT);
  const addresses = search.data?.slice(0, MAX_ADDRESS_COUNT) ?? [];

  if (matchingFavourites.length + addresses.length === 0) {
    if (search.isError) return <Banner tone="neutral" icon="cloud-offline-outline" message={t('searchUnavailable')} />;
    return search.data ? <Banner tone="neutral" icon="search-outline" message={t('noAddresses')} /> : null;
  }

  return (
    <ListCard>
      {matchingFavourites.map((favourite) => (
        <ListRow
          key={favourite.id}
          title={favourite.name}
          subtitle={favourite.address}
          trailing={<Icon name="star" size={18} />}
          onPress={() => onPick(favourite)}
        />
      ))}
      {addresses.map((place) => (
        <ListRow
          key={`${place.address} ${place.lat}`}
          title={place.address}
          trailing={<Icon name="location-outline" size={18} />}
          onPress={() => onPick(place)}
        />
      ))}
    </ListCard>
  );
}
