import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../platform/services';
import type { Account } from '../session/account.types';
import type { Session } from '../session/session.types';
import { startSession } from '../session/start-session';
import { AccountContext } from './account-context';
import { ServicesContext } from './services-context';
import { SessionContext, SessionStateContext } from './session-context';

interface DataProviderProps {
  services: Services;
  session: Session;
  children: ReactNode;
}

/** Restores the session and keeps it in sync while mounted. */
export function DataProvider({ services, session, children }: DataProviderProps): ReactElement {
  const sessionState = useStore(session.state);
  useEffect(() => startSession(session), [session]);

  // The account outlasts a sign-out, because an open dialog renders once more before it unmounts.
  const [account, setAccount] = useState<Account | null>(null);
  if ('account' in sessionState && sessionState.account !== account) setAccount(sessionState.account);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <SessionStateContext value={sessionState}>
          <AccountContext value={account}>
            <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
          </AccountContext>
        </SessionStateContext>
      </SessionContext>
    </ServicesContext>
  );
}
