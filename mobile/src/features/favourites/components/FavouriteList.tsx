import { searchFavourites } from '@veilogg/domain/favourites';
import { type Favourite, FAVOURITE_KINDS } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ExpandableList, QueryView, SearchInput, Section } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';

/** The screen or sheet around the list scrolls, so it cannot hold a virtualised list. */
const INITIAL_ROW_COUNT = 30;

interface FavouriteListProps {
  /** Must return an element with a key. */
  renderRow: (favourite: Favourite) => ReactElement;
}

interface LoadedListProps extends FavouriteListProps {
  favourites: Favourite[];
}

function SearchableFavourites({ favourites, renderRow }: LoadedListProps): ReactElement {
  const { t } = useTranslation('favourites');
  const [query, setQuery] = useState('');
  const matches = searchFavourites(favourites, query);
  const groups = FAVOURITE_KINDS.map((kind) => ({ kind, items: matches.filter((match) => match.kind === kind) }));
  return (
    <>
      <SearchInput label={t('search')} value={query} onChange={setQuery} />
      {matches.length === 0 && <EmptyState icon="search-outline" message={t('noMatches')} />}
      {groups
        .filter(({ items }) => items.length > 0)
        .map(({ kind, items }) => (
          <Section key={kind} title={t(`groups.${kind}`)}>
            <ExpandableList items={items} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRow} />
          </Section>
        ))}
    </>
  );
}

/** A search box above the account's places and customers. */
export function FavouriteList({ renderRow }: FavouriteListProps): ReactElement {
  const { t } = useTranslation('favourites');
  return (
    <QueryView query={useRecords('favourite')}>
      {(favourites) =>
        favourites.length === 0 ? (
          <EmptyState icon="star-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <SearchableFavourites favourites={favourites} renderRow={renderRow} />
        )
      }
    </QueryView>
  );
}
