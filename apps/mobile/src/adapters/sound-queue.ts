import type { SoundName } from '@/services/sound-service';

const SOUND_INTERVAL_MS = 140;

/** Returns a `SoundService.queueSound`. The first sound of a burst plays without delay. */
export function createSoundQueue(playSound: (name: SoundName) => void) {
  const queuedNames: SoundName[] = [];
  let isPlaying = false;

  function playNextSound() {
    const name = queuedNames.shift();
    isPlaying = name !== undefined;
    if (name === undefined) return;
    setTimeout(playNextSound, SOUND_INTERVAL_MS);
    playSound(name);
  }

  return function queueSound(name: SoundName) {
    queuedNames.push(name);
    if (!isPlaying) playNextSound();
  };
}
