import { createContext, useContext } from 'react';
import type { Account } from '../types/api';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, with its cached settings and thresholds. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside the signed-in navigator.');
  }
  return account;
}
