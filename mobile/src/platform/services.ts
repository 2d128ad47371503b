import type { AxiosInstance } from 'axios';
import type { AppStateEvents } from './app-state/app-state.types';
import type { Clock } from './clock/clock.types';
import type { DatePickerComponent } from './date-picker/date-picker.types';
import type { Downloads } from './downloads/downloads.types';
import type { Files } from './files/files.types';
import type { HapticsAdapter } from './haptics/haptics.types';
import type { ImagePicker } from './image-picker/image-picker.types';
import type { LinkingAdapter } from './linking/linking.types';
import type { Localization } from './localization/localization.types';
import type { LocationAdapter } from './location/location.types';
import type { MailComposerAdapter } from './mail-composer/mail-composer.types';
import type { MapAdapter } from './map/map.types';
import type { Network } from './network/network.types';
import type { NotificationsAdapter } from './notifications/notifications.types';
import type { PreferenceStorage } from './preferences/preferences.types';
import type { PrintAdapter } from './print/print.types';
import type { QuickActionsAdapter } from './quick-actions/quick-actions.types';
import type { SharingAdapter } from './sharing/sharing.types';
import type { Sqlite } from './sqlite/sqlite.types';
import type { SystemUi } from './system-ui/system-ui.types';
import type { TokenStore } from './token-store/token-store.types';

/** The device capabilities that need no React tree. */
export interface HeadlessServices {
  appState: AppStateEvents;
  clock: Clock;
  downloads: Downloads;
  files: Files;
  haptics: HapticsAdapter;
  /** Has the API's address as its `baseURL`. */
  http: AxiosInstance;
  imagePicker: ImagePicker;
  linking: LinkingAdapter;
  localization: Localization;
  location: LocationAdapter;
  mailComposer: MailComposerAdapter;
  network: Network;
  notifications: NotificationsAdapter;
  preferenceStorage: PreferenceStorage;
  print: PrintAdapter;
  quickActions: QuickActionsAdapter;
  sharing: SharingAdapter;
  sqlite: Sqlite;
  tokenStore: TokenStore;
}

/** Everything that an entry point hands to the app. */
export interface Services extends HeadlessServices {
  appVersion: string;
  DatePicker: DatePickerComponent;
  map: MapAdapter;
  systemUi: SystemUi;
}
