import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { SoundName, SoundService } from '@/services/sound-service';
import { SOUND_FILES } from './sound-files';
import { createSoundQueue } from './sound-queue';

/** Creating a player blocks the JavaScript thread, so preloading creates one at a time. */
const PRELOAD_INTERVAL_MS = 30;

function logPlaybackError(error: unknown) {
  // The system refuses playback during a call. Counting must continue.
  console.warn('Sound playback failed.', error);
}

export function createNativeSound(): SoundService {
  const players = new Map<SoundName, AudioPlayer>();
  let audioModePromise: Promise<void> | undefined;

  /** Runs once: on iOS a later call would end a recording by changing the session category. */
  function configureAudioMode(): Promise<void> {
    audioModePromise ??= setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    }).catch(logPlaybackError);
    return audioModePromise;
  }

  function getPlayer(name: SoundName): AudioPlayer {
    // By default a finished player deactivates the audio session, which stops speech recognition.
    const player =
      players.get(name) ?? createAudioPlayer(SOUND_FILES[name], { keepAudioSessionActive: true });
    players.set(name, player);
    return player;
  }

  async function restartPlayer(name: SoundName) {
    const player = getPlayer(name);
    await Promise.all([configureAudioMode(), player.seekTo(0, 0, 0)]);
    player.play();
  }

  function playSound(name: SoundName) {
    restartPlayer(name).catch(logPlaybackError);
  }

  function preloadSounds(names: readonly SoundName[]) {
    void configureAudioMode();
    names
      .filter((name) => !players.has(name))
      .forEach((name, index) => setTimeout(() => getPlayer(name), index * PRELOAD_INTERVAL_MS));
  }

  return { preloadSounds, playSound, queueSound: createSoundQueue(playSound) };
}
