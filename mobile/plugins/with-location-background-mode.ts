import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager also declares background fetch, which a location task does not need. */
export default function withLocationBackgroundMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location'];
    return plistConfig;
  });
}
