/** `playSound` records every sound, queued or not. */
export function createFakeSound() {
  const playSound = jest.fn();
  return { preloadSounds: jest.fn(), playSound, queueSound: playSound };
}
