import type { HelpArticleId } from '@veilogg/domain/help';
import type { ScreenComponents } from '../../navigation/navigation.types';
import { AgreedRateEditorScreen } from './screens/AgreedRateEditorScreen';
import { HelpArticleScreen } from './screens/HelpArticleScreen';
import { HelpScreen } from './screens/HelpScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { RatesScreen } from './screens/RatesScreen';
import { RecipientEditorScreen } from './screens/RecipientEditorScreen';
import { RecipientsScreen } from './screens/RecipientsScreen';
import { VehicleEditorScreen } from './screens/VehicleEditorScreen';
import { VehiclesScreen } from './screens/VehiclesScreen';

/** An editor without an id adds a record. */
export type SettingsParamList = {
  Profile: undefined;
  Vehicles: undefined;
  VehicleEditor: { vehicleId?: string } | undefined;
  Recipients: undefined;
  RecipientEditor: { recipientId?: string } | undefined;
  Rates: undefined;
  AgreedRateEditor: { agreedRateId?: string } | undefined;
  Help: undefined;
  HelpArticle: { articleId: HelpArticleId };
};

export const SETTINGS_SCREENS: ScreenComponents<SettingsParamList> = {
  Profile: ProfileScreen,
  Vehicles: VehiclesScreen,
  VehicleEditor: VehicleEditorScreen,
  Recipients: RecipientsScreen,
  RecipientEditor: RecipientEditorScreen,
  Rates: RatesScreen,
  AgreedRateEditor: AgreedRateEditorScreen,
  Help: HelpScreen,
  HelpArticle: HelpArticleScreen,
};
