import * as QuickActions from 'expo-quick-actions';
import type { QuickActionsAdapter } from './quick-actions.types';

export function createQuickActionsAdapter(): QuickActionsAdapter {
  let launchAction = QuickActions.initial;
  return {
    setActions: (actions) =>
      QuickActions.setItems(actions.map(({ id, title, symbolName }) => ({ id, title, icon: `symbol:${symbolName}` }))),
    subscribeToActions(listener) {
      if (launchAction) listener(launchAction.id);
      launchAction = undefined;
      const subscription = QuickActions.addListener((action) => listener(action.id));
      return () => subscription.remove();
    },
  };
}
