import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AccountAlert, AccountSession } from './account-session';

export const AccountSessionContext = createContext<AccountSession | null>(null);

/** Null when no server is configured. */
export function useAccountSession(): AccountSession | null {
  return useContext(AccountSessionContext);
}

const subscribeToNothing = () => () => {};

export function useAccountAlert(): AccountAlert | null {
  const status = useAccountSession()?.status;
  return useSyncExternalStore(
    status?.subscribe ?? subscribeToNothing,
    () => status?.getState().alert ?? null,
  );
}
