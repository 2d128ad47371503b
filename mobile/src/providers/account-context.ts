import { createContext } from 'react';
import type { Account } from '../session/account.types';
import { useRequiredContext } from './use-required-context';

export const AccountContext = createContext<Account | null>(null);

/** For the components that are rendered only while the session has an account. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
