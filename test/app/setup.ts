import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The native half of expo-key-event. Its hook and its key code tables run unchanged.
jest.mock('expo-key-event/build/ExpoKeyEventModule', () => ({
  __esModule: true,
  default: jest.requireActual('../fakes/fake-keyboard').fakeKeyboardModule,
}));

// The app uses one hook of Reanimated, whose own mock loads its several hundred modules in every
// test file. expo-router's test setup requires both paths, and assigns to `default`.
jest.mock('react-native-reanimated/mock', () => ({ default: {}, useReducedMotion: () => false }));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
