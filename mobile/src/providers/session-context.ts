import { createContext } from 'react';
import type { Session, SessionState } from '../session/session.types';
import { useRequiredContext } from './use-required-context';

export const SessionContext = createContext<Session | null>(null);
export const SessionStateContext = createContext<SessionState | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionStateContext');
}
