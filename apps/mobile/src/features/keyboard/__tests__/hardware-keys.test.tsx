import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { getTotalText, openCounter } from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { advanceTime } from '@test/app/render-app';
import { fakeKeyboardModule } from '@test/fakes/fake-keyboard';

test.each([
  ['AZERTY’s A', 'Q', { character: 'a' }, /Monocyte/],
  ['AZERTY’s digit row', '1', { character: '&' }, /Proery/],
  ['a keypad digit', 'Numpad4', { character: '' }, /Ortho/],
  ['a shifted letter', 'D', { shiftKey: true }, /Band/],
])('%s counts its cell', async (_description, keyName, modifiers, cellLabel) => {
  await openCounter({ panel: 'marrow' });

  pressKey(keyName, modifiers);

  expect(screen.getByTestId('undo-event')).toHaveTextContent(cellLabel);
});

test('auto-repeat and modifier combinations count nothing', async () => {
  await openCounter();

  for (const flag of ['repeat', 'ctrlKey', 'altKey', 'metaKey']) pressKey('F', { [flag]: true });

  expect(getTotalText()).toHaveTextContent('0');
});

test('keys count again after a text field had the focus', async () => {
  await openCounter();
  fakeKeyboardModule.stopListening();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  pressKey('F');

  expect(getTotalText()).toHaveTextContent('1');
});

test.each(['Tab', 'ArrowUp'])('%s gives the focus back to the key listener', async (keyName) => {
  await openCounter();
  fakeKeyboardModule.startListening.mockClear();

  pressKey(keyName);

  expect(fakeKeyboardModule.startListening).toHaveBeenCalledTimes(1);
});

test('Shift+Tab leaves the focus on the control that it reaches', async () => {
  await openCounter();
  fakeKeyboardModule.startListening.mockClear();

  pressKey('Tab', { shiftKey: true });

  expect(fakeKeyboardModule.startListening).not.toHaveBeenCalled();
});

test('keys count only while the Counter is the top screen', async () => {
  await openCounter();
  act(() => router.push('/settings/keys'));
  pressKey('F');

  act(() => router.back());
  await advanceTime(1000);
  pressKey('F');

  expect(getTotalText()).toHaveTextContent('1');
});
