import type { CellCode, InputSource, Settings } from '@cytally/domain';
import { useCallback } from 'react';
import { useStores } from './store-hooks';
import type { FeedbackIntent } from '@/services/haptics-service';
import { useServices } from '@/services/services';
import type { SoundName } from '@/services/sound-service';

export interface FeedbackRequest {
  intent: FeedbackIntent;
  source: InputSource;
  cellCode?: CellCode;
}

export type GiveFeedback = (request: FeedbackRequest) => void;

/**
 * The target chime ignores the sound setting because tablets cannot vibrate, and so does voice
 * input because iOS mutes haptics while it records.
 */
function getSoundName(
  { intent, source, cellCode }: FeedbackRequest,
  sounds: Settings['sounds'],
): SoundName | null {
  if (sounds === 'off' && intent !== 'target' && source !== 'voice') return null;
  if (intent !== 'counted') return intent;
  return sounds === 'pitch' && cellCode ? cellCode : 'click';
}

/** The one place where the haptic and sound settings are applied. */
export function useFeedback(): GiveFeedback {
  const { haptics, sound } = useServices();
  const settingsStore = useStores().settings;
  return useCallback(
    (request) => {
      const settings = settingsStore.getState();
      if (settings.haptics !== 'off') haptics.playPattern(request.intent, settings.haptics);
      const soundName = getSoundName(request, settings.sounds);
      if (soundName) sound.playSound(soundName);
    },
    [haptics, sound, settingsStore],
  );
}
