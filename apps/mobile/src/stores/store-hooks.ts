import type { Settings } from '@cytally/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '@/services/auth-service';
import type { CaseEntry, CaseState } from './case-store';
import type { Stores } from './load-stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor');
  return stores;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (settings) => settings[name]);
}

export function useUser(): User | null {
  return useStore(useStores().account, (state) => state.user);
}

export function useCases<Slice>(selectSlice: (state: CaseState) => Slice): Slice {
  return useStore(useStores().cases, selectSlice);
}

/** Undefined when the case is deleted, unknown, another user's or not yet loaded. */
export function useCaseEntry(caseId: string): CaseEntry | undefined {
  return useCases((state) => state.entries.find((entry) => entry.savedCase.id === caseId));
}

export function useHasFailedWrite(): boolean {
  return useStore(useStores().storage.status, (status) => status.failedKeys.length > 0);
}
