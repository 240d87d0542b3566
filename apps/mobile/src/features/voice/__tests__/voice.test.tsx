import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { getTotalText, openCounter, tapTile } from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { pressControl } from '@test/app/press-control';
import { advanceTime, renderApp } from '@test/app/render-app';
import { fakeKeyboardModule } from '@test/fakes/fake-keyboard';

async function openAndToggleVoice({ device = {}, draft = {}, ...renderOptions } = {}) {
  const services = await openCounter(draft, renderOptions);
  Object.assign(services.speech.device, device);
  await pressControl('switch', 'Voice');
  services.sound.playSound.mockClear();
  const sayWords = (transcript: string) => act(() => services.speech.sayWords(transcript));
  return { ...services, sayWords };
}

async function changeAppState(appState: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

const getToggle = () => screen.getByRole('switch', { name: 'Voice' });
const getUndoButton = () => screen.getByTestId('undo-event');

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('acceptance check 4: "eosinophil" counts one and "banana" is not recognized', async () => {
  const { sayWords } = await openAndToggleVoice();

  sayWords('eosinophil');
  sayWords('banana');

  expect(within(screen.getByTestId('cell-tile-eosinophil')).getByText('1')).toBeOnTheScreen();
  expect(getTotalText()).toHaveTextContent('1');
  expect(screen.getByText('not recognized')).toBeOnTheScreen();
});

test('acceptance check 12: a denied microphone is explained and counting goes on', async () => {
  await openAndToggleVoice({ device: { permission: 'denied' } });

  tapTile('lymphocyte');

  expect(screen.getByText(/Voice needs the microphone/)).toBeOnTheScreen();
  expect(getToggle()).toBeDisabled();
  expect(getTotalText()).toHaveTextContent('1');
});

test('granting the microphone in the system settings enables the toggle again', async () => {
  const { speech } = await openAndToggleVoice({ device: { permission: 'denied' } });
  speech.openPermissionSettings.mockImplementation(async () => {
    speech.device.permission = 'granted';
  });

  await pressControl('link', /Open Settings/);
  await changeAppState('active');

  expect(getToggle()).toBeEnabled();
});

test('a microphone that is refused in the system’s dialog is explained', async () => {
  await openAndToggleVoice({ device: { permission: 'undetermined', grantsRequest: false } });

  await pressControl('button', 'Continue');

  expect(screen.getByText('No mic access')).toBeOnTheScreen();
});

describe('with only iOS’s speech recognition permission denied', () => {
  const device = { support: 'network_only', isRecognitionDenied: true };

  test('the explanation names that permission', async () => {
    await openAndToggleVoice({ device });

    expect(screen.getByText(/Voice needs Speech Recognition/)).toBeOnTheScreen();
    expect(screen.queryByText('No mic access')).toBeNull();
  });

  test('the toggle stays disabled on a return to the app', async () => {
    await openAndToggleVoice({ device });

    await changeAppState('active');

    expect(getToggle()).toBeDisabled();
  });

  test('granting it enables the toggle', async () => {
    const { speech } = await openAndToggleVoice({ device });
    speech.device.isRecognitionDenied = false;

    await changeAppState('active');

    expect(getToggle()).toBeEnabled();
  });
});

test('the system asks for the microphone only after the explanation', async () => {
  const { speech } = await openAndToggleVoice({ device: { permission: 'undetermined' } });
  expect(speech.requestPermission).not.toHaveBeenCalled();

  await pressControl('button', 'Continue');

  expect(speech.isListening()).toBe(true);
});

test('declining online recognition leaves the microphone closed', async () => {
  const { speech } = await openAndToggleVoice({ device: { support: 'network_only' } });

  await pressControl('button', 'Not now');

  expect(speech.startListening).not.toHaveBeenCalled();
});

test('consent to online recognition is asked once', async () => {
  const { speech, sayWords } = await openAndToggleVoice({ device: { support: 'network_only' } });
  await pressControl('button', 'Allow online recognition');
  await advanceTime(1000);
  sayWords('stop');

  await pressControl('switch', 'Voice');

  expect(speech.startListening).toHaveBeenCalledTimes(2);
});

test('a missing language can be installed from its explanation', async () => {
  const { speech } = await openAndToggleVoice({ device: { support: 'language_missing' } });

  await pressControl('button', /Open Settings|Download language/);

  expect(speech.installLanguage).toHaveBeenCalledWith('en-US');
});

test('"stop" turns voice off and does not finish the count', async () => {
  const { sayWords } = await openAndToggleVoice();

  sayWords('seg stop');

  expect(getToggle()).not.toBeChecked();
  expect(getTotalText()).toHaveTextContent('1');
});

test('an ambiguous word counts nothing and the banner says what to say', async () => {
  const { sayWords } = await openAndToggleVoice({ draft: { panel: 'marrow' } });

  sayWords('poly');

  expect(getToggle()).toHaveTextContent('Say “seg”or “polychrome”');
  expect(getTotalText()).toHaveTextContent('0');
});

test('"basophilic myelocyte" counts nothing and the banner offers both readings', async () => {
  const { sayWords } = await openAndToggleVoice({ draft: { panel: 'marrow' } });

  sayWords('basophilic myelocyte');

  expect(getToggle()).toHaveTextContent('Pause betweenor say “basophil”');
  expect(getTotalText()).toHaveTextContent('0');
});

test('the banner for "pro" in blood suggests the full name and no pause', async () => {
  const { sayWords } = await openAndToggleVoice({ draft: { panel: 'ext12' } });

  sayWords('pro');
  await advanceTime(1000);

  expect(getToggle()).toHaveTextContent('“pro”say “promyelo”');
});

test('Settings states which first names need a pause between them', async () => {
  await renderApp({ url: '/settings/voice' });

  expect(screen.getByText(/One exception: .*basophilic normoblast.*band/)).toBeOnTheScreen();
});

test('a cell said during a pause is shown as not counted', async () => {
  const { sayWords } = await openAndToggleVoice();
  pressKey('Space');

  sayWords('seg');

  expect(screen.getByText('not counted')).toBeOnTheScreen();
});

test('spoken cells and rejections are audible with sounds off, and taps are not', async () => {
  const { sayWords, sound } = await openAndToggleVoice({ settings: { sounds: 'off' } });

  tapTile('band');
  sayWords('seg banana');

  expect(sound.playSound.mock.calls).toEqual([['click'], ['rejected']]);
});

test('leaving the foreground interrupts voice', async () => {
  const { speech } = await openAndToggleVoice();

  await changeAppState('background');

  expect(speech.isListening()).toBe(false);
  expect(getToggle()).toHaveTextContent('InterruptedTap to resume');
});

test('Finish counts a pending word and closes the microphone', async () => {
  const { speech } = await openAndToggleVoice({ draft: { counts: { lymphocyte: 1 } } });
  act(() => speech.startSayingWords('band'));

  await pressControl('button', 'Finish');

  expect(screen.getByTestId('result-row-band')).toHaveTextContent(/50\.0/);
  expect(speech.isListening()).toBe(false);
});

test('mixed tap, key and voice input undoes in the order it was entered', async () => {
  const { speech, sayWords } = await openAndToggleVoice();
  tapTile('monocyte');
  act(() => speech.startSayingWords('band'));
  pressKey('G');
  act(() => speech.startSayingWords('band lymph'));

  pressKey('Backspace');
  expect(getUndoButton()).toHaveTextContent(/Eosinophil/);
  fireEvent.press(getUndoButton());
  expect(getUndoButton()).toHaveTextContent(/Band/);
  sayWords('band lymph undo');
  expect(getUndoButton()).toHaveTextContent(/Monocyte/);
});

test('a key that also resolves a pending word costs one React commit', async () => {
  const onCommit = jest.fn();
  const { speech } = await openAndToggleVoice({ onCommit, draft: { counts: { band: 1 } } });
  act(() => speech.startSayingWords('lymph'));
  onCommit.mockClear();

  pressKey('F');

  expect(getTotalText()).toHaveTextContent('3');
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('keys count again after a voice prompt had the focus', async () => {
  await openAndToggleVoice({ device: { permission: 'undetermined' } });
  await advanceTime(1000);
  fakeKeyboardModule.stopListening();

  await pressControl('button', 'Not now');
  await advanceTime(1000);
  pressKey('F');

  expect(getTotalText()).toHaveTextContent('1');
});
