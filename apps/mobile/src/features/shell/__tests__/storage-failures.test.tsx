import { screen } from 'expo-router/testing-library';
import { pressControl } from '@test/app/press-control';
import { renderApp } from '@test/app/render-app';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildStorageEntries } from '@test/fixtures/device-state';

afterEach(() => jest.restoreAllMocks());

test('a launch that cannot read the storage can be tried again', async () => {
  const storage = createMemoryStorage(buildStorageEntries({}));
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Disk I/O error'));
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ services: { storage } });

  await pressControl('button', 'Try again');

  expect(screen.getByRole('button', { name: 'New count' })).toBeOnTheScreen();
});

test('a failed write shows a banner outside the Counter', async () => {
  const { storage } = await renderApp({ url: '/settings' });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('No space left on device'));

  await pressControl('radio', 'Dark');

  expect(screen.getByText(/Not saved to this device yet/)).toBeOnTheScreen();
});
