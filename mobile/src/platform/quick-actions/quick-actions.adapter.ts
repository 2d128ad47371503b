import * as QuickActions from 'expo-quick-actions';
import { Platform, Settings } from 'react-native';
import type { QuickActionsAdapter } from './quick-actions.types';

/** On iOS, plugins/with-launch-quick-action.ts stores the id before JavaScript starts. */
function getLaunchActionId(): string | undefined {
  return Platform.OS === 'ios' ? (Settings.get('launchQuickActionId') as string | undefined) : QuickActions.initial?.id;
}

export function createQuickActionsAdapter(): QuickActionsAdapter {
  let launchActionId = getLaunchActionId();
  return {
    setActions: (actions) =>
      QuickActions.setItems(actions.map(({ id, title, symbolName }) => ({ id, title, icon: `symbol:${symbolName}` }))),
    subscribeToActions(listener) {
      if (launchActionId) listener(launchActionId);
      launchActionId = undefined;
      const subscription = QuickActions.addListener((action) => listener(action.id));
      return () => subscription.remove();
    },
  };
}
