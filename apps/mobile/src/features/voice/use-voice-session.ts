import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import { useFeedback } from '@/stores/feedback';
import { useStores } from '@/stores/store-hooks';
import { createVoiceSession, type VoiceSession, type VoiceTarget } from './voice-session';

/** Voice turns off when the screen loses the focus. `target` must not change. */
export function useVoiceSession(target: VoiceTarget): VoiceSession {
  const { speech } = useServices();
  const { settings, environment } = useStores();
  const giveFeedback = useFeedback();
  const [session] = useState(() =>
    createVoiceSession(target, { speech, settings, giveFeedback, getNow: environment.getNow }),
  );

  useFocusEffect(
    useCallback(() => {
      target.setPendingInputFlusher(session.flushPendingWords);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') session.handleBackground();
        if (appState === 'active') void session.handleForeground();
      });
      return () => {
        subscription.remove();
        session.turnOff();
        target.setPendingInputFlusher(null);
      };
    }, [session, target]),
  );

  return session;
}
