import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { LinkingAdapter } from './linking.types';

export const linkingAdapter: LinkingAdapter = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  subscribeToLinks(listener) {
    function reportLink(url: string): void {
      // Otherwise the next subscriber would receive the same link.
      Linking.clearInitialURL();
      listener(url);
    }
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl !== null) reportLink(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    return () => subscription.remove();
  },
};
