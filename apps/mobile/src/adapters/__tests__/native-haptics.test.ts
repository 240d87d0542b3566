import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { createNativeHaptics } from '../native-haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
}));
jest.mock('react-native', () => ({ Platform: {}, Vibration: { vibrate: jest.fn() } }));
jest.useFakeTimers();

function createHaptics(platform: string) {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: platform });
  return createNativeHaptics();
}

test.each([
  ['counted', 'light', ['light']],
  ['undone', 'medium', ['medium', 'medium']],
  ['hundred', 'strong', ['heavy', 'heavy', 'heavy']],
  ['rejected', 'light', ['light', 'light', 'light', 'light']],
] as const)('iOS plays %s at %s strength as the impacts %j', (intent, strength, styles) => {
  createHaptics('ios').playPattern(intent, strength);
  jest.runAllTimers();

  expect(jest.mocked(impactAsync).mock.calls.flat()).toEqual(styles);
});

test.each([
  ['counted', 'light', [0, 15]],
  ['counted', 'strong', [0, 55]],
  ['undone', 'medium', [0, 30, 130, 30]],
  ['hundred', 'medium', [0, 30, 180, 30, 180, 30]],
  ['rejected', 'medium', [0, 30, 60, 30, 60, 30, 60, 30]],
] as const)('Android plays %s at %s strength as the pattern %j', (intent, strength, pattern) => {
  createHaptics('android').playPattern(intent, strength);

  expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
});

test.each([
  ['ios', [0, 400, 400]],
  ['android', 1000],
])('the target is a long vibration on %s', (platform, vibration) => {
  createHaptics(platform).playPattern('target', 'light');

  expect(Vibration.vibrate).toHaveBeenCalledWith(vibration);
});

test('on Android, input during the long vibration does not cut it short', () => {
  const haptics = createHaptics('android');

  haptics.playPattern('target', 'medium');
  haptics.playPattern('rejected', 'medium');
  jest.advanceTimersByTime(1000);
  haptics.playPattern('counted', 'medium');

  expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([[1000], [[0, 30]]]);
});
