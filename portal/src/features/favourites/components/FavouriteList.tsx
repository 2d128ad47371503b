import { Text } from '@mantine/core';
import type { Favourite } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusinessOutline, IoLocationOutline } from 'react-icons/io5';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { RecordActions } from '../../sync/components/RecordActions';

const ICONS = { place: IoLocationOutline, customer: IoBusinessOutline };

interface FavouriteListProps {
  kind: Favourite['kind'];
  favourites: Favourite[];
  onEdit: (favourite: Favourite) => void;
}

/** Lists the members of `favourites` that are of `kind`. */
export function FavouriteList({ kind, favourites, onEdit }: FavouriteListProps): ReactElement | null {
  const { t } = useTranslation('favourites');
  const listedFavourites = favourites.filter((favourite) => favourite.kind === kind);
  if (listedFavourites.length === 0) return null;
  return (
    <SectionCard title={t(`groups.${kind}`)}>
      <List>
        {listedFavourites.map((favourite) => (
          <ListRow key={favourite.id} icon={ICONS[kind]} title={favourite.name} description={favourite.address}>
            <Text size="sm" c="dimmed" maw="28cqw" mr="sm" truncate>
              {favourite.defaultPurpose}
            </Text>
            <RecordActions
              name={favourite.name}
              deletion={{ deletions: [{ kind: 'favourite', id: favourite.id }] }}
              deletionMessage={t('deletionMessage')}
              onEdit={() => onEdit(favourite)}
            />
          </ListRow>
        ))}
      </List>
    </SectionCard>
  );
}
