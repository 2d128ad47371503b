import type { FavouriteFormValues } from '@veilogg/domain/favourites';
import type { ScreenComponents } from '../../navigation/navigation.types';
import { FavouriteEditorScreen } from './screens/FavouriteEditorScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';

export type FavouritesParamList = {
  Favourites: undefined;
  /** Without `favouriteId`, adds a favourite that starts from `initialValues`. */
  FavouriteEditor: { favouriteId?: string; initialValues?: Partial<FavouriteFormValues> } | undefined;
};

export const FAVOURITES_SCREENS: ScreenComponents<FavouritesParamList> = {
  Favourites: FavouritesScreen,
  FavouriteEditor: FavouriteEditorScreen,
};
