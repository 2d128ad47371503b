import type { HeadlessServices } from '../../mobile/src/platform/services';
import { createFakeAppState, type FakeAppState } from './fake-app-state';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDownloads } from './fake-downloads';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { type Backend, createFakeHttp } from './fake-http';
import { createFakeImagePicker, type FakeImagePicker } from './fake-image-picker';
import { createFakeLinking, type FakeLinking } from './fake-linking';
import { createFakeLocalization } from './fake-localization';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeMailComposer, type FakeMailComposer } from './fake-mail-composer';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakePreferenceStorage } from './fake-preferences';
import { createFakePrint } from './fake-print';
import { createFakeQuickActions, type FakeQuickActions } from './fake-quick-actions';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createFakeSqlite, type FakeSqlite } from './fake-sqlite';
import { createFakeTokenStore, type FakeTokenStore } from './fake-token-store';

export interface FakeHeadlessServices extends HeadlessServices {
  appState: FakeAppState;
  clock: FakeClock;
  files: FakeFiles;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  linking: FakeLinking;
  location: FakeLocation;
  mailComposer: FakeMailComposer;
  network: FakeNetwork;
  notifications: FakeNotifications;
  quickActions: FakeQuickActions;
  sharing: FakeSharing;
  sqlite: FakeSqlite;
  tokenStore: FakeTokenStore;
}

export interface FakeServiceOptions {
  backend: Backend;
  clock?: FakeClock;
}

/** Creates a phone without screens. It imports nothing from React Native, so it also runs in Node. */
export function createFakeHeadlessServices({
  backend,
  clock = createFakeClock(),
}: FakeServiceOptions): FakeHeadlessServices {
  const files = createFakeFiles();
  const network = createFakeNetwork();
  const http = createFakeHttp(network, backend);
  return {
    appState: createFakeAppState(),
    clock,
    downloads: createFakeDownloads(http, files),
    files,
    haptics: createFakeHaptics(),
    http,
    imagePicker: createFakeImagePicker(),
    linking: createFakeLinking(),
    localization: createFakeLocalization(),
    location: createFakeLocation(clock),
    mailComposer: createFakeMailComposer(),
    network,
    notifications: createFakeNotifications(clock),
    preferenceStorage: createFakePreferenceStorage(),
    print: createFakePrint(files),
    quickActions: createFakeQuickActions(),
    sharing: createFakeSharing(),
    sqlite: createFakeSqlite(),
    tokenStore: createFakeTokenStore(),
  };
}
