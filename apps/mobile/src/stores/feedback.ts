import { CELL_CODES, type CellCode, type InputSource, type Settings } from '@cytally/domain';
import { useCallback, useEffect } from 'react';
import type { FeedbackIntent } from '@/services/haptics-service';
import { useServices } from '@/services/services';
import type { SoundName } from '@/services/sound-service';
import { useStores } from './store-hooks';

interface FeedbackRequest {
  intent: FeedbackIntent;
  source: InputSource;
  cellCode?: CellCode;
}

export type GiveFeedback = (request: FeedbackRequest) => void;

const SIGNAL_SOUND_NAMES: SoundName[] = [
  'click',
  'rejected',
  'undone',
  'hundred',
  'target',
  'voice_started',
  'voice_stopped',
];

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

/** Applies the haptic and sound settings to each request. Mounting it preloads the sounds. */
export function useFeedback(): GiveFeedback {
  const { haptics, sound } = useServices();
  const settingsStore = useStores().settings;

  useEffect(() => {
    const pitchNames = settingsStore.getState().sounds === 'pitch' ? CELL_CODES : [];
    sound.preloadSounds([...SIGNAL_SOUND_NAMES, ...pitchNames]);
  }, [sound, settingsStore]);

  return useCallback(
    (request) => {
      const settings = settingsStore.getState();
      if (settings.haptics !== 'off') haptics.playPattern(request.intent, settings.haptics);
      const soundName = getSoundName(request, settings.sounds);
      if (!soundName) return;
      // One recognition result can hold several cells.
      if (request.source === 'voice') sound.queueSound(soundName);
      else sound.playSound(soundName);
    },
    [haptics, sound, settingsStore],
  );
}
