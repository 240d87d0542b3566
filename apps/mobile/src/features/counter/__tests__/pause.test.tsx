import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';
import {
  getLastHapticIntent,
  getTile,
  getTotalText,
  openCounter,
  tapTile,
} from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { pressControl } from '@test/app/press-control';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('a tap is rejected', async () => {
  const services = await openCounter();
  pressKey('Space');

  tapTile('band');

  expect(getTotalText()).toHaveTextContent('0');
  expect(getLastHapticIntent(services)).toBe('rejected');
});

test('leaving the foreground pauses the count', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await openCounter();

  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('the screen is kept awake only while counting', async () => {
  await openCounter();
  expect(useKeepAwake).toHaveBeenCalled();
  jest.mocked(useKeepAwake).mockClear();

  pressKey('Space');

  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('a recent cell can be moved to another type', async () => {
  await openCounter({ counts: { monocyte: 1 } });
  await pressControl('button', 'Pause');

  fireEvent.press(screen.getAllByRole('button', { name: 'Monocyte' })[0]);
  fireEvent.press(screen.getByRole('button', { name: /^Lymphocyte/ }));

  expect(getTile('Lymphocyte, 1')).toBeOnTheScreen();
  expect(getTile('Monocyte, 0')).toBeOnTheScreen();
});

test('a 6-cell count widens to 12 cells and keeps its counts', async () => {
  await openCounter({ counts: { band: 60 } });
  await pressControl('button', 'Pause');

  await pressControl('button', 'Widen to 12 cells');
  await pressControl('button', 'Resume counting');
  tapTile('blast');

  expect(getTotalText()).toHaveTextContent('61');
});

describe("Android's back button", () => {
  /** Returns the press. As on Android, it calls the newest listener first, until one returns true. */
  async function openCounterWithBackButton() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await openCounter();
    const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
    return () => act(async () => listeners.some((listener) => listener()));
  }

  test('the first press pauses instead of leaving', async () => {
    const pressBack = await openCounterWithBackButton();

    await pressBack();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('a second press leaves the paused count', async () => {
    const pressBack = await openCounterWithBackButton();
    await pressBack();

    await pressBack();

    expect(screen.queryByTestId('counter-total', { includeHiddenElements: true })).toBeNull();
  });
});
