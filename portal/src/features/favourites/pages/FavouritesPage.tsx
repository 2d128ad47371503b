import { Group } from '@mantine/core';
import { createFavourite, searchFavourites } from '@veilogg/domain/favourites';
import { type Favourite, FAVOURITE_KINDS } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStarOutline } from 'react-icons/io5';
import { AddButton } from '../../../components/ui/AddButton';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { SearchField } from '../../../components/ui/SearchField';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { FavouriteDialog } from '../components/FavouriteDialog';
import { FavouriteList } from '../components/FavouriteList';

export function FavouritesPage(): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const { favourites } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [openFavourite, setOpenFavourite] = useState<Favourite | null>(null);
  const matches = searchFavourites(favourites, searchText);
  const emptyKey = favourites.length === 0 ? 'empty' : 'noMatches';

  const addButton = (
    <AddButton variant="filled" size="sm" onClick={() => setOpenFavourite(createFavourite(createId()))}>
      {t('add')}
    </AddButton>
  );
  return (
    <Page title={t('common:navigation.favourites')} description={t('description')} actions={addButton}>
      {favourites.length > 0 && (
        <Group>
          <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        </Group>
      )}
      {FAVOURITE_KINDS.map((kind) => (
        <FavouriteList key={kind} kind={kind} favourites={matches} onEdit={setOpenFavourite} />
      ))}
      {matches.length === 0 && (
        <Card>
          <EmptyState icon={IoStarOutline} title={t(`${emptyKey}.title`)} description={t(`${emptyKey}.description`)} />
        </Card>
      )}
      {openFavourite && <FavouriteDialog favourite={openFavourite} onClose={() => setOpenFavourite(null)} />}
    </Page>
  );
}
