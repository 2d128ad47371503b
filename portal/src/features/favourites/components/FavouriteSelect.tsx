import { Select, type SelectProps } from '@mantine/core';
import { searchFavourites } from '@veilogg/domain/favourites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks/use-account';

export function FavouriteSelect(props: SelectProps): ReactElement {
  const { t } = useTranslation(['trips', 'favourites']);
  const { favourites } = useAccount();

  function listOptions(query: string): { value: string; label: string }[] {
    return searchFavourites(favourites, query).map(({ id, name }) => ({ value: id, label: name }));
  }

  return (
    <Select
      label={t('fields.favourite')}
      data={listOptions('')}
      filter={({ search }) => listOptions(search)}
      nothingFoundMessage={t(favourites.length > 0 ? 'favourites:noMatches.title' : 'favourites:empty.title')}
      searchable
      clearable
      {...props}
    />
  );
}
