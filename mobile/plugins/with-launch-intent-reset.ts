import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

const INTENT_RESET_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.setAction(android.content.Intent.ACTION_MAIN).setData(null)
    }`;

/**
 * Android recreates an activity with the intent that first launched it. Without the reset, expo-linking and
 * expo-quick-actions would report that link or action again, which would start or stop a trip.
 */
export default function withLaunchIntentReset(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'launch-intent-reset',
      src: activityConfig.modResults.contents,
      newSrc: INTENT_RESET_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
}
