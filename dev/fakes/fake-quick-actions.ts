import type { QuickAction, QuickActionsAdapter } from '../../mobile/src/platform/quick-actions/quick-actions.types';
import { createLaunchEvents } from './launch-events';

export interface FakeQuickActions extends QuickActionsAdapter {
  actions: QuickAction[];
  chooseAction: (actionId: string) => void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const choices = createLaunchEvents();
  const quickActions: FakeQuickActions = {
    actions: [],
    chooseAction: choices.emit,
    subscribeToActions: choices.subscribe,
    async setActions(actions) {
      quickActions.actions = actions;
    },
  };
  return quickActions;
}
