import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  getLastHapticIntent,
  getTile,
  getTotalText,
  openCounter,
  tapTile,
  touchTile,
} from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { pressControl } from '@test/app/press-control';
import { advanceTime, restartApp } from '@test/app/render-app';

test('acceptance check 1: the 100th cell opens the target sheet with a long vibration', async () => {
  const services = await openCounter({ counts: { segmented_neutrophil: 99 } });

  tapTile('lymphocyte');

  expect(getTotalText()).toHaveTextContent('100');
  expect(screen.getByText('Target reached')).toBeOnTheScreen();
  expect(services.haptics.playPattern.mock.calls).toEqual([['target', 'medium']]);
});

test('acceptance check 2: NRBC stay outside the total', async () => {
  await openCounter({ target: 200, counts: { segmented_neutrophil: 50, lymphocyte: 50 } });

  tapTile('nrbc', 4);

  expect(getTotalText()).toHaveTextContent('100');
  expect(screen.getByText('4 per 100 WBC')).toBeOnTheScreen();
});

test('acceptance check 3: four undos of three events end at zero with Undo disabled', async () => {
  await openCounter({ counts: { band: 2, nrbc: 1 } });

  for (let index = 0; index < 4; index++) fireEvent.press(screen.getByTestId('undo-event'));

  expect(screen.getAllByRole('button', { name: /, 0$/ })).toHaveLength(7);
  expect(screen.getByTestId('undo-event')).toBeDisabled();
});

describe('input', () => {
  test('Undo names the cell that it will remove', async () => {
    await openCounter({ counts: { band: 1, monocyte: 1 } });

    expect(screen.getByTestId('undo-event')).toHaveTextContent('UndoMonocyte');
  });

  test("a screen reader's activation counts once", async () => {
    await openCounter();

    fireEvent(getTile('Band, 0'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(getTotalText()).toHaveTextContent('1');
  });

  test('two fingers that land together count two cells', async () => {
    await openCounter();

    touchTile('band', 2);

    expect(getTotalText()).toHaveTextContent('2');
  });

  test('keys count and Backspace undoes', async () => {
    await openCounter();

    for (const keyName of ['F', 'F', 'S', 'Backspace']) pressKey(keyName);

    expect(getTile('Segmented neutrophil, 2')).toBeOnTheScreen();
    expect(getTotalText()).toHaveTextContent('2');
  });

  test.each([
    ['X', 'a cell that is not on the panel'],
    ['H', 'no cell'],
  ])('key %s, which stands for %s, is rejected', async (keyName) => {
    const services = await openCounter();

    pressKey(keyName);

    expect(getTotalText()).toHaveTextContent('0');
    expect(getLastHapticIntent(services)).toBe('rejected');
  });

  test('Finish is disabled until the total is 1', async () => {
    await openCounter({ counts: { nrbc: 1 } });

    expect(screen.getByTestId('finish-count')).toBeDisabled();
  });
});

describe('event limit', () => {
  const AT_LIMIT = { target: null, counts: { band: 20_000 } };

  test('the limit is explained', async () => {
    await openCounter(AT_LIMIT);

    tapTile('band');

    expect(screen.getByText('This count is full')).toBeOnTheScreen();
  });

  test('the next blind tap cannot finish the count', async () => {
    await openCounter(AT_LIMIT);

    tapTile('band');

    expect(screen.getByRole('button', { name: 'Finish this count' })).toBeDisabled();
  });
});

describe('target sheet', () => {
  const AT_TARGET = { counts: { segmented_neutrophil: 100 } };

  test('a cell is rejected', async () => {
    const services = await openCounter(AT_TARGET);

    pressKey('F');

    expect(getTotalText()).toHaveTextContent('100');
    expect(getLastHapticIntent(services)).toBe('rejected');
  });

  test('each touch keeps the buttons disabled for another 1.2 s', async () => {
    await openCounter(AT_TARGET);
    await advanceTime(1000);

    act(() => void screen.getByTestId('touch-guard').props.onStartShouldSetResponderCapture());

    await advanceTime(1199);
    expect(screen.getByTestId('continue-count')).toBeDisabled();
    await advanceTime(1);
    expect(screen.getByTestId('continue-count')).toBeEnabled();
  });

  test('undo closes it', async () => {
    await openCounter(AT_TARGET);

    pressKey('Backspace');

    expect(screen.queryByTestId('target-sheet')).toBeNull();
  });

  test('the choice to continue survives a restart', async () => {
    const services = await openCounter(AT_TARGET);
    await advanceTime(1200);
    await pressControl('button', 'Continue');
    await advanceTime();

    await restartApp(services);
    await pressControl('button', 'Resume');
    tapTile('band');

    expect(getTotalText()).toHaveTextContent('101');
  });

  test('an uncertain blast percentage offers 100 more cells', async () => {
    await openCounter({ panel: 'ext12', counts: { blast: 4, band: 96 } });
    await advanceTime(1200);

    await pressControl('button', 'Count 100 more');

    expect(screen.getByText('/ 200')).toBeOnTheScreen();
  });

  test('Enter finishes', async () => {
    await openCounter(AT_TARGET);

    pressKey('Enter');

    expect(screen.getByTestId('save-case')).toBeOnTheScreen();
  });

  test('the chime plays with haptics and sounds off', async () => {
    const services = await openCounter(
      { counts: { band: 99 } },
      { settings: { haptics: 'off', sounds: 'off' } },
    );

    tapTile('band');

    expect(services.sound.playSound.mock.calls).toEqual([['target']]);
    expect(services.haptics.playPattern).not.toHaveBeenCalled();
  });
});

describe('autosave', () => {
  test('a restart keeps the counts and the undo history', async () => {
    const services = await openCounter();
    tapTile('band');
    tapTile('monocyte');
    await advanceTime();

    await restartApp(services);
    await pressControl('button', 'Resume');
    pressKey('Backspace');

    expect(getTile('Band, 1')).toBeOnTheScreen();
    expect(getTile('Monocyte, 0')).toBeOnTheScreen();
  });

  test('a failed write shows a banner until a retry succeeds', async () => {
    const services = await openCounter();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    tapTile('band');

    await advanceTime();
    expect(screen.getByText(/Not saved to this device yet/)).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.queryByText(/Not saved to this device yet/)).toBeNull();
  });

  test('a draft left without events is dropped', async () => {
    const services = await openCounter();

    await pressControl('button', 'Back');
    await advanceTime();

    expect([...services.storage.values.keys()].filter((key) => key.startsWith('draft:'))).toEqual(
      [],
    );
  });
});
