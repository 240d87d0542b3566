import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createNativeSound } from '../native-sound';

const mockPlay = jest.fn();

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn((source) => ({
    seekTo: async () => {},
    play: () => mockPlay(source),
  })),
}));
jest.mock('../sound-files', () => ({ SOUND_FILES: { click: 'click', rejected: 'rejected' } }));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

test('creating the service does no audio work', () => {
  createNativeSound();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('sounds play in silent mode, and stop neither music nor recognition', async () => {
  const sound = createNativeSound();

  sound.preloadSounds(['click']);
  sound.playSound('click');
  await jest.runAllTimersAsync();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
  expect(createAudioPlayer).toHaveBeenCalledWith('click', { keepAudioSessionActive: true });
});

test('10 inputs in a second play 10 sounds on one preloaded player', async () => {
  const sound = createNativeSound();
  sound.preloadSounds(['click']);
  await jest.runAllTimersAsync();

  for (let inputIndex = 0; inputIndex < 10; inputIndex++) {
    sound.playSound('click');
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(mockPlay).toHaveBeenCalledTimes(10);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('queued sounds play one after another', async () => {
  const sound = createNativeSound();

  sound.queueSound('click');
  sound.queueSound('rejected');

  await jest.advanceTimersByTimeAsync(139);
  expect(mockPlay.mock.calls).toEqual([['click']]);
  await jest.advanceTimersByTimeAsync(1);
  expect(mockPlay.mock.calls).toEqual([['click'], ['rejected']]);
});

test('the 18 pitches and 7 signals are all different files', () => {
  const soundDirectory = path.join(__dirname, '../../../assets/sounds');
  const contents = readdirSync(soundDirectory).map((fileName) =>
    readFileSync(path.join(soundDirectory, fileName), 'base64'),
  );

  expect(new Set(contents).size).toBe(25);
});
