import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { assertPortAvailable, assertServersCanStart, findChromium } from '../prerequisites';

afterEach(() => jest.restoreAllMocks());

test('names the port and the service when the port is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortAvailable('inbox', port)).rejects.toThrow(
    `Port ${port} (inbox) is in use.`,
  );
  server.close();
});

test('names the executable that is missing from PATH', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, PATH: '/nonexistent' });
  await expect(assertServersCanStart()).rejects.toThrow('"java" was not found on PATH.');
});

test('does not fall back to PATH when CHROMIUM_PATH is wrong', () => {
  jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: '/nonexistent/chromium' });
  expect(findChromium).toThrow('Chromium was not found (tried /nonexistent/chromium).');
});
