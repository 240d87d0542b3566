import { DEFAULT_KEY_MAP, assignKey } from '@cytally/domain';
import { screen } from 'expo-router/testing-library';
import { openCounter, tapTile } from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { pressControl } from '@test/app/press-control';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';

async function openLymphocyteKeyPicker() {
  const services = await renderApp({ url: '/settings/keys' });
  await pressControl('button', 'Lymphocyte, key S');
  return services;
}

test('the theme survives a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  await pressControl('radio', 'Dark');

  await restartApp(services, '/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('choosing a haptic strength plays a sample of it', async () => {
  const { haptics } = await renderApp({ url: '/settings' });

  await pressControl('radio', 'Strong');

  expect(haptics.playPattern.mock.calls).toEqual([['counted', 'strong']]);
});

test('with pitch sounds, each cell plays its own preloaded pitch', async () => {
  const { sound } = await openCounter({}, { settings: { sounds: 'pitch' } });

  tapTile('lymphocyte');
  tapTile('band');

  expect(sound.preloadSounds).toHaveBeenCalledWith(expect.arrayContaining(['lymphocyte', 'band']));
  expect(sound.playSound.mock.calls).toEqual([['lymphocyte'], ['band']]);
});

test('with haptics and sounds off, the target only chimes', async () => {
  const settings = { haptics: 'off', sounds: 'off' };
  const { haptics, sound } = await openCounter({ counts: { band: 98 } }, { settings });

  tapTile('lymphocyte', 2);

  expect(haptics.playPattern).not.toHaveBeenCalled();
  expect(sound.playSound.mock.calls).toEqual([['target']]);
});

test('the words to say follow the voice language', async () => {
  await renderApp({ url: '/settings/voice' });

  await pressControl('radio', 'Español');

  expect(screen.getByText('“cayado”, “banda”')).toBeOnTheScreen();
});

test('consent to online recognition can be withdrawn', async () => {
  const settings = { allowsNetworkSpeech: true };
  const services = await renderApp({ url: '/settings/voice', settings });
  await pressControl('switch', /Online recognition/);

  await restartApp(services, '/settings/voice');

  expect(screen.getByRole('switch', { name: /Online recognition/ })).not.toBeChecked();
});

test('a pressed keypad key becomes the cell’s key, also after a restart', async () => {
  const services = await openLymphocyteKeyPicker();
  pressKey('Numpad7');
  await advanceTime();

  await restartApp(services, '/settings/keys');

  expect(screen.getByRole('button', { name: 'Lymphocyte, key 7' })).toBeOnTheScreen();
});

test('picking another cell’s key offers a swap', async () => {
  await openLymphocyteKeyPicker();

  await pressControl('radio', 'F, Segmented neutrophil');
  await pressControl('button', 'Swap keys');

  expect(screen.getByRole('button', { name: 'Lymphocyte, key F' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Segmented neutrophil, key S' })).toBeOnTheScreen();
});

test('a reserved key is refused with the reason', async () => {
  await openLymphocyteKeyPicker();

  pressKey('Backspace');

  expect(screen.getByText('Backspace is kept for “Undo”. Choose another key.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'S, Lymphocyte' })).toBeChecked();
});

test('Reset restores the default keys', async () => {
  const keyMap = assignKey(DEFAULT_KEY_MAP, 'lymphocyte', 'L');
  await renderApp({ url: '/settings/keys', settings: { keyMap } });

  await pressControl('button', 'Reset');
  await pressControl('button', 'Reset keys');

  expect(screen.getByRole('button', { name: 'Lymphocyte, key S' })).toBeOnTheScreen();
});
