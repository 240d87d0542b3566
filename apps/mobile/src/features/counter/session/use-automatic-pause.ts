import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState, BackHandler } from 'react-native';
import type { CountSession } from './count-session';

/**
 * Pauses when the app leaves the foreground, and on Android's back gesture, which a tap at the
 * screen's edge can trigger. A second back gesture leaves the paused count.
 */
export function useAutomaticPause(session: CountSession): void {
  useFocusEffect(
    useCallback(() => {
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') session.pauseCount();
      });
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const wasCounting = session.getState().status === 'counting';
        session.pauseCount();
        return wasCounting;
      });
      return () => {
        appStateSubscription.remove();
        backSubscription.remove();
      };
    }, [session]),
  );
}
