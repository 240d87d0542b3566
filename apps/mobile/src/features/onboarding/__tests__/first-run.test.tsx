import { screen } from 'expo-router/testing-library';
import { pressControl } from '@test/app/press-control';
import { renderApp, restartApp } from '@test/app/render-app';

const FRESH_INSTALL = { settings: { disclaimerAcceptedAt: null } };

test('the app cannot be entered before the disclaimer is accepted', async () => {
  await renderApp(FRESH_INSTALL);

  expect(screen.getByRole('button', { name: 'Continue offline' })).toBeDisabled();
});

test('an accepted disclaimer is not shown after a restart', async () => {
  const services = await renderApp(FRESH_INSTALL);
  await pressControl('checkbox', 'I understand and agree');
  await pressControl('button', 'Continue offline');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'New count' })).toBeOnTheScreen();
});
