import type { LinkingAdapter } from '../../mobile/src/platform/linking/linking.types';
import { createLaunchEvents } from './launch-events';

export interface FakeLinking extends LinkingAdapter {
  openedSettings: ('app' | 'location')[];
  openedUrls: string[];
  openLink: (url: string) => void;
}

export function createFakeLinking(): FakeLinking {
  const links = createLaunchEvents();
  const openedSettings: FakeLinking['openedSettings'] = [];
  const openedUrls: string[] = [];
  return {
    openedSettings,
    openedUrls,
    openUrl: async (url) => openedUrls.push(url),
    openLink: links.emit,
    subscribeToLinks: links.subscribe,
    async openAppSettings() {
      openedSettings.push('app');
    },
    async openLocationSettings() {
      openedSettings.push('location');
    },
  };
}
