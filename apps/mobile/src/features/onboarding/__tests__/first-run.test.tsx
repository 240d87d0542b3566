import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';

const FRESH_INSTALL = { settings: { disclaimerAcceptedAt: null } };

test('the app cannot be entered before the disclaimer is accepted', async () => {
  await renderApp(FRESH_INSTALL);

  expect(screen.getByRole('button', { name: 'Continue offline' })).toBeDisabled();
});

test('an accepted disclaimer is not shown after a restart', async () => {
  const services = await renderApp(FRESH_INSTALL);
  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand and agree' }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue offline' }));
  await advanceTime();

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'New count' })).toBeOnTheScreen();
});
