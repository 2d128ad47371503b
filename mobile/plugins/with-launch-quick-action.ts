import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, IOSConfig, withDangerousMod } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';

// quick-actions.adapter.ts reads the key `launchQuickActionId`. A launch without an action removes it.
const SCENE_CONNECTION_SOURCE = `  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    UserDefaults.standard.set(connectionOptions.shortcutItem?.type, forKey: "launchQuickActionId")
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }`;

const INSERTIONS = [
  { tag: 'uikit-import', newSrc: 'import UIKit', anchor: /import Expo/, comment: '//' },
  { tag: 'launch-quick-action', newSrc: SCENE_CONNECTION_SOURCE, anchor: /class SceneDelegate/, comment: '  //' },
];

/**
 * iOS passes the quick action that launches the app to the scene, and expo-quick-actions 6.0.2 looks for it only in the
 * app delegate's launch options. Without this, "Start trip" on the closed app would start nothing.
 */
export default function withLaunchQuickAction(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'ios',
    (iosConfig) => {
      const path = `${IOSConfig.Paths.getSourceRoot(iosConfig.modRequest.projectRoot)}/SceneDelegate.swift`;
      let source = readFileSync(path, 'utf8');
      for (const insertion of INSERTIONS) {
        source = CodeGenerator.mergeContents({ ...insertion, src: source, offset: 1 }).contents;
      }
      writeFileSync(path, source);
      return iosConfig;
    },
  ]);
}
