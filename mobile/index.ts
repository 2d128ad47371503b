// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import { create as createHttpClient } from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './src/App';
import type { BuildSettings } from './src/config/build-settings.types';
import { getDevelopmentApiUrl } from './src/config/development-api-url';
import { registerRecordingTask } from './src/features/tracking/services/recording-task';
import { appStateAdapter } from './src/platform/app-state/app-state.adapter';
import { clockAdapter } from './src/platform/clock/clock.adapter';
import { NativeDatePicker } from './src/platform/date-picker/date-picker.adapter';
import { downloadsAdapter } from './src/platform/downloads/downloads.adapter';
import { filesAdapter } from './src/platform/files/files.adapter';
import { hapticsAdapter } from './src/platform/haptics/haptics.adapter';
import { imagePickerAdapter } from './src/platform/image-picker/image-picker.adapter';
import { linkingAdapter } from './src/platform/linking/linking.adapter';
import { localizationAdapter } from './src/platform/localization/localization.adapter';
import { locationAdapter } from './src/platform/location/location.adapter';
import { mailComposerAdapter } from './src/platform/mail-composer/mail-composer.adapter';
import { createMapAdapter } from './src/platform/map/map.adapter';
import { createNetworkAdapter } from './src/platform/network/network.adapter';
import { notificationsAdapter } from './src/platform/notifications/notifications.adapter';
import { preferenceStorageAdapter } from './src/platform/preferences/preferences.adapter';
import { printAdapter } from './src/platform/print/print.adapter';
import { createQuickActionsAdapter } from './src/platform/quick-actions/quick-actions.adapter';
import type { Services } from './src/platform/services';
import { sharingAdapter } from './src/platform/sharing/sharing.adapter';
import { sqliteAdapter } from './src/platform/sqlite/sqlite.adapter';
import { systemUiAdapter } from './src/platform/system-ui/system-ui.adapter';
import { tokenStoreAdapter } from './src/platform/token-store/token-store.adapter';
import { createSession } from './src/session/create-session';

const settings = Constants.expoConfig?.extra as BuildSettings;
const apiUrl = settings.apiUrl || getDevelopmentApiUrl(Constants.expoConfig?.hostUri);

const services: Services = {
  appState: appStateAdapter,
  appVersion: Constants.expoConfig?.version ?? '',
  clock: clockAdapter,
  DatePicker: NativeDatePicker,
  downloads: downloadsAdapter,
  files: filesAdapter,
  haptics: hapticsAdapter,
  http: createHttpClient({ baseURL: apiUrl }),
  imagePicker: imagePickerAdapter,
  linking: linkingAdapter,
  localization: localizationAdapter,
  location: locationAdapter,
  mailComposer: mailComposerAdapter,
  map: createMapAdapter(settings.mapboxToken),
  network: createNetworkAdapter(),
  notifications: notificationsAdapter,
  preferenceStorage: preferenceStorageAdapter,
  print: printAdapter,
  quickActions: createQuickActionsAdapter(),
  sharing: sharingAdapter,
  sqlite: sqliteAdapter,
  systemUi: systemUiAdapter,
  tokenStore: tokenStoreAdapter,
};

const session = createSession(services);

// The system can launch the app without screens to deliver fixes, so the task is defined outside React.
registerRecordingTask(session);

registerRootComponent(() => createElement(App, { services, session }));
