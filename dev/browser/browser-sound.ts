import { Asset } from 'expo-asset';
import { SOUND_FILES } from '@/adapters/sound-files';
import { createSoundQueue } from '@/adapters/sound-queue';
import type { SoundName, SoundService } from '@/services/sound-service';

/** Plays the app's sound files through Web Audio. Each file is decoded once. */
export function createBrowserSound(): SoundService {
  const bufferPromises = new Map<SoundName, Promise<AudioBuffer>>();
  let audioContext: AudioContext | undefined;

  function getAudioContext(): AudioContext {
    audioContext ??= new AudioContext({ latencyHint: 'interactive' });
    return audioContext;
  }

  async function decodeFile(name: SoundName): Promise<AudioBuffer> {
    const response = await fetch(Asset.fromModule(SOUND_FILES[name]).uri);
    return getAudioContext().decodeAudioData(await response.arrayBuffer());
  }

  function loadBuffer(name: SoundName): Promise<AudioBuffer> {
    const bufferPromise = bufferPromises.get(name) ?? decodeFile(name);
    bufferPromises.set(name, bufferPromise);
    return bufferPromise;
  }

  function startSource(buffer: AudioBuffer) {
    const context = getAudioContext();
    // A context that was created before the first user gesture starts suspended.
    if (context.state === 'suspended') void context.resume();
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  }

  const playSound = (name: SoundName) => void loadBuffer(name).then(startSource, console.warn);
  return {
    preloadSounds: (names) => names.forEach((name) => loadBuffer(name).catch(console.warn)),
    playSound,
    queueSound: createSoundQueue(playSound),
  };
}
