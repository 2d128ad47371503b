import { createContext, use } from 'react';
import type { AccountRecords, User } from '../services/account.service';

type Account = User & AccountRecords;

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider ancestor.');
  return account;
}
