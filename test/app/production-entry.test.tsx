import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { fireEvent, render, screen } from 'expo-router/testing-library';
import { getTotalText, tapTile } from './counter';
import { advanceTime } from './render-app';

jest.mock('expo/src/launch/registerRootComponent');
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('apps/mobile/app'),
}));

// Only native modules are mocked: the adapters and the Firebase SDK run as they do on a phone.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play() {} }),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('../fakes/fake-speech-module').fakeSpeechModule,
}));

function launchApp() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  return advanceTime();
}

async function pressControls(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime();
  }
}

async function startFirstCount() {
  await launchApp();
  await pressControls('accept-disclaimer', 'continue-offline', 'new-count', 'start-count');
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-production-entry';
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'demo-api-key';
  jest.useFakeTimers();
  jest.requireActual('../../apps/mobile/index');
});

beforeEach(async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.clear();
});

test('a counted cell is stored, and is there at the next launch', async () => {
  await startFirstCount();
  tapTile('lymphocyte');
  await advanceTime();

  screen.unmount();
  await launchApp();
  await pressControls('resume-draft');

  expect(getTotalText()).toHaveTextContent('1');
  expect(screen.getByRole('button', { name: 'Lymphocyte, 1' })).toBeOnTheScreen();
});

test('counting while signed out sends no request', async () => {
  await startFirstCount();

  tapTile('lymphocyte');
  await advanceTime(60_000);

  expect(fetch).not.toHaveBeenCalled();
});
