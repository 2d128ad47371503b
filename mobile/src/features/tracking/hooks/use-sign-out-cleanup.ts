import { useEffect } from 'react';
import { useAccount } from '../../../providers/account-context';
import { useSession } from '../../../providers/session-context';
import { cancelPauseNotification } from '../services/pause-notification.service';
import { MONTHLY_REMINDER_ID } from './use-monthly-reminder';

/** Cancels the notifications of an account that has left this phone. An expired session keeps them. */
export function useSignOutCleanup(): void {
  const session = useSession();
  const account = useAccount();
  useEffect(
    () =>
      session.state.subscribe((state) => {
        if (state.status !== 'signedOut' || state.reason === 'expired') return;
        void session.services.notifications.cancelNotification(MONTHLY_REMINDER_ID);
        if (state.reason === 'deleted') void cancelPauseNotification(account);
      }),
    [account, session],
  );
}
