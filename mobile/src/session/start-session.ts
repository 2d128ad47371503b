import { restoreSession } from './begin-session';
import { findCurrentAccount } from './end-session';
import type { Session } from './session.types';

/** Restores the session, then syncs on each foreground and reconnection. Returns the function that stops it. */
export function startSession(session: Session): () => void {
  void restoreSession(session);

  const unsubscribeFromForeground = session.services.appState.subscribeToForeground(() => {
    // iOS can launch the app before the first unlock, when no file is readable.
    if (session.state.getState().status === 'failed') void restoreSession(session);
    findCurrentAccount(session)?.sync.request();
  });
  const unsubscribeFromNetwork = session.services.network.subscribe((isConnected) => {
    if (isConnected) findCurrentAccount(session)?.sync.request();
  });

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    findCurrentAccount(session)?.sync.stop();
  };
}
