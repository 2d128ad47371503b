export interface AppStateEvents {
  isInForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}
