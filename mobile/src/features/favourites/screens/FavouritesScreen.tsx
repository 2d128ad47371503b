import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { FavouriteList } from '../components/FavouriteList';
import { FAVOURITE_ICONS } from '../favourite-icons';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation('favourites');
  const addButton = <Button label={t('add')} icon="add" onPress={() => navigation.navigate('FavouriteEditor')} />;
  return (
    <Screen title={t('title')} footer={addButton}>
      <FavouriteList
        renderRow={({ id, kind, name, address, lat, defaultPurpose }) => (
          <ListRow
            key={id}
            icon={FAVOURITE_ICONS[kind]}
            title={name}
            tone={lat === null ? 'warning' : undefined}
            subtitle={lat === null ? t('unlocatedAddress', { address }) : address}
            badge={defaultPurpose}
            onPress={() => navigation.navigate('FavouriteEditor', { favouriteId: id })}
          />
        )}
      />
    </Screen>
  );
}
