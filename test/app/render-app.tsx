import path from 'node:path';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { ServicesContext } from '@/services/services';
import { createFakeServices } from '../fakes/fake-services';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildStorageEntries, type DeviceState } from '../fixtures/device-state';

const ROUTE_DIRECTORY = path.relative(process.cwd(), path.join(__dirname, '../../apps/mobile/app'));

interface RenderOptions extends DeviceState {
  url?: string;
  services?: object;
  /** Called on each React commit. */
  onCommit?: () => void;
}

/** Advances the fake timers that `renderRouter` installs, and flushes promises and renders. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders every route of the app with fake services, and returns those services. */
export async function renderApp({
  url = '/',
  services: overrides,
  onCommit = () => {},
  ...deviceState
}: RenderOptions = {}) {
  const services = {
    ...createFakeServices(),
    storage: createMemoryStorage(buildStorageEntries(deviceState)),
    ...overrides,
  };
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    ),
  });
  await advanceTime();
  return services;
}

/** Simulates an app kill: only what is in storage at this moment survives. */
export async function restartApp(services: ReturnType<typeof createFakeServices>, url = '/') {
  const storage = createMemoryStorage(services.storage.values);
  screen.unmount();
  return renderApp({ url, services: { ...services, storage } });
}
