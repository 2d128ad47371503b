/** An item in the menu that a long press on the app's icon opens. */
export interface QuickAction {
  id: string;
  title: string;
  /** The name of an SF Symbol, shown on iOS. */
  symbolName: string;
}

export interface QuickActionsAdapter {
  setActions: (actions: QuickAction[]) => Promise<void>;
  /** Reports each chosen action once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToActions: (listener: (actionId: string) => void) => () => void;
}
