import { getRecentSteps, isAwaitingTargetChoice, type CountStep } from '@cytally/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { CountSession, CountSessionState } from './count-session';

export const CountSessionContext = createContext<CountSession | null>(null);

export function useCountSession(): CountSession {
  const session = useContext(CountSessionContext);
  if (!session) throw new Error('useCountSession requires a CountSessionContext ancestor');
  return session;
}

/** Select a primitive, so that a counted cell re-renders only the text that it changes. */
export function useCountState<Slice>(selectSlice: (state: CountSessionState) => Slice): Slice {
  return useStore(useCountSession(), selectSlice);
}

export function selectLastStep(state: CountSessionState): CountStep | undefined {
  return getRecentSteps(state.tally, 1)[0];
}

export function selectIsPaused(state: CountSessionState): boolean {
  return state.status === 'paused';
}

export function selectIsTargetSheetOpen(state: CountSessionState): boolean {
  return state.status === 'counting' && isAwaitingTargetChoice(state);
}
