import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Favourite } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, ToggleRow } from '../../../components/ui';
import { FAVOURITE_ICONS } from '../favourite-icons';
import { FavouriteList } from './FavouriteList';

interface FavouritePickerSheetProps {
  selectedId: string | null;
  onPick: (favourite: Favourite | null) => void;
  onDismiss: () => void;
}

/** Hidden while the editor for a new favourite is open, and shown again afterwards with that favourite listed. */
export function FavouritePickerSheet({
  selectedId,
  onPick,
  onDismiss,
}: FavouritePickerSheetProps): ReactElement | null {
  const { t } = useTranslation('favourites');
  const { navigate } = useNavigation();
  if (!useIsFocused()) return null;
  return (
    <Sheet title={t('pick')} onDismiss={onDismiss}>
      <FavouriteList
        renderRow={(favourite) => (
          <ToggleRow
            key={favourite.id}
            kind="radio"
            icon={FAVOURITE_ICONS[favourite.kind]}
            title={favourite.name}
            subtitle={favourite.address}
            isChecked={favourite.id === selectedId}
            onChange={() => onPick(favourite)}
          />
        )}
      />
      <Button variant="secondary" icon="add" label={t('add')} onPress={() => navigate('FavouriteEditor')} />
      {selectedId !== null && <Button variant="text" label={t('pickNone')} onPress={() => onPick(null)} />}
    </Sheet>
  );
}
